import { SMTPServer } from 'smtp-server';

import { smtpMailer } from './mail';
import { call, cleanUp, startTestServer, TestUser } from './testing';

async function startWithSmtp() {
  const inbox: { to: string[]; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error('No such box') : null),
    async onData(stream, { envelope }, done) {
      const text = Buffer.concat(await stream.toArray())
        .toString()
        .replaceAll('=\r\n', '');
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text });
      done();
    },
  });
  await new Promise<void>(resolve => smtp.listen(0, '127.0.0.1', resolve));
  cleanUp(() => new Promise(resolve => smtp.close(resolve)));
  const smtpUrl = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const mailer = smtpMailer({
    smtpUrl,
    mailFrom: 'stock@example.com',
    publicUrl: 'https://stock.example.com',
  });
  const signInCode = async () => /code for .* is (\d{6})/.exec(inbox.at(-1)!.text)![1]!;
  return { ...(await startTestServer('sqlite', { mailer })), signInCode, inbox };
}

test('codes and invitations go through SMTP', async () => {
  const server = await startWithSmtp();
  const company = await (
    await TestUser.signIn(server, 'owner@example.com')
  ).createCompany('<b>North</b>');
  await company.owner.call('POST', `${company.path}/members`, {
    email: 'staff@example.com',
    role: 'staff',
  });
  expect(server.inbox.map(mail => mail.to)).toEqual([['owner@example.com'], ['staff@example.com']]);
  for (const part of [
    'From: stock@example.com',
    'text/plain',
    '<b>North</b>',
    'https://stock.example.com',
  ]) {
    expect(server.inbox[1]!.text).toContain(part);
  }
});

test('an email that cannot be sent is reported', async () => {
  const server = await startWithSmtp();
  const email = 'bounce@example.com';
  expect(await call(server, 'POST', '/auth/start', { email })).toMatchObject({
    status: 502,
    body: { error: { code: 'mail_failed' } },
  });
  const { owner, path } = await (await TestUser.signIn(server)).createCompany();
  expect(await owner.call('POST', `${path}/members`, { email, role: 'staff' })).toMatchObject({
    status: 201,
    body: { mailFailed: true },
  });
});
