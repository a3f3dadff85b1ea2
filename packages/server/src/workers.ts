import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PassThrough, type Readable } from 'node:stream';

import workerpool, { type Pool } from 'workerpool';

import { ApiError } from './errors';

/** Idle processes end after this long, which gives their memory back. */
const IDLE_MS = 60_000;

interface Limits {
  /** Further tasks wait for their turn. */
  maxWorkers: number;
  heapMegabytes: number;
  timeoutMs: number;
  /** What the caller is told when a task runs out of memory or time. */
  overrun: ApiError;
}

type Task = (...inputs: never[]) => unknown;

/** The build bundles each `FOLDER/worker.ts`. Tests run the server's source, and the built workers. */
function programOf(folder: string): string {
  const beside = join(__dirname, 'workers', `${folder}.js`);
  if (existsSync(beside)) return beside;
  return resolve(__dirname, '../../..', process.env.MBI_DIST ?? 'dist', 'workers', `${folder}.js`);
}

/**
 * Runs the tasks that `FOLDER/worker.ts` gives to `workerpool.worker`, in child processes that start
 * on demand. So a task can neither hold up the server's thread nor take the server down with it.
 */
export class Workers<Tasks extends Record<keyof Tasks, Task>> {
  private pool?: Pool;
  private running = 0;
  private minWorkers = 0;
  private idleTimer?: NodeJS.Timeout;

  constructor(
    private readonly folder: string,
    private readonly limits: Limits,
  ) {}

  /** Inputs and results are copied as by `structuredClone`. A task may throw an `ApiError`. */
  run<Name extends keyof Tasks & string>(
    name: Name,
    ...inputs: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    return this.exec(name, inputs);
  }

  /** Like `run`, but gives what the task passes to `workerpool.workerEmit`, as it comes. */
  stream<Name extends keyof Tasks & string>(
    name: Name,
    ...inputs: Parameters<Tasks[Name]>
  ): Readable {
    const emitted = new PassThrough({ objectMode: true });
    this.exec(name, inputs, value => emitted.destroyed || emitted.write(value)).then(
      () => emitted.end(),
      error => emitted.destroy(error),
    );
    return emitted;
  }

  /** Starts a process now and keeps it, so that no task has to wait for one to start. */
  async keepOneReady(): Promise<void> {
    this.minWorkers = 1;
    this.pool ??= this.start();
    // This answers once the process has loaded. If it cannot, the first task reports that.
    await this.pool.proxy().catch(() => {});
  }

  async close(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    clearTimeout(this.idleTimer);
    await pool?.terminate(true);
  }

  private async exec<T>(
    name: string,
    inputs: unknown[],
    on?: (value: unknown) => void,
  ): Promise<T> {
    clearTimeout(this.idleTimer);
    this.running++;
    try {
      this.pool ??= this.start();
      return await this.pool.exec(name, inputs, { on }).timeout(this.limits.timeoutMs);
    } catch (error) {
      const { name: kind, status, code, message } = error as ApiError;
      if (status) throw new ApiError(status, code, message);
      const isOverrun = kind === 'TimeoutError' || error instanceof workerpool.TerminateError;
      throw isOverrun ? this.limits.overrun : error;
    } finally {
      if (--this.running === 0 && this.minWorkers === 0) {
        this.idleTimer = setTimeout(() => this.close(), IDLE_MS).unref();
      }
    }
  }

  private start(): Pool {
    const { maxWorkers, heapMegabytes } = this.limits;
    // Tasks make many short-lived objects, and a larger young generation collects them less often.
    const execArgv = [`--max-old-space-size=${heapMegabytes}`, '--max-semi-space-size=32'];
    return workerpool.pool(programOf(this.folder), {
      minWorkers: this.minWorkers,
      maxWorkers,
      workerType: 'process',
      forkOpts: { execArgv, serialization: 'advanced' },
    });
  }
}
