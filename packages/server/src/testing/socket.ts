import type { ChangeNotice } from '@mbi/domain';
import { io } from 'socket.io-client';

import type { TestUser } from './client';
import { cleanUp } from './storage';

export async function until<T>(check: () => T | Promise<T>): Promise<NonNullable<T>> {
  for (const deadline = Date.now() + 45_000; Date.now() < deadline;) {
    const value = await check();
    if (value) return value;
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  throw new Error(`This never came true: ${check}`);
}

export async function connect({ server, session }: Pick<TestUser, 'server' | 'session'>) {
  const socket = io(server.url, {
    auth: { token: session.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  cleanUp(() => socket.close());
  const changes: ChangeNotice[] = [];
  socket.on('change', notice => changes.push(notice));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  const join = async (companyId: unknown): Promise<boolean> =>
    (await socket.emitWithAck('join', { companyId })).ok;
  /** Everything that this socket's server emitted so far: a round trip arrives behind it. */
  const heard = async () => {
    await join('');
    return changes;
  };
  return { socket, changes, join, heard };
}
