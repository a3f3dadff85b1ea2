import type { ReactNode } from 'react';

/** In a browser, what comes last in the page is already above every screen. */
export const Overlay = ({ children }: { modal: boolean; children: ReactNode }): ReactNode =>
  children;
