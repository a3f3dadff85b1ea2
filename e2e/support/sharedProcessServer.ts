import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type * as library from '@mbi/server';

import { DIST, Server } from './server';

/**
 * A new, empty stand-in inside the test worker's own process. The built code is loaded and compiled
 * once for all the worker's tests, which takes a tenth of the time of a process for each.
 */
export class SharedProcessServer extends Server {
  private running?: library.RunningServer;

  constructor(sample: boolean) {
    super(sample ? ['--stand-in', '--sample'] : ['--stand-in']);
  }

  override async start(): Promise<void> {
    const { startServer }: typeof library = await import(
      pathToFileURL(path.join(DIST, 'library.js')).href
    );
    const print = async (text: string) => void (this.output += text);
    this.running = await startServer({
      standIn: true,
      sample: this.flags.includes('--sample'),
      appFolder: path.join(DIST, 'app'),
      dashboardFolder: path.join(DIST, 'dashboard'),
      mailer: { sendCode: print, sendInvitation: ({ email }) => print(`${email} is invited\n`) },
      logger: { level: 'warn', stream: { write: print } },
    });
    this.url = this.running.url;
  }

  override async stop(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    const closing = running?.close();
    running?.app.server.closeAllConnections();
    await closing;
  }
}
