import { gzipSync } from 'node:zlib';

import type { Ports } from '@mbi/sync';

import type { AppProcess } from './appProcess';
import type { Answer, Request } from './host';
import type { World } from './world';

export const SERVER_URL = 'https://stock.example.com';
export const LONGEST_HANG_MS = 40_000;

export const NETWORK_FAULTS = [
  'lost request',
  'lost answer',
  'repeat',
  'hang',
  'server error',
  'captive portal',
] as const;
/** An Answer is given in the server's place. */
export type LinkBehaviour = 'ok' | 'offline' | (typeof NETWORK_FAULTS)[number] | Answer;

const SERVER_ERRORS: Answer[] = [
  { status: 502, body: '<h1>Bad Gateway</h1>' },
  { status: 500, body: '{"error":{"code":"internal","message":"Try again in a moment."}}' },
  { status: 429, body: '' },
];
const PORTAL_PAGES: Answer[] = [
  { status: 200, body: '<h1>Welcome to our Wi-Fi</h1>' },
  { status: 200, body: '{"outcomes":[],"ok":true}' },
  { status: 401, body: '<h1>Log in</h1>' },
  { status: 403, body: '{"message":"Blocked"}' },
];

type Adapter = NonNullable<Ports['httpAdapter']>;

function requestOf({ method, url = '', params, data, headers }: Parameters<Adapter>[0]): Request {
  const given = Object.entries<string>(params ?? {}).filter(([, value]) => value !== undefined);
  return {
    method: method?.toUpperCase() as Request['method'],
    url: url.slice(SERVER_URL.length) + (given.length ? `?${new URLSearchParams(given)}` : ''),
    token: headers.Authorization?.toString().replace('Bearer ', ''),
    body: data,
  };
}

/** The network between one device and the server. */
export class Link {
  isUp = true;
  behaviour: (request: Request) => LinkBehaviour = () => 'ok';
  /** Added to the time that each answer takes. */
  slownessMs = 0;
  /** Each way. Answers count as compressed, as the server sends them. */
  bitsPerSecond = Infinity;
  /** The requests whose answers gave the server's time. */
  readonly timeChecks: { sentAtMs: number; heardAtMs: number }[] = [];
  readonly sent: (Request & { atMs: number })[] = [];

  constructor(private readonly world: World) {}

  adapter(app: AppProcess): Adapter {
    return config =>
      new Promise((resolve, reject) => {
        const request = requestOf(config);
        const atMs = this.world.scheduler.now();
        let isAwaited = true;
        const deliver = (answer?: Answer): void => {
          if (!isAwaited || !app.survivesCall()) return;
          isAwaited = false;
          if (!answer) return reject(new Error('Network error'));
          if (answer.body.includes('"serverTime"'))
            this.timeChecks.push({ sentAtMs: atMs, heardAtMs: this.world.scheduler.now() });
          resolve({
            status: answer.status,
            statusText: '',
            data: answer.body,
            headers: {},
            config,
          });
        };
        config.signal?.addEventListener?.('abort', () => deliver());
        this.sent.push({ ...request, atMs });
        if (app.survivesCall()) this.carry(request, deliver);
      });
  }

  private carry(request: Request, deliver: (answer?: Answer) => void): void {
    const { random, scheduler } = this.world;
    const reply = (answer?: Answer): void =>
      void scheduler.after(
        random.between(5, 80) + this.slownessMs + this.travelMs(answer?.body, gzipSync),
        () => deliver(this.isUp ? answer : undefined),
      );
    const behaviour = this.isUp ? this.behaviour(request) : 'offline';
    if (typeof behaviour === 'object') return reply(behaviour);
    if (behaviour !== 'ok' && behaviour !== 'offline') this.world.note(behaviour);
    switch (behaviour) {
      case 'offline':
      case 'lost request':
        return reply();
      case 'lost answer':
        return this.land(request, 80, () => reply());
      case 'repeat':
        this.land(request, random.chance(0.5) ? 80 : LONGEST_HANG_MS);
        return this.land(request, 80, reply);
      case 'hang':
        return this.land(request, LONGEST_HANG_MS);
      case 'server error':
        // A proxy may fail after the server has done the work.
        if (random.chance(0.5)) this.land(request, 80);
        return reply(random.pick(SERVER_ERRORS));
      case 'captive portal':
        return reply(random.pick(PORTAL_PAGES));
      case 'ok':
        return this.land(request, 80, reply);
    }
  }

  private travelMs(body = '', encode: (text: string) => Buffer): number {
    if (this.bitsPerSecond === Infinity) return 0;
    return Math.round((encode(body).length * 8_000) / this.bitsPerSecond);
  }

  /** A request that is on its way arrives whatever becomes of its sender. */
  private land(request: Request, withinMs: number, reply?: (answer?: Answer) => void): void {
    const { host, random, scheduler } = this.world;
    const { starts } = host;
    scheduler.after(
      random.between(5, withinMs) + this.travelMs(request.body, Buffer.from),
      async () => {
        const answer = host.starts === starts ? await this.world.serve(request) : undefined;
        reply?.(answer);
      },
    );
  }
}
