import { LAST_OWNER_MESSAGE } from '@mbi/domain';

import {
  emailOf,
  emptyCompany,
  eventually,
  field,
  fill,
  newPhone,
  openTab,
  phoneOf,
  save,
  see,
  seeNo,
  seeRow,
  serverWithCodes,
  tap,
} from '../testing';

const roleOf = async user => (await user.call('GET', '/companies')).body.companies[0]?.role;

test('the Code step outlasts a restart, and a new code clears the old error', async () => {
  const phone = await newPhone({ serverUrl: serverWithCodes.url });
  const email = emailOf('ann');
  await phone.signIn(email);
  await see('Enter your code');
  await phone.restart();
  await see(`A six-digit code was sent to ${email}.`);

  const first = await serverWithCodes.signInCode(email);
  await fill({ Code: first === '000000' ? '000001' : '000000' });
  await tap('Continue');
  await see(/That code is not right/);
  await tap('Send a new code');
  await seeNo(/That code is not right/);
  expect(field('Code').props.field.text).toBe('');

  await phone.restart();
  await fill({ Code: await serverWithCodes.signInCode(email) });
  await tap('Continue');
  await see('Welcome');
});

test('a plain http address on the internet is refused beside its field', async () => {
  await newPhone();
  await fill({ Email: emailOf('ann'), 'Server address': 'http://stock.example.com' });
  await tap('Continue');
  await see(/Plain http is only for a server on your own network/);
});

test('a new phone number does not bring back the name that another device replaced', async () => {
  const { owner } = await emptyCompany();
  await phoneOf(owner);
  await openTab('Settings');
  await tap(new RegExp(owner.email));
  await owner.call('PATCH', '/me', { name: 'Ann Åberg' });
  await fill({ Phone: '+46 70 123 45 67' });
  await save();
  await seeRow('Ann Åberg', /\+46 70/);
});

test('a member’s editor that is saved untouched leaves a colleague’s change alone', async () => {
  const company = await emptyCompany();
  const bo = await company.addMember('staff', emailOf('bo'));
  await phoneOf(company.owner);
  await openTab('Settings');
  await tap('Members', 'bo');
  await see('Remove from company');
  await company.owner.call('PATCH', bo.memberPath, { role: 'manager' });
  await save();
  await seeRow('bo', 'Manager');
  expect(await roleOf(bo)).toBe('manager');
});

test('an invitation names its sender, and whoever accepts it can leave again', async () => {
  const company = await emptyCompany();
  const bo = await company.invite('viewer', emailOf('bo'));
  await (await newPhone()).signIn(bo.email);
  await tap(`From ann (${company.owner.email})`);
  await see('Synced');

  await openTab('Settings');
  await tap('Leave company', 'Leave');
  await see('No companies yet', 'You left North Goods');
  expect(await roleOf(bo)).toBeUndefined();
});

test('the only owner cannot leave, and one of two is asked before stepping down', async () => {
  const company = await emptyCompany();
  await phoneOf(company.owner);
  await openTab('Settings');
  await tap('Leave company', 'Leave');
  await see(LAST_OWNER_MESSAGE);

  await company.addMember('owner', emailOf('bo'));
  await tap('Members', /\(you\)/, 'Admin', 'Save');
  await see('Step down as owner?');
  expect(await roleOf(company.owner)).toBe('owner');
  await tap('Step down');
  await eventually(async () => expect(await roleOf(company.owner)).toBe('admin'));
});

test('a company that is not open says that it has removed the user', async () => {
  const [north, south] = [await emptyCompany(), await emptyCompany('South Supply')];
  const bo = await north.addMember('staff', emailOf('bo'));
  const { memberPath } = await south.addMember('staff', bo.email);
  const phone = await phoneOf(bo);
  await tap(/Switch company/, 'South Supply');
  await see('Synced');
  await tap(/South Supply.*Switch company/, 'North Goods');
  await seeRow(/North Goods.*Switch company/);

  await south.owner.call('DELETE', memberPath);
  await phone.restart();
  await see(/No longer a member of South Supply/);
  await tap('Dismiss', /Switch company/);
  await see('Companies');
  await seeNo(/South Supply/);
});
