import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { ApiUser, expect, OWNER, Server, test } from '../support';
import { alert, answer, button, field, openSetting, openTab, text } from './controls';

const testWithRefusedMail = test.extend({
  server: async ({}, provide) => {
    const mail = createServer(socket => socket.end('554 No service\r\n'));
    await once(mail.listen(0, '127.0.0.1'), 'listening');
    const smtpUrl = `smtp://127.0.0.1:${(mail.address() as AddressInfo).port}`;
    const server = new Server(['--stand-in', '--smtp-url', smtpUrl]);
    await server.start();
    await provide(server);
    await server.stop('SIGKILL');
    mail.close();
  },
});

testWithRefusedMail(
  'the admin is told of an invitation whose email failed',
  async ({ server, device, page }) => {
    await (await ApiUser.signIn(server, OWNER)).createCompany('North Goods');

    await device.enter(OWNER, 'North Goods');
    await openSetting(page, 'Members');
    await button(page, 'Invite').click();
    await field(page, 'Email').fill('bo@example.com');
    await button(page, 'Send invite').click();

    await expect(alert(page, 'bo@example.com is invited, but the email could not')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(button(page, /bo@example.com.*Invited/)).toBeVisible();
  },
);

test('an invitation is declined, and the company sees that', async ({
  device,
  page,
  openDevice,
  northGoods: { company },
}) => {
  const email = 'bo@example.com';
  await company.user.call('POST', `/companies/${company.id}/members`, { email, role: 'staff' });
  const bo = await openDevice();
  await bo.signIn(email);
  await button(bo.page, 'Decline invitation').click();
  await answer(bo.page, 'Decline');
  await expect(text(bo.page, 'No companies yet')).toBeVisible();

  await device.enter(OWNER, 'North Goods');
  await openTab(page, 'Activity');
  await expect(text(page, 'Declined the invitation')).toBeVisible();
});
