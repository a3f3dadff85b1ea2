import { createContext, type ReactNode } from 'react';

/** What a screen's frame is told by the place where it is shown. */
export interface Frame {
  /** How it is left: an arrow in a stack, Cancel in a modal. */
  exit?: { kind: 'back' | 'cancel'; onPress(): void };
  /** In a tab, with nothing over it. */
  inFront?: boolean;
  badge?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export const FrameContext = createContext<Frame>({});
