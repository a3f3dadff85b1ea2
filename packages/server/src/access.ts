import {
  can,
  explainForbidden,
  fields,
  NOT_A_MEMBER_MESSAGE,
  type Permission,
  type Role,
} from '@mbi/domain';
import * as z from 'zod';

import type { Db } from './database/database';
import { prepared } from './database/prepared';
import type { CompanyRow } from './database/tables';
import { ApiError } from './errors';
import type { Caller } from './sessions/sessions';

/** Any text passes, since an id that names no company gets the same 403 as another's company. */
export const companyParams = z.object({ id: z.string().describe('The company’s id') });

export const isId = (value: unknown): value is string => fields.id.safeParse(value).success;

export const notAMember = (): ApiError => new ApiError(403, 'not_a_member', NOT_A_MEMBER_MESSAGE);

export type Access = CompanyRow & { role: Role };

const findAccess = prepared((db, { companyId, email }: { companyId: string; email: string }) =>
  db
    .selectFrom('companies')
    .innerJoin('memberships', 'memberships.companyId', 'companies.id')
    .selectAll('companies')
    .select('role')
    .where('companies.id', '=', companyId)
    .where('email', '=', email)
    .where('status', '=', 'active')
    .where('deletedAt', 'is', null),
);

export function requirePermission(role: Role, permission: Permission): void {
  if (!can(role, permission))
    throw new ApiError(403, 'forbidden', explainForbidden(role, permission));
}

/** The company with the caller's role in it, or a 403. */
export async function requireMember(
  db: Db,
  { email }: Caller,
  companyId: string,
  permission?: Permission,
): Promise<Access> {
  const [access] = isId(companyId) ? await findAccess(db, { companyId, email }) : [];
  if (!access) throw notAMember();
  if (permission) requirePermission(access.role, permission);
  return access;
}
