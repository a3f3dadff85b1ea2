import { answers, requests } from '@mbi/domain';
import * as z from 'zod';

import { companyParams as params, requireMember } from '../access';
import { readUser } from '../auth/users';
import type { App, Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import { terminalMailer } from '../mail';
import { refund, spend } from '../rateLimits';
import { changeMember, decline, invite, join, leave, listMembers } from './members';

const memberParams = params.extend({ memberId: z.string() });
const response = { 200: answers.member };

export async function invitationRoutes(app: App, context: Context): Promise<void> {
  const { db, commits, mailer } = context;

  app.post(
    '/companies/:id/members',
    {
      schema: {
        summary: 'Invite a member',
        params,
        body: requests.invite,
        response: { 201: answers.invitation },
      },
    },
    async ({ caller, params: { id }, body, log }, reply) => {
      const company = await requireMember(db, caller, id, 'manageMembers');
      // The limit keeps the server from being used to send spam.
      if (mailer !== terminalMailer) await spend(context, 'invitationsByUser', caller.id);
      const member = await commits.run(id, commit => invite(commit, caller, body));
      const inviter = (await readUser(context, caller.id)).name || caller.email;
      const mailFailed = await mailer
        .sendInvitation({ ...body, companyName: company.name, inviter })
        .then(
          () => false,
          async (error: Error) => {
            log.error(`Cannot send an invitation: ${error.message}`);
            await refund(context, 'invitationsByUser', caller.id);
            return true;
          },
        );
      return reply.code(201).send({ member, mailFailed });
    },
  );

  app.post(
    '/companies/:id/join',
    { schema: { summary: 'Accept an invitation', params, response } },
    async ({ caller, params: { id } }) => ({
      member: await commits.run(id, commit => join(commit, caller)),
    }),
  );

  app.post(
    '/companies/:id/decline',
    { schema: { summary: 'Decline an invitation', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await commits.run(id, commit => decline(commit, caller));
      return reply.code(204).send();
    },
  );
}

export async function memberRoutes(app: App, { db, commits, realtime }: Context): Promise<void> {
  app.get(
    '/companies/:id/members',
    {
      schema: {
        summary: 'List members and open invitations',
        params,
        response: { 200: answers.members },
      },
    },
    async ({ caller, params: { id } }) => {
      await requireMember(db, caller, id, 'manageMembers');
      return { members: await listMembers(db, id) };
    },
  );

  app.patch(
    '/companies/:id/members/:memberId',
    {
      schema: {
        summary: 'Change a member’s role',
        params: memberParams,
        body: requests.changeRole,
        response,
      },
    },
    async ({ caller, params: { id, memberId }, body }) => ({
      member: await commits.run(id, commit => changeMember(commit, caller, memberId, body)),
    }),
  );

  app.delete(
    '/companies/:id/members/:memberId',
    { schema: { summary: 'Remove a member', params: memberParams, response: NO_CONTENT } },
    async ({ caller, params: { id, memberId } }, reply) => {
      const { userId } = await commits.run(id, commit =>
        changeMember(commit, caller, memberId, { status: 'removed' }),
      );
      if (userId) realtime.expel(id, userId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/companies/:id/leave',
    { schema: { summary: 'Leave a company', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await commits.run(id, commit => leave(commit, caller));
      realtime.expel(id, caller.id);
      return reply.code(204).send();
    },
  );
}
