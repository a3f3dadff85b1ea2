/* eslint-env jest */
import { format } from 'node:util';

import { switchTo } from './native/hardware';

// React records a stack for each element that it makes, and Jest's are 100 frames deep.
Error.stackTraceLimit = 12;

const warnings = [];
console.warn = console.error = (...parts) => warnings.push(format(...parts));

beforeEach(() => switchTo());

/** These run after each test, in time for their own warnings to fail it. */
export const tidyUps = [];

afterEach(async () => {
  for (const tidyUp of tidyUps) await tidyUp();
  if (warnings.length > 0)
    throw new Error(`The app warned:\n\n${[...new Set(warnings.splice(0))].join('\n\n')}`);
});
