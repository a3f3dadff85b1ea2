import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join, resolve } from 'node:path';

import type { Storage } from '../database/open';
import { until } from './socket';
import { cleanUp } from './storage';

const DIST = resolve(__dirname, '../../../..', process.env.MBI_DIST ?? 'dist');
const PROGRAM = [process.execPath, join(DIST, 'server.js')];

interface Surroundings {
  env?: Record<string, string>;
  /** Writes past this size fail, as on a full disk. */
  maxFileKilobytes?: number;
}

export function storageFlags({ databaseFile, databaseUrl }: Storage) {
  return databaseUrl ? ['--database-url', databaseUrl] : ['--data', dirname(databaseFile!)];
}

/** The built command line, as a process of its own. */
export function launch(args: string[], { env, maxFileKilobytes }: Surroundings = {}) {
  const limit = maxFileKilobytes
    ? ['bash', '-c', `ulimit -f ${maxFileKilobytes}; exec "$@"`, 'limited']
    : [];
  const [command, ...rest] = [...limit, ...PROGRAM, ...args];
  const child = spawn(command!, rest, { env: { ...process.env, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const stop = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return ended;
  };
  cleanUp(() => stop('SIGKILL'));
  return { ended, stop, output: () => output };
}

export async function serveInProcess(args: string[], surroundings?: Surroundings) {
  const program = launch(['serve', '--port', '0', ...args], surroundings);
  const printed = (pattern: RegExp) => until(() => pattern.exec(program.output())?.[1]);
  return {
    ...program,
    url: await printed(/is at (\S+)\n/),
    now: Date.now,
    signInCode: (email: string) => printed(new RegExp(`Sign-in code for ${email}: (\\d{6})`)),
  };
}
