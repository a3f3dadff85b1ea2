import type { Zone } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

import { device } from '@/platform/device';

import { midnightBefore } from '../activity/times';
import { countOf, joinDetails } from '../records/wording';

const DAY_MS = 86_400_000;

/** By the calendar, so that last night's count is yesterday's. `today` is from `useToday`. */
const daysSince = (time: string, today: number): number =>
  Math.max(0, Math.round((today - midnightBefore(time)) / DAY_MS));

export const isCountedToday = ({ countedAt }: Zone, today: number): boolean =>
  Boolean(countedAt) && daysSince(countedAt!, today) === 0;

/** "Counted 9 weeks ago · Sam", of the zone's last count by tally. */
export function describeLastCount(
  view: CompanyView,
  { countedAt, countedBy }: Zone,
  today: number,
): string | undefined {
  if (!countedAt) return undefined;
  const days = daysSince(countedAt, today);
  const span = days < 14 ? countOf(days, 'day') : countOf(Math.round(days / 7), 'week');
  const isOwn = countedBy === device.store.getState().user?.id;
  return joinDetails(
    `Counted ${['today', 'yesterday'][days] ?? `${span} ago`}`,
    isOwn ? 'you' : view.personName(countedBy ?? ''),
  );
}
