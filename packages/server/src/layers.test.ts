import { join } from 'node:path';

import { ESLint } from 'eslint';

const ROOT = join(__dirname, '../../..');
const eslint = new ESLint({ cwd: ROOT });

test.each([
  ['mail.ts', './auth/challenges', true],
  ['realtime/realtime.ts', '../context', true],
  ['database/migrations/initial.ts', '../../writing/commit', true],
  ['writing/commit.ts', '../database/migrations/initial', true],
  ['database/rows.ts', './migrations/initial', true],
  ['database/migrate.ts', './migrations/initial', false],
  ['auth/routes.ts', '../context', false],
])('lint of %s importing %s fails: %s', async (file, imported, isRefused) => {
  const [result] = await eslint.lintText(`import '${imported}';\n`, {
    filePath: join(__dirname, file),
  });
  expect(result.messages.map(({ ruleId }) => ruleId)).toEqual(
    isRefused ? ['no-restricted-imports'] : [],
  );
});
