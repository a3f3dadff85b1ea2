import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const ROWS_BETWEEN_CHECKPOINTS = 3000;

// Source text, so that it runs the same from a checkout and from the single bundled file.
const WORKER = `
  const { parentPort, workerData } = process.getBuiltinModule('node:worker_threads');
  const { createRequire } = process.getBuiltinModule('node:module');
  const handle = new (createRequire(workerData.module)('better-sqlite3'))(workerData.file);
  handle.pragma('synchronous = FULL');
  handle.pragma('fullfsync = ON');
  parentPort.on('message', order => {
    if (order === 'checkpoint') return parentPort.postMessage(handle.pragma('wal_checkpoint(PASSIVE)'));
    handle.close();
    parentPort.close();
  });`;

/**
 * Copies SQLite's write-ahead log into the database on another thread. Left to SQLite, that takes
 * half of a busy server's time, in pauses. Commits are durable before it, so it may lag or fail:
 * SQLite's own checkpoint then takes over.
 */
export class Checkpointer {
  private worker?: Worker;
  private rows = 0;
  private busy = false;

  constructor(private readonly file: string) {}

  count(rows: number): void {
    this.rows += rows;
  }

  afterCommit(): void {
    if (this.busy || this.rows < ROWS_BETWEEN_CHECKPOINTS) return;
    this.rows = 0;
    this.busy = true;
    this.worker ??= new Worker(WORKER, {
      eval: true,
      execArgv: [],
      workerData: { file: this.file, module: import.meta.url },
    })
      .on('message', () => (this.busy = false))
      .on('error', () => {
        this.worker = undefined;
        this.busy = false;
      });
    this.worker.postMessage('checkpoint');
  }

  async close(): Promise<void> {
    if (!this.worker) return;
    this.worker.postMessage('close');
    await once(this.worker, 'exit').catch(() => {});
  }
}
