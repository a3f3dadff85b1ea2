import { type ReactNode, useContext, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../Elements/elements';
import { inBrowsers } from '../Elements/inBrowsers';
import { EarlyContext } from '../Frame/OnceOpen';

interface Props {
  when: boolean;
  /** Nothing of the children can be seen. */
  unseen?: boolean;
  children: ReactNode;
}

/** Fills its parent. While `when` or `unseen` holds, screen readers and the Tab key pass it by. */
export function Inert({ when, unseen, children }: Props): ReactNode {
  // It restyles every child, which can wait until what lies over them has been painted.
  const isInert = useDeferredValue(when) && when;
  const isEarly = useContext(EarlyContext);
  return (
    <Box
      aria-hidden={when || unseen || isEarly}
      inert={isInert}
      collapsable={false}
      style={[styles.fill, unseen && styles.unseen, isEarly && styles.early]}
    >
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  // A change inside lays out and repaints nothing outside.
  fill: { position: 'absolute', inset: 0, ...inBrowsers({ contain: 'strict' }) },
  // Keeps the layout and the scroll position, and unlike `inert` it restyles none of the children.
  unseen: inBrowsers({ contentVisibility: 'hidden', visibility: 'var(--unseen)', zIndex: -1 }),
  // Laid out, but too far from the window to be painted or touched.
  early: { transform: [{ translateY: -20_000 }] },
});
