import { createContext, type ReactNode } from 'react';

/** What a screen's frame is told by the place where it is shown. */
export interface Frame {
  /** How it is left: an arrow in a stack, Cancel in a modal. */
  exit?: { kind: 'back' | 'cancel'; onPress(): void };
  badge?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export const FrameContext = createContext<Frame>({});

/** In a tab, with nothing over it. Apart from the frame, because it changes far more often. */
export const InFrontContext = createContext(false);
