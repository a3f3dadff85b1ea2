/** Colours by role. Every one is a grey: meaning comes from weight, fill and icon. */
export interface Palette {
  ground: string;
  card: string;
  /** Chips, tracks and disabled buttons, on a card. */
  fill: string;
  /** A pressed or selected row, and the search field. */
  pressed: string;
  line: string;
  ink: string;
  muted: string;
  onInk: string;
  onInkMuted: string;
  scrim: string;
}

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    ground: '#f4f4f4',
    card: '#ffffff',
    fill: '#f0f0f0',
    pressed: '#e4e4e4',
    line: '#dedede',
    ink: '#111111',
    muted: '#616161',
    onInk: '#ffffff',
    onInkMuted: '#c4c4c4',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
  dark: {
    ground: '#000000',
    card: '#1a1a1a',
    fill: '#292929',
    pressed: '#303030',
    line: '#363636',
    ink: '#f4f4f4',
    muted: '#a6a6a6',
    onInk: '#111111',
    onInkMuted: '#4d4d4d',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 10, md: 14, lg: 24, pill: 999 } as const;

export const textSize = {
  caption: 13,
  label: 15,
  body: 17,
  heading: 22,
  title: 32,
  quantity: 56,
} as const;

export const size = {
  /** The least side of anything that can be tapped. */
  target: 48,
  row: 52,
  tabBar: 56,
  /** From this window width the tabs are a rail, and list and detail sit side by side. */
  wideWindow: 768,
  listPane: 380,
  dialog: 520,
  content: 720,
} as const;
