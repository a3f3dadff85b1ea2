import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { version } from '../../package.json';
import { backup } from '../backup/backup';
import { describeRestore, restore } from '../backup/restore';
import {
  PROGRAM,
  type ServeFlags,
  type StorageFlags,
  storageOf,
  withServeFlags,
  withStorageFlags,
} from './flags';
import { serve } from './serve';

const besideProgram = (folder: string): string => fileURLToPath(new URL(folder, import.meta.url));

const program = new Command(PROGRAM).version(version);

withServeFlags(program.command('serve'))
  .description('run the API, the app and the dashboard')
  .action((flags: ServeFlags) =>
    serve(flags, { appFolder: besideProgram('app'), dashboardFolder: besideProgram('dashboard') }),
  );

withStorageFlags(program.command('backup <FILE>'))
  .description('write all data to a file; the server may keep running')
  .action(async (file: string, flags: StorageFlags) => {
    await backup(file, storageOf(flags));
    console.log(`Backed up to ${file}`);
  });

withStorageFlags(program.command('restore <FILE>'))
  .description('replace all data with a backup’s; stop the server first')
  .action(async (file: string, flags: StorageFlags) => {
    console.log(describeRestore(await restore(file, storageOf(flags))));
  });

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
