import { randomUUID } from 'node:crypto';

import {
  adjust,
  eventually,
  newPhone,
  northGoods,
  openItem,
  phoneOf,
  see,
  seeTotal,
  tap,
} from '../testing';

test('a sale that was shown as saved outlives a pulled battery, and is sent once', async () => {
  const { company, owner, bolt, zoneA } = await northGoods();
  const phone = await phoneOf(owner);
  phone.hardware.disk.writeBack();
  phone.goOffline();
  await openItem('Bolt M6');
  await adjust('Sold', 5);

  await phone.pullBattery();
  await see(/1 pending/);
  await openItem('Bolt M6');
  await seeTotal(45);
  phone.goOnline();
  await eventually(async () => expect(await company.quantity(bolt, zoneA)).toBe(45));
});

test('a first sync of very long names in another script carries on after a restart', async () => {
  const { company, owner } = await northGoods();
  const itemOf = (_, number) => ({ id: randomUUID(), name: `${number}`.padEnd(255, '米') });
  await company.apply(
    Array.from({ length: 4100 }, itemOf).map(item => company.op('item.create', item)),
  );
  const phone = await newPhone({ blockedPaths: /snapshot.*since=/ });
  await phone.signIn(owner.email);
  await tap('North Goods');
  await see(/^Paused/, /^9\d%/);

  phone.hardware.blockedPaths = null;
  await phone.restart();
  await see('Depot', 'Synced');
});
