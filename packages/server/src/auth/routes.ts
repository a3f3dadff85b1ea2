import { answers, requests } from '@mbi/domain';

import type { App, Context } from '../context';
import { userOf } from '../database/rows';
import { ApiError } from '../errors';
import { NO_CONTENT } from '../http/openapi';
import { refund, spend } from '../rateLimits';
import { requireAdmitted } from './admission';
import { createChallenge, redeemChallenge } from './challenges';
import { editProfile, findOrCreateUser, readUser } from './users';

const EMAIL_LIMITS = ['codesForEmail', 'dailyCodesForEmail'] as const;

export async function emailCodeRoutes(app: App, context: Context): Promise<void> {
  const schema = {
    summary: 'Send a sign-in code',
    body: requests.startSignIn,
    response: { 202: answers.challenge },
  };
  app.post('/auth/start', { schema }, async ({ body: { email }, ip, log }, reply) => {
    await spend(context, 'codesFromAddress', ip);
    await requireAdmitted(context, email);
    for (const limit of EMAIL_LIMITS) await spend(context, limit, email);
    const { challengeId, code } = await createChallenge(context, email);
    await context.mailer.sendCode(email, code).catch(async (error: Error) => {
      log.error(`Cannot send a sign-in code: ${error.message}`);
      for (const limit of EMAIL_LIMITS) await refund(context, limit, email);
      const message = `The email to ${email} could not be sent. Check the address, or try again later.`;
      throw new ApiError(502, 'mail_failed', message);
    });
    return reply.code(202).send({ challengeId });
  });
}

export async function sessionRoutes(app: App, context: Context): Promise<void> {
  const { sessions, realtime } = context;
  const response = { 200: answers.session };

  app.post(
    '/auth/verify',
    { schema: { summary: 'Exchange a code for a session', body: requests.verifySignIn, response } },
    async ({ body, ip }) => {
      await spend(context, 'triesFromAddress', ip);
      const { name } = body;
      const email = await redeemChallenge(context, body);
      await requireAdmitted(context, email);
      const user = await findOrCreateUser(context, email, name);
      return sessions.start(
        name && !user.name ? await editProfile(context, user.id, { name }) : user,
      );
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: requests.refresh,
        response,
      },
    },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'End this session, or the others',
        body: requests.signOut,
        response: NO_CONTENT,
      },
    },
    async ({ body: { refreshToken, others } }, reply) => {
      realtime.disconnect(
        await (others ? sessions.endOthers(refreshToken) : sessions.end(refreshToken)),
      );
      return reply.code(204).send();
    },
  );
}

export async function profileRoutes(app: App, context: Context): Promise<void> {
  const response = { 200: answers.user };

  app.get('/me', { schema: { summary: 'Read your profile', response } }, async ({ caller }) => ({
    user: userOf(await readUser(context, caller.id)),
  }));

  app.patch(
    '/me',
    { schema: { summary: 'Edit your profile', body: requests.editProfile, response } },
    async ({ caller, body }) => ({ user: userOf(await editProfile(context, caller.id, body)) }),
  );
}
