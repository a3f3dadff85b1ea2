import pg from 'pg';

import { CONNECT_TIMEOUT_MS } from '../database/postgres';

const CHANNEL = 'multi_branch_inventory';
const RECONNECT_DELAY_MS = 1000;

interface Listener<Message> {
  onMessage(message: Message): void;
  /** The connection is back, and messages may have been missed meanwhile. */
  onGap(): void;
}

/**
 * Carries messages to the other processes on one PostgreSQL database. They keep their order, which
 * Socket.IO's own adapter does not: a removed member must hear the last change before leaving.
 */
export class Relay<Message> {
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private sending: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly listener: Listener<Message>,
  ) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('error', () => client.end());
    try {
      await client.connect();
      const { rows } = await client.query('select pg_backend_pid() as pid');
      client.on('notification', ({ processId, payload = '' }) => {
        if (processId !== rows[0].pid) this.listener.onMessage(JSON.parse(payload));
      });
      // A notice is only a hint, so it need not wait for the disk.
      await client.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    this.client = client.once('end', () => this.reconnectLater());
    if (this.closed) await client.end();
  }

  send(message: Message): void {
    this.sending = this.sending
      .then(() =>
        this.client?.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(message)]),
      )
      .catch(() => {}); // Devices also pull on a timer, and every pull checks the membership.
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    await this.sending;
    await this.client?.end();
  }

  private reconnectLater(): void {
    if (this.closed) return;
    this.timer = setTimeout(() => {
      this.connect().then(this.listener.onGap, () => this.reconnectLater());
    }, RECONNECT_DELAY_MS);
  }
}
