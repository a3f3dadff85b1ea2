import { randomUUID } from 'node:crypto';

import {
  type AdjustReason,
  type BranchKind,
  MAX_BATCH_OPERATIONS,
  type Membership,
  type OperationKind,
  type OperationOf,
  type Outcome,
  type Role,
  type Session,
  type Snapshot,
  type StockLevel,
} from '@mbi/domain';
import { expect } from '@playwright/test';
import { v7 as timeOrderedUuid } from 'uuid';

import type { Server } from './server';

type Payload<Kind extends OperationKind> = OperationOf<Kind>['payload'];

/** Someone who uses the server over HTTP, to set a scene or to check one. */
export class ApiUser {
  token = '';
  refreshToken = '';
  profile!: Session['user'];

  private constructor(
    readonly server: Server,
    readonly email: string,
  ) {}

  static async signIn(server: Server, email: string): Promise<ApiUser> {
    const user = new ApiUser(server, email);
    const started = await user.call<Session>('POST', '/auth/start', { email });
    const session = server.isStandIn
      ? started
      : await user.call<Session>('POST', '/auth/verify', {
          ...started,
          code: await server.signInCode(email),
          name: email.split('@')[0],
        });
    Object.assign(user, {
      token: session.token,
      refreshToken: session.refreshToken,
      profile: session.user,
    });
    return user;
  }

  /** The raw response, whatever its status. */
  request(method: string, path: string, body?: object): Promise<Response> {
    return fetch(this.server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  }

  /** The answer's body. Throws on a failure. */
  async call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
    const response = await this.request(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async createCompany(name: string, timeZone?: string): Promise<ApiCompany> {
    const id = randomUUID();
    await this.call('POST', '/companies', { id, name, timeZone });
    return new ApiCompany(id, name, this);
  }
}

/** A company, as one of its members acts in it. Each `add…` returns the new record's id. */
export class ApiCompany {
  constructor(
    readonly id: string,
    readonly name: string,
    readonly user: ApiUser,
  ) {}

  operation<Kind extends OperationKind>(kind: Kind, payload: Payload<Kind>, at = new Date()) {
    const clientCreatedAt = at.toISOString();
    return { id: timeOrderedUuid(), companyId: this.id, kind, payload, clientCreatedAt };
  }

  /** Sends any number of operations, and fails unless all are applied. */
  async apply(...operations: (object | object[])[]): Promise<void> {
    const all = operations.flat();
    for (let start = 0; start < all.length; start += MAX_BATCH_OPERATIONS) {
      const ops = all.slice(start, start + MAX_BATCH_OPERATIONS);
      const answer = await this.user.call<{ outcomes: Outcome[] }>('POST', '/ops/batch', { ops });
      expect(answer.outcomes.filter(({ status }) => status !== 'applied')).toEqual([]);
    }
  }

  async addBranch(name: string, kind: BranchKind = 'warehouse'): Promise<string> {
    const id = randomUUID();
    await this.apply(this.operation('branch.create', { id, name, kind }));
    return id;
  }

  async addZone(branchId: string, name: string, place?: { aisle?: string; shelf?: string }) {
    const id = randomUUID();
    await this.apply(this.operation('zone.create', { id, branchId, name, ...place }));
    return id;
  }

  async addItem(name: string, details?: { sku?: string; barcode?: string; unit?: string }) {
    const id = randomUUID();
    await this.apply(this.operation('item.create', { id, name, ...details }));
    return id;
  }

  adjust(itemId: string, zoneId: string, delta: number, reason?: AdjustReason): Promise<void> {
    reason ??= delta > 0 ? 'received' : 'sold';
    return this.apply(this.operation('stock.adjust', { itemId, zoneId, delta, reason }));
  }

  transfer(itemId: string, fromZoneId: string, toZoneId: string, quantity: number): Promise<void> {
    return this.apply(this.operation('stock.transfer', { itemId, fromZoneId, toZoneId, quantity }));
  }

  /** Invites someone, who accepts. Returns the company as they act in it. */
  async addMember(role: Role, email = `${role}@example.com`): Promise<ApiCompany> {
    await this.user.call('POST', `/companies/${this.id}/members`, { email, role });
    const member = await ApiUser.signIn(this.user.server, email);
    await member.call('POST', `/companies/${this.id}/join`);
    return new ApiCompany(this.id, this.name, member);
  }

  async memberPath(email: string): Promise<string> {
    const path = `/companies/${this.id}/members`;
    const { members } = await this.user.call<{ members: Membership[] }>('GET', path);
    return `${path}/${members.find(member => member.email === email)?.id}`;
  }

  /** What the server says that the zone holds. */
  async quantity(itemId: string, zoneId: string): Promise<number> {
    const levels: StockLevel[] = [];
    let page: Snapshot | undefined;
    do {
      const query: string = page ? `?since=${encodeURIComponent(page.cursor)}` : '';
      page = await this.user.call<Snapshot>('GET', `/companies/${this.id}/snapshot${query}`);
      levels.push(...page.stockLevels);
    } while (page.more);
    return levels.findLast(row => row.itemId === itemId && row.zoneId === zoneId)?.quantity ?? 0;
  }
}
