import { SERVER_URL } from '../world/link';
import type { Phone } from '../world/phone';
import { ANN, openShop, type Shop } from './testing/shop';

let shop: Shop;
let phone: Phone;

beforeEach(async () => {
  shop = await openShop();
  phone = shop.world.addPhone();
  await shop.finish(phone.launch());
});

test('a server that waits 29 s for its mail server still leads to the Code step', async () => {
  phone.link.slownessMs = 29_000;
  await shop.finish(phone.device.signIn(ANN));
  expect(phone.state.challenge).toMatchObject({ email: ANN });
});

test('the Code step outlasts a restart, and stays on show until its user is in', async () => {
  await shop.finish(phone.device.signIn(ANN));
  await shop.finish(phone.launch());
  const steps = new Set<string>();
  phone.onState = ({ phase, challenge }) =>
    steps.add(phase === 'signedOut' && challenge ? 'code' : phase);
  await shop.finish(phone.device.verifyCode(phone.state.challenge!, shop.host.codes.get(ANN)!));
  expect([...steps]).toEqual(['code', 'signedIn']);
  await shop.finish(phone.launch());
  expect(phone.state).toMatchObject({ phase: 'signedIn', challenge: null });
});

test('a restart after the code has run out begins anew', async () => {
  await shop.finish(phone.device.signIn(ANN));
  await shop.pass(10 * 60_000);
  await shop.finish(phone.launch());
  expect(phone.state.challenge).toBeNull();
});

test('nothing is sent to a plain http address on the internet', async () => {
  const signingIn = phone.device.signIn(ANN, SERVER_URL.replace('https', 'http'));
  await expect(shop.finish(signingIn)).rejects.toThrow('Enter an https:// address');
  expect(phone.link.sent).toEqual([]);
});

test('a sign-out that the keychain cannot store is not undone by a restart', async () => {
  await shop.enter(phone, ANN);
  const fates = Array<'failed'>(2).fill('failed');
  phone.disk.behaviour = access => (access === 'write' && fates.pop()) || 'ok';
  await shop.finish(phone.device.signOut());
  expect(phone.disk.secret).toContain(ANN);
  await shop.finish(phone.launch());
  expect(phone.state.phase).toBe('signedOut');
});

test('a company whose creation lost its answer takes the name of the second attempt', async () => {
  await shop.finish(phone.signIn(ANN));
  const id = shop.newId();
  const create = (name: string) => shop.finish(phone.device.workspace.createCompany({ id, name }));
  phone.link.behaviour = () => 'lost answer';
  await expect(create('Suoth Goods')).rejects.toThrow('cannot be reached');
  phone.link.behaviour = () => 'ok';
  await create('South Goods');
  await shop.pass(1_000);
  expect(phone.view.name).toBe('South Goods');
  expect(phone.state.companies.map(({ name }) => name)).toEqual(['North Goods', 'South Goods']);
});
