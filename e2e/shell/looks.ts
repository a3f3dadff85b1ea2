import { SCREENS } from '../support';

/** The windows in which screens are inspected, each with a `device` fixture for `test.use`. */
export const LOOKS = (
  [
    ['smallPhone', 'light', 1],
    ['smallPhone', 'light', 2],
    ['tablet', 'dark', 1],
  ] as const
).map(([size, colorScheme, textScale]) => ({
  title: `grey, fitting and accessible (${size}, ${colorScheme}, text ×${textScale})`,
  device: async ({ openDevice }, provide) => {
    const look = { viewport: SCREENS[size], colorScheme, reducedMotion: 'reduce' } as const;
    const device = await openDevice({ ...look, permissions: ['camera'] });
    const browser = await device.context.newCDPSession(device.page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    await provide(device);
  },
}));
