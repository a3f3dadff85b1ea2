import { createContext, type ReactNode } from 'react';

/** What a navigator tells the screen that it shows, which cannot know where it is. */
export interface Frame {
  /** How the screen is left: an arrow in a stack, Cancel in a modal. */
  exit?: { kind: 'back' | 'cancel'; onPress(): void };
  badge?: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** The screen is in a tab's stack, so a snackbar may float over its bottom edge. */
  inTabStack?: boolean;
}

export const FrameContext = createContext<Frame>({});
