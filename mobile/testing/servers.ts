// The real server, twice, for all the tests of a run. Each test makes its own users and company.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { startServer } from '@mbi/server/src/server';

async function main(mailFolder: string) {
  const mailer = {
    sendCode: (email: string, code: string) => writeFile(path.join(mailFolder, email), code),
    sendInvitation: async () => {},
  };
  const instant = await startServer({ mailer, standIn: true });
  const withCodes = await startServer({ mailer });
  process.send!({ instant: instant.url, withCodes: withCodes.url, mailFolder });
}

process.on('disconnect', () => process.exit());
main(process.argv[2]!);
