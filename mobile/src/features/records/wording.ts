import { formatQuantity } from '@mbi/domain';

import type { Phrase } from '@/components';

/** "1 zone", "24 zones" */
export const countOf = (count: number, noun: string): string =>
  `${formatQuantity(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "Warehouse · 24 zones", without the parts that are missing. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** As `joinDetails`, for parts among which is a short place. */
export function joinPhrases(
  parts: readonly (Phrase | string | false | null | undefined)[],
  separator = ' · ',
): Phrase {
  const join = (form: keyof Phrase): string =>
    parts
      .map(part => (typeof part === 'object' ? part?.[form] : part))
      .filter(Boolean)
      .join(separator);
  return { text: join('text'), spoken: join('spoken') };
}
