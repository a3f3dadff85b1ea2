import { type Palette, palettes, size } from '@mbi/domain';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export { radius, size, space, textSize } from '@mbi/domain';

const DarkContext = createContext(false);
const WideContext = createContext(false);

/** Follows the system's scheme and the window's width, with one listener for the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const dark = useColorScheme() === 'dark';
  const wide = useWindowDimensions().width >= size.wideWindow;
  return (
    <DarkContext value={dark}>
      <WideContext value={wide}>{children}</WideContext>
    </DarkContext>
  );
}

/** For what lies over the camera. */
export function ForcedDark(props: { when?: boolean; children: ReactNode }): ReactNode {
  const { when = true, children } = props;
  return <DarkContext value={useIsDark() || when}>{children}</DarkContext>;
}

export const useIsDark = (): boolean => useContext(DarkContext);
export const useIsWide = (): boolean => useContext(WideContext);
export const usePalette = (): Palette => palettes[useIsDark() ? 'dark' : 'light'];

/** A hook for styles that have colours. They are made once for each scheme, not at each render. */
export function themed<T extends StyleSheet.NamedStyles<T>>(make: (colors: Palette) => T): () => T {
  const light = StyleSheet.create(make(palettes.light));
  const dark = StyleSheet.create(make(palettes.dark));
  return function useThemed() {
    return useIsDark() ? dark : light;
  };
}

export const useFills = themed(({ ground, card, fill, pressed, ink, scrim }) => ({
  ground: { backgroundColor: ground },
  card: { backgroundColor: card },
  fill: { backgroundColor: fill },
  pressed: { backgroundColor: pressed },
  ink: { backgroundColor: ink },
  scrim: { backgroundColor: scrim },
}));

/** The grounds and edges of buttons, chips and badges. */
export const useShapes = themed(({ card, line, pressed, ink }) => ({
  solid: { backgroundColor: ink, borderColor: ink },
  faint: { backgroundColor: pressed, borderColor: pressed },
  outlined: { backgroundColor: card, borderColor: line },
}));
