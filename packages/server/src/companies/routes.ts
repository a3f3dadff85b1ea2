import { answers, requests } from '@mbi/domain';

import { companyParams as params, requireMember } from '../access';
import type { App, Context } from '../context';
import { companyOf } from '../database/rows';
import { NO_CONTENT } from '../http/openapi';
import { createCompany, deleteCompany, editCompany, listCompanies } from './companies';

export async function companyRoutes(app: App, context: Context): Promise<void> {
  const response = { 200: answers.company };

  app.get(
    '/companies',
    {
      schema: {
        summary: 'List your companies and invitations',
        response: { 200: answers.companies },
      },
    },
    async ({ caller }) => ({ companies: await listCompanies(context, caller) }),
  );

  app.post(
    '/companies',
    {
      schema: {
        summary: 'Create a company',
        body: requests.createCompany,
        response: { 201: answers.company },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send({ company: await createCompany(context, caller, body) }),
  );

  app.get(
    '/companies/:id',
    { schema: { summary: 'Read a company', params, response } },
    async ({ caller, params: { id } }) => ({
      company: companyOf(await requireMember(context.db, caller, id)),
    }),
  );

  app.patch(
    '/companies/:id',
    {
      schema: {
        summary: 'Edit a company’s settings',
        params,
        body: requests.editCompany,
        response,
      },
    },
    async ({ caller, params: { id }, body }) => ({
      company: await editCompany(context, caller, id, body),
    }),
  );

  app.delete(
    '/companies/:id',
    { schema: { summary: 'Delete a company', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await deleteCompany(context, caller, id);
      return reply.code(204).send();
    },
  );
}
