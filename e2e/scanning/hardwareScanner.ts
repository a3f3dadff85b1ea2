import type { Page } from '@playwright/test';

export const KEY_GAP_S = 0.01;
const NAMED_KEYS = {
  '\n': { key: 'Enter', code: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  '\t': { key: 'Tab', code: 'Tab', windowsVirtualKeyCode: 9 },
};

interface SetUp {
  ending?: string;
  /** What the computer's layout makes of the keys 0 to 9. */
  digitKeys?: string;
}

/** Keys, wherever the focus is. They carry a scanner's times, however busy the machine. */
export async function typeAsScanner(page: Page, code: string, setUp: SetUp = {}) {
  const { ending = '\n', digitKeys = '0123456789' } = setUp;
  const keyOf = (sent: string) => {
    if (sent in NAMED_KEYS) return NAMED_KEYS[sent as keyof typeof NAMED_KEYS];
    const key = digitKeys[parseInt(sent, 10)];
    return key ? { key, text: key, code: `Digit${sent}` } : { key: sent, text: sent };
  };
  const session = await page.context().newCDPSession(page);
  const keys = [...(code + ending)];
  const startS = Date.now() / 1000 - keys.length * KEY_GAP_S;
  const events = keys.flatMap((sent, index) =>
    (['keyDown', 'keyUp'] as const).map(type => ({
      type,
      timestamp: startS + index * KEY_GAP_S,
      ...keyOf(sent),
    })),
  );
  await Promise.all(events.map(event => session.send('Input.dispatchKeyEvent', event)));
  await session.detach();
}
