import { randomUUID } from 'node:crypto';

import { answers, type Outcome, type Role, type Session, type Snapshot, toIso } from '@mbi/domain';

/** A running server, in this process or another. */
export interface Endpoint {
  url: string;
  now(): number;
  signInCode(email: string): Promise<string>;
}

export async function call(
  { url }: Pick<Endpoint, 'url'>,
  method: string,
  path: string,
  body?: unknown,
  headers: Record<string, string> = {},
) {
  const response = await fetch(url + path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body:
      body === undefined || typeof body === 'string' || body instanceof Uint8Array
        ? body
        : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

export class TestUser {
  constructor(
    readonly server: Endpoint,
    readonly session: Session,
  ) {}

  static async signIn(server: Endpoint, email = `${randomUUID()}@example.com`, name?: string) {
    let answer = await call(server, 'POST', '/auth/start', { email });
    if (answer.status === 202) {
      const code = await server.signInCode(email.trim().toLowerCase());
      answer = await call(server, 'POST', '/auth/verify', { ...answer.body, code, name });
    }
    return new TestUser(server, answers.session.parse(answer.body));
  }

  get id() {
    return this.session.user.id;
  }

  get email() {
    return this.session.user.email;
  }

  /** An object is sent as JSON; text and bytes go as they are. */
  call(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    return call(this.server, method, path, body, {
      authorization: `Bearer ${this.session.token}`,
      ...headers,
    });
  }

  async batch(ops: unknown[]): Promise<Outcome[]> {
    return answers.outcomes.parse((await this.call('POST', '/ops/batch', { ops })).body).outcomes;
  }

  async createCompany(name = 'North Goods', timeZone?: string) {
    const { body } = await this.call('POST', '/companies', { name, timeZone });
    return new TestCompany(answers.company.parse(body).company.id, this);
  }
}

export class TestCompany {
  readonly path: string;

  constructor(
    readonly id: string,
    readonly owner: TestUser,
  ) {
    this.path = `/companies/${id}`;
  }

  op(kind: string, payload: object, atMs = this.owner.server.now()) {
    return { id: randomUUID(), companyId: this.id, kind, payload, clientCreatedAt: toIso(atMs) };
  }

  /** Sends any number of operations, and throws unless all are applied. */
  async apply(ops: unknown[], user = this.owner) {
    for (let start = 0; start < ops.length; start += 500) {
      const outcomes = await user.batch(ops.slice(start, start + 500));
      const rejected = outcomes.find(outcome => outcome.status === 'rejected');
      if (rejected) throw new Error(rejected.reason);
    }
  }

  async create(noun: 'branch' | 'zone' | 'item', fields: object) {
    const id = randomUUID();
    await this.apply([this.op(`${noun}.create`, { id, ...fields })]);
    return id;
  }

  async invite(role: Role, email?: string) {
    const user = await TestUser.signIn(this.owner.server, email);
    const { body } = await this.owner.call('POST', `${this.path}/members`, {
      email: user.email,
      role,
    });
    return Object.assign(user, { memberPath: `${this.path}/members/${body.member.id}` });
  }

  async addMember(role: Role, email?: string) {
    const user = await this.invite(role, email);
    answers.member.parse((await user.call('POST', `${this.path}/join`)).body);
    return user;
  }

  async page(since?: string, user = this.owner): Promise<Snapshot> {
    const { body } = await user.call(
      'GET',
      `${this.path}/snapshot${since ? `?since=${since}` : ''}`,
    );
    return answers.snapshot.parse(body);
  }

  async pages(since?: string, user = this.owner): Promise<Snapshot[]> {
    const page = await this.page(since, user);
    return page.more ? [page, ...(await this.pages(page.cursor, user))] : [page];
  }

  async quantity(itemId: string, zoneId: string) {
    const levels = (await this.pages()).flatMap(page => page.stockLevels);
    return levels.findLast(level => level.id === itemId + zoneId)?.quantity ?? 0;
  }

  async activity(query = '', user = this.owner) {
    return answers.activity.parse((await user.call('GET', `${this.path}/activity?${query}`)).body);
  }
}

/** A new company with 50 of Bolt M6 in zone A of Depot, received an hour ago, and zone B of Shop. */
export async function northGoods(server: Endpoint) {
  const owner = await TestUser.signIn(server);
  const company = await owner.createCompany();
  const depot = await company.create('branch', { name: 'Depot', kind: 'warehouse' });
  const shop = await company.create('branch', { name: 'Shop', kind: 'store' });
  const zoneA = await company.create('zone', { branchId: depot, name: 'A' });
  const zoneB = await company.create('zone', { branchId: shop, name: 'B' });
  const bolt = await company.create('item', { name: 'Bolt M6', barcode: '4006381333931' });
  const adjust = (delta: number, reason: string, more = {}, atMs?: number) =>
    company.op('stock.adjust', { itemId: bolt, zoneId: zoneA, delta, reason, ...more }, atMs);
  const transfer = (quantity: number, more = {}) =>
    company.op('stock.transfer', {
      itemId: bolt,
      fromZoneId: zoneA,
      toZoneId: zoneB,
      quantity,
      ...more,
    });
  const stock = async () => [
    await company.quantity(bolt, zoneA),
    await company.quantity(bolt, zoneB),
  ];
  await company.apply([adjust(50, 'received', {}, server.now() - 3_600_000)]);
  return { owner, company, depot, shop, zoneA, zoneB, bolt, adjust, transfer, stock };
}
