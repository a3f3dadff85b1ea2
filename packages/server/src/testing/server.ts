import type { Engine } from '../database/database';
import type { Invitation } from '../mail';
import { type ServerOptions, startServer } from '../server';
import { cleanUp, newStorage } from './storage';

/** The real server on a free port, with a clock to move and its mail at hand. It stops by itself. */
export async function startTestServer(engine: Engine, options: ServerOptions = {}) {
  const { databaseFile, databaseUrl } = options;
  const storage =
    databaseFile || databaseUrl ? { databaseFile, databaseUrl } : await newStorage(engine);
  const codes = new Map<string, string>();
  const invitations: Invitation[] = [];
  let offsetMs = 0;
  const now = options.now ?? (() => Date.now() + offsetMs);
  const running = await startServer({
    mailer: {
      sendCode: async (email, code) => {
        codes.set(email, code);
      },
      sendInvitation: async invitation => {
        invitations.push(invitation);
      },
    },
    ...options,
    ...storage,
    now,
  });
  cleanUp(running.close);
  return {
    ...running,
    storage,
    invitations,
    now,
    advanceMinutes: (minutes: number) => (offsetMs += minutes * 60_000),
    signInCode: async (email: string) => codes.get(email)!,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
