import { realClock } from '@mbi/client';

import type { Clock } from '../ports';

// React Native has this global too, but its types leave it out.
declare const performance: { now(): number };

export const systemClock: Clock = { ...realClock, uptimeMs: () => performance.now() };
