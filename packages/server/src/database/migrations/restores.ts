import { randomUUID } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import type { Engine } from '../database';
import { DIALECTS } from './initial';

export function restores(engine: Engine): (string | RawBuilder<unknown>)[] {
  const { key, heap } = DIALECTS[engine];
  return [
    `create table "databaseId" (id ${key} primary key) ${heap}`,
    // An existing database and its older backups must arrive at the same id. They share a first user.
    sql`insert into "databaseId" (id)
      values (coalesce((select id from users order by "createdAt", id limit 1), ${randomUUID()}))`,
    `create table restores ("companyId" ${key} primary key, details text not null) ${heap}`,
  ];
}
