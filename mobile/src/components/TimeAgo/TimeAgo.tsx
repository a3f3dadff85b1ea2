import TimeFormatter from 'javascript-time-ago';
import en from 'javascript-time-ago/locale/en';
import { type ComponentProps, type ReactNode, useEffect, useReducer } from 'react';

import { Text } from '../Text/Text';

TimeFormatter.addLocale(en);
const formatter = new TimeFormatter('en');
const REFRESH_MS = 30_000;

/** "2 minutes ago", kept current. */
export function useTimeAgo(time: string): string {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  // Another device's clock may run ahead of this one's.
  return formatter.format(Math.min(Date.parse(time), Date.now()), 'round-minute');
}

export function TimeAgo({
  time,
  ...rest
}: ComponentProps<typeof Text> & { time: string }): ReactNode {
  return (
    <Text variant="caption" tone="muted" {...rest}>
      {useTimeAgo(time)}
    </Text>
  );
}
