// Times in records are `toISOString()` text, so comparing the text compares the moments.

export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();
export const earlierOf = (a: string, b: string): string => (a < b ? a : b);
export const laterOf = (a: string, b: string): string => (a > b ? a : b);

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}
