import './quiet';

import { badgeOf } from '@mbi/sync';

import type { HostSettings } from '../../world/host';
import type { Phone } from '../../world/phone';
import { buildShop, type Shop } from './buildShop';

export { ANN, BOB, type Shop } from './buildShop';

const shops: Shop[] = [];

afterEach(() => Promise.all(shops.splice(0).map(({ host }) => host.close())));

/** A shop whose server stops after the test. */
export async function openShop(settings?: HostSettings) {
  const shop = await buildShop(settings);
  shops.push(shop);
  return shop;
}

export const badge = (phone: Phone) => badgeOf(phone.state).label;
export const pushesOf = (phone: Phone) => phone.link.sent.filter(({ url }) => url === '/ops/batch');
export const idsIn = ({ body }: { body?: string }): string[] =>
  JSON.parse(body!).ops.map(({ id }: { id: string }) => id);
export const messagesOf = (phone: Phone) => phone.view.notices().map(({ message }) => message);
export const rejectedIds = (phone: Phone) => phone.view.rejected.map(p => p.operation.id);

/** Each different value that `read` gives, from now on. */
export function watch<T>(phone: Phone, read: (phone: Phone) => T): T[] {
  const values = [read(phone)];
  phone.onState = ({ view }) => {
    if (!view) return;
    const value = read(phone);
    if (JSON.stringify(value) !== JSON.stringify(values.at(-1))) values.push(value);
  };
  return values;
}
