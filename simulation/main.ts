import { fork } from 'node:child_process';
import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { type Report, runSeed } from './run/runSeed';

// Outside production, redux-persist prints every failed write, and the runs fail many on purpose.
process.env.NODE_ENV = 'production';

const PROGRESS_RUNS = 500;

const flagsSchema = z.object({
  runs: z.coerce.number().int().min(1).default(1000),
  from: z.coerce.number().int().min(0).default(1),
  processes: z.coerce.number().int().min(1).default(availableParallelism()),
  seed: z.coerce.number().int().min(0).optional(),
});
type Flags = z.infer<typeof flagsSchema>;

function readFlags(): Flags {
  const options = Object.keys(flagsSchema.shape).map(name => [name, { type: 'string' }]);
  const { data, error } = flagsSchema.safeParse(
    parseArgs({ options: Object.fromEntries(options) }).values,
  );
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

function printFailure({ seed, violations }: Pick<Report, 'seed' | 'violations'>): void {
  process.exitCode = 1;
  console.log(`FAILED: ${violations[0]}\n  Replay: npm run simulate -- --seed ${seed}`);
}

async function replay(seed: number): Promise<void> {
  const report = await runSeed(seed);
  console.log(report.trace.join('\n'));
  if (report.violations.length > 0) printFailure(report);
}

/** Works through the seeds that other processes have not taken. */
async function work(seeds: Iterable<number>, onReport: (report: Report) => void): Promise<void> {
  const worker = fork(join(__dirname, 'worker.ts'), {
    execArgv: [...process.execArgv, '--max-semi-space-size=64'],
  });
  const messages = on(worker, 'message', { close: ['exit'] });
  for (const seed of seeds) {
    worker.send(seed);
    const { value, done } = await messages.next();
    if (done) return printFailure({ seed, violations: ['The process crashed'] });
    onReport(value[0]);
  }
  worker.disconnect();
}

async function runMany({ runs, from, processes }: Flags): Promise<void> {
  const seeds = Array.from({ length: runs }, (_, index) => from + index).values();
  const totals = new Map<string, number>();
  let passed = 0;
  const onReport = (report: Report): void => {
    if (report.violations.length > 0) printFailure(report);
    else if (++passed % PROGRESS_RUNS === 0) console.log(`${passed} passed`);
    for (const [event, count] of Object.entries(report.counts)) {
      totals.set(event, (totals.get(event) ?? 0) + count);
    }
  };
  await Promise.all(Array.from({ length: Math.min(processes, runs) }, () => work(seeds, onReport)));
  console.table(Object.fromEntries([...totals].sort()));
  console.log(`${passed} of ${runs} runs passed, in ${Math.round(process.uptime())} s.`);
}

async function main(): Promise<void> {
  const flags = readFlags();
  await (flags.seed === undefined ? runMany(flags) : replay(flags.seed));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
