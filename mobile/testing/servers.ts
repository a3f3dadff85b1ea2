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
  // A worker that is busy compiling misses the end of an idle connection, and then sends on it.
  for (const { app } of [instant, withCodes]) app.server.keepAliveTimeout = 0;
  process.send!({ instant: instant.url, withCodes: withCodes.url, mailFolder });
}

process.on('disconnect', () => process.exit());
main(process.argv[2]!);
