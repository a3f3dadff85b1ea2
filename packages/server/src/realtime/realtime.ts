import type { ChangeNotice } from '@mbi/domain';
import { Server, type Socket } from 'socket.io';

import { requireMember } from '../access';
import type { Db } from '../database/database';
import type { App } from '../http/app';
import { failureOf } from '../http/failures';
import { type Sessions, unauthorized } from '../sessions/sessions';
import { Relay } from './relay';

const MAX_MESSAGE_BYTES = 4096;

type RoomEvent =
  | { type: 'change'; notice: ChangeNotice }
  | { type: 'leave'; members: string; room: string }
  | { type: 'disconnect'; room: string };

const companyRoom = (companyId: string): string => `company:${companyId}`;
const userRoom = (userId: string): string => `user:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Socket.IO: tells devices that a company changed, so that they pull. */
export class Realtime {
  private readonly io: Server;
  private relay?: Relay<RoomEvent>;

  constructor(
    app: App,
    private readonly db: Db,
    private readonly sessions: Sessions,
  ) {
    this.io = new Server(app.server, { serveClient: false, maxHttpBufferSize: MAX_MESSAGE_BYTES });
    this.io.use(async (socket, next) => {
      try {
        socket.data = await sessions.authenticate(socket.handshake.auth.token);
        next();
      } catch (error) {
        const { code, message } = failureOf(error);
        next(Object.assign(new Error(message), { data: { code } }));
      }
    });
    this.io.on('connection', socket => this.serve(socket));
    app.addHook('preClose', async () => this.dropConnections());
    app.addHook('onClose', async () => this.relay?.close());
  }

  /** Shares events with every other process on the database. */
  connectPeers(databaseUrl: string, onSilence: () => void): Promise<void> {
    this.relay = new Relay(databaseUrl, {
      onMessage: event => this.deliver(event),
      onSilence,
      onGap: () => this.dropConnections(),
    });
    return this.relay.connect();
  }

  announce(notice: ChangeNotice): void {
    this.publish({ type: 'change', notice });
  }

  expel(companyId: string, userId: string): void {
    this.publish({ type: 'leave', members: userRoom(userId), room: companyRoom(companyId) });
  }

  closeRoom(companyId: string): void {
    this.publish({ type: 'leave', members: companyRoom(companyId), room: companyRoom(companyId) });
  }

  disconnect(sessionIds: readonly string[]): void {
    for (const id of new Set(sessionIds))
      this.publish({ type: 'disconnect', room: sessionRoom(id) });
  }

  /** Closing the transports, not the sockets, makes devices reconnect and pull by themselves. */
  private dropConnections(): void {
    this.io.engine.close();
  }

  private publish(event: RoomEvent): void {
    this.deliver(event);
    this.relay?.send(event);
  }

  private deliver(event: RoomEvent): void {
    if (event.type === 'change')
      this.io.to(companyRoom(event.notice.companyId)).emit('change', event.notice);
    if (event.type === 'leave') this.io.in(event.members).socketsLeave(event.room);
    if (event.type === 'disconnect') this.io.in(event.room).disconnectSockets(true);
  }

  private serve(socket: Socket): void {
    socket.join([userRoom(socket.data.id), sessionRoom(socket.data.sessionId)]);
    socket.on('join', async (request?: { companyId?: string }, acknowledge?: unknown) => {
      const answer = await this.join(socket, request?.companyId ?? '').then(
        () => ({ ok: true }),
        error => {
          const { code, message } = failureOf(error);
          return { ok: false, error: { code, message } };
        },
      );
      if (typeof acknowledge === 'function') acknowledge(answer);
    });
  }

  private async join(socket: Socket, companyId: string): Promise<void> {
    const caller = socket.data;
    if (!(await this.sessions.isOpen(caller.id, caller.sessionId))) throw unauthorized();
    await requireMember(this.db, caller, companyId);
    socket.join(companyRoom(companyId));
    // A removal between that check and the joining found no socket to expel.
    await requireMember(this.db, caller, companyId).catch(error => {
      socket.leave(companyRoom(companyId));
      throw error;
    });
  }
}
