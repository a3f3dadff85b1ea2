import TimeFormatter from 'javascript-time-ago';
import en from 'javascript-time-ago/locale/en';
import { useEffect, useReducer } from 'react';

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
