import type { ReactNode } from 'react';

/** A browser makes room for its keyboard itself. */
export const KeyboardRoom = ({ children }: { children: ReactNode }): ReactNode => children;
