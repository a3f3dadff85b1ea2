import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';

export const DIST = path.resolve(__dirname, '../..', process.env.MBI_DIST ?? 'dist');

const START_TIMEOUT_MS = 60_000;
const POLL = { intervals: [25], timeout: START_TIMEOUT_MS };

/** The built server, in a process of its own on a free port. */
export class Server {
  url = '';
  /** All that it has printed since it last started. */
  output = '';
  private child?: ChildProcess;
  private readonly codesTaken = new Map<string, number>();

  constructor(
    readonly flags: string[],
    readonly dist = DIST,
  ) {}

  get isStandIn(): boolean {
    return this.flags.includes('--stand-in');
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get port(): number {
    return Number(new URL(this.url).port);
  }

  /** Also starts it again after `stop`, on the same data. Devices find it at their old address. */
  async start(): Promise<void> {
    const args = [path.join(this.dist, 'server.js'), 'serve', '--port', '0', ...this.flags];
    // An empty environment, so that a developer's own settings cannot lead a test to real data.
    const child = spawn(process.execPath, args, { env: {} });
    this.child = child;
    this.output = '';
    this.codesTaken.clear();
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (this.output += text));
    }

    const address = () => this.output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    await expect.poll(() => address() ?? child.exitCode, POLL).not.toBeNull();
    const url = address();
    if (!url) throw new Error(`The server did not start:\n${this.output}`);
    this.url = url;
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  /** Waits for a sign-in code for `email` that no earlier call returned. */
  async signInCode(email: string): Promise<string> {
    const codes = () =>
      this.output
        .split(`Sign-in code for ${email.trim().toLowerCase()}: `)
        .slice(1)
        .map(rest => rest.slice(0, 6));
    await expect.poll(() => codes().length, POLL).toBeGreaterThan(this.codesTaken.get(email) ?? 0);
    this.codesTaken.set(email, codes().length);
    return codes().at(-1)!;
  }
}
