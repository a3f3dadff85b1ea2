import type { ChangeNotice } from '@mbi/domain';
import { io } from 'socket.io-client';

export interface ChangeListener {
  token(): string | undefined;
  onChange(notice: ChangeNotice): void;
  /** The socket came up or went down, so events may have been missed. */
  onConnectionChange(isUp: boolean): void;
}

/** The socket that carries `change` events. */
export interface ChangeSocket {
  /** Listens to the company, reconnecting first if the server had refused the socket. */
  follow(companyId: string): void;
  close(): void;
}

export function openChangeSocket(serverUrl: string, listener: ChangeListener): ChangeSocket {
  const [, origin = serverUrl, prefix = ''] = /^(\w+:\/\/[^/]+)(.*)$/.exec(serverUrl) ?? [];
  const socket = io(origin, {
    path: `${prefix}/socket.io`,
    auth: send => send({ token: listener.token() }),
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    autoConnect: false,
    forceNew: true,
  });
  let wanted: string | undefined;
  let joined: string | undefined;
  let refusedToken: string | undefined;

  function join(): void {
    if (!socket.connected || joined === wanted) return;
    joined = wanted;
    socket.emit('join', { companyId: wanted }, ({ ok }: { ok: boolean }) => {
      if (ok) listener.onConnectionChange(true);
      else {
        joined = undefined;
        listener.onConnectionChange(false);
      }
    });
  }

  socket.on('connect', join);
  socket.on('change', listener.onChange);
  socket.on('disconnect', reason => {
    joined = undefined;
    if (reason !== 'io client disconnect') listener.onConnectionChange(false);
  });
  socket.on('connect_error', () => {
    // The pull that follows renews the token. Once for each token, so that a refusal cannot loop.
    if (socket.active || refusedToken === listener.token()) return;
    refusedToken = listener.token();
    listener.onConnectionChange(false);
  });

  return {
    follow(companyId) {
      wanted = companyId;
      // Socket.IO gives up for good once the server has refused it, as with an expired token.
      if (!socket.active) socket.connect();
      join();
    },
    close: () => void socket.disconnect(),
  };
}
