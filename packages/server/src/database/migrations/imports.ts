import type { Engine } from '../database';
import { DIALECTS } from './initial';

export function imports(engine: Engine): string[] {
  const { key, int, heap } = DIALECTS[engine];
  return [
    `create table imports (
      "companyId" ${key} not null, id ${key} not null, stamp ${int} not null,
      "userId" ${key} not null, filename text not null, "fileHash" ${key} not null,
      kind text not null, at ${int} not null, "importedAt" ${int} not null,
      primary key ("companyId", id)) ${heap}`,
  ];
}
