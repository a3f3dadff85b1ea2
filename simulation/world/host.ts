import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type App, backup, buildServer, restore } from '@mbi/server';

export interface Request {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  token?: string;
  body?: string;
}

export interface Answer {
  status: number;
  body: string;
}

export type Handler = (request: Request) => Promise<Answer>;
export type BackupMethod = 'command' | 'fileCopy';

export interface HostSettings {
  /** Needed for restarts and backups. Otherwise the database is in memory. */
  onDisk?: boolean;
  pageRecords?: number;
}

/** The real server, and what its administrator can do to it. */
export class Host {
  /** The last sign-in code sent to each email. */
  readonly codes = new Map<string, string>();
  /** Rises at each start. A connection does not outlast it. */
  starts = 0;
  clockErrorMs = 0;

  private app: App | undefined;
  private readonly folder: string | undefined;

  constructor(
    private readonly trueNow: () => number,
    private readonly settings: HostSettings,
  ) {
    if (settings.onDisk) this.folder = mkdtempSync(join(tmpdir(), 'mbi-simulation-'));
  }

  readonly now = (): number => this.trueNow() + this.clockErrorMs;

  /** Replace it to watch the server, or to break it, from the outside. */
  handle: Handler = async ({ method, url, token, body }) => {
    if (!this.app) throw new Error('The server is not running');
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const answer = await this.app.inject({ method, url, headers, payload: body });
    return { status: answer.statusCode, body: answer.body };
  };

  /** Another name starts it on a folder with no data. */
  async start(database = 'database'): Promise<void> {
    this.starts++;
    const startedAtMs = this.trueNow();
    this.app = await buildServer({
      now: this.now,
      uptimeMs: () => this.trueNow() - startedAtMs,
      databaseFile: this.folder && this.file(database),
      pageRecords: this.settings.pageRecords,
      mailer: {
        sendCode: async (email, code) => void this.codes.set(email, code),
        sendInvitation: async () => {},
      },
    });
  }

  async restart(whileStopped?: () => unknown, database?: string): Promise<void> {
    await this.app?.close();
    await whileStopped?.();
    await this.start(database);
  }

  /** Starts again from the files as they are now, with the write-ahead log unfinished. */
  cutPower(): Promise<void> {
    const files = ['database', 'database-wal'].map(name => this.file(name));
    const contents = files.map(file => readFileSync(file));
    return this.restart(() =>
      files.forEach((file, index) => writeFileSync(file, contents[index]!)),
    );
  }

  backUp(method: BackupMethod): Promise<void> {
    const [databaseFile, copy] = [this.file('database'), this.file(method)];
    if (method === 'command') return backup(copy, { databaseFile });
    return this.restart(() => copyFileSync(databaseFile, copy));
  }

  restore(method: BackupMethod): Promise<void> {
    const [databaseFile, copy] = [this.file('database'), this.file(method)];
    return this.restart(() =>
      method === 'command'
        ? restore(copy, { databaseFile }, this.now)
        : copyFileSync(copy, databaseFile),
    );
  }

  async close(): Promise<void> {
    await this.app?.close();
    if (this.folder) rmSync(this.folder, { recursive: true });
  }

  private file(name: string): string {
    if (!this.folder) throw new Error('This server keeps its data in memory');
    return join(this.folder, name);
  }
}
