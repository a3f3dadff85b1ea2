import { formatQuantity } from '@mbi/domain';

/** "1 zone", "24 zones" */
export const countOf = (count: number, noun: string): string =>
  `${formatQuantity(count)} ${noun}${count === 1 ? '' : 's'}`;

/** "Warehouse · 24 zones", without the parts that are missing. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
