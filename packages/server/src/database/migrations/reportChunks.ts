import type { Engine } from '../database';

const TYPES = {
  sqlite: { key: 'text', int: 'integer', bytes: 'blob', heap: 'strict' },
  postgres: { key: 'text collate "C"', int: 'bigint', bytes: 'bytea', heap: '' },
};

export function reportChunks(engine: Engine): string[] {
  const { key, int, bytes, heap } = TYPES[engine];
  return [
    `create table "reportChunks" (
      "companyId" ${key} not null, "upTo" ${int} not null,
      "lineCount" ${int} not null, "zoneIds" text not null, "userIds" text not null,
      levels text not null, "itemIds" text not null, items text not null, lines ${bytes} not null,
      primary key ("companyId", "upTo")) ${heap}`,
  ];
}
