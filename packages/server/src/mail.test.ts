import { SMTPServer } from 'smtp-server';

import { smtpMailer } from './mail';
import { call, cleanUp, startTestServer, TestUser } from './testing';

async function startWithSmtp({ delayMs = 0, deadlineMs = 10_000 } = {}) {
  const later = (step: () => void) => setTimeout(step, delayMs);
  const inbox: { to: string[]; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
    onMailFrom: (_address, _session, done) => later(done),
    onRcptTo: ({ address }, _session, done) =>
      later(() => done(address.startsWith('bounce') ? new Error('No such box') : null)),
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
  const mailer = smtpMailer(
    {
      smtpUrl,
      mailFrom: 'stock@example.com',
      publicUrl: 'https://stock.example.com',
    },
    deadlineMs,
  );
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
    body: { error: { code: 'mail_failed', message: expect.stringContaining(`email to ${email}`) } },
  });
  const { owner, path } = await (await TestUser.signIn(server)).createCompany();
  expect(await owner.call('POST', `${path}/members`, { email, role: 'staff' })).toMatchObject({
    status: 201,
    body: { mailFailed: true },
  });
});

test('a mail server that is never quite too slow for one step still meets the deadline', async () => {
  const server = await startWithSmtp({ delayMs: 600, deadlineMs: 1_000 });
  const answer = await call(server, 'POST', '/auth/start', { email: 'ann@example.com' });
  expect(answer).toMatchObject({ status: 502, body: { error: { code: 'mail_failed' } } });
});

test('codes that could not be sent do not count against the email’s limits', async () => {
  let isDown = true;
  const send = async () => {
    if (isDown) throw new Error('No service');
  };
  const server = await startTestServer('sqlite', {
    mailer: { sendCode: send, sendInvitation: send },
  });
  const start = async () =>
    (await call(server, 'POST', '/auth/start', { email: 'ann@example.com' })).status;
  for (let n = 0; n < 45; n++) expect(await start()).toBe(502);
  isDown = false;
  for (let n = 0; n < 10; n++) expect(await start()).toBe(202);
  expect(await start()).toBe(429);
});
