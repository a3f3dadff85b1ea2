import pg from 'pg';

import { CONNECT_TIMEOUT_MS } from '../database/postgres';

const CHANNEL = 'multi_branch_inventory';
const RECONNECT_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 3_000;
const ANSWER_TIMEOUT_MS = 10_000;

interface Listener<Message> {
  onMessage(message: Message): void;
  /** The open connection stopped answering, as in a failover. So, most likely, did all others. */
  onSilence(): void;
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
      query_timeout: ANSWER_TIMEOUT_MS,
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
    const heartbeat = setInterval(() => this.enqueue('select 1'), HEARTBEAT_INTERVAL_MS);
    this.client = client.once('end', () => {
      this.client = undefined;
      clearInterval(heartbeat);
      this.reconnectLater();
    });
    if (this.closed) await client.end();
  }

  /** It may be lost. Devices also pull on a timer, and every pull checks the membership. */
  send(message: Message): void {
    this.enqueue('select pg_notify($1, $2)', [CHANNEL, JSON.stringify(message)]);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.timer);
    await this.sending;
    await this.client?.end();
  }

  private enqueue(query: string, values?: string[]): void {
    this.sending = this.sending.then(() => {
      const { client } = this;
      return client?.query(query, values).catch(() => {
        this.listener.onSilence();
        return client.end();
      });
    });
  }

  private reconnectLater(): void {
    if (this.closed) return;
    this.timer = setTimeout(() => {
      this.connect().then(this.listener.onGap, () => this.reconnectLater());
    }, RECONNECT_DELAY_MS);
  }
}
