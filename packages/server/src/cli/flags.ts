import { join } from 'node:path';

import { type Command, InvalidArgumentError, Option } from 'commander';
import envPaths from 'env-paths';
import * as z from 'zod';

import type { Storage } from '../database/open';

export const PROGRAM = 'multi-branch-inventory';
const DEFAULT_DATA_FOLDER = envPaths(PROGRAM, { suffix: '' }).data;

export interface StorageFlags {
  data?: string;
  databaseUrl?: string;
}

export interface ServeFlags extends StorageFlags {
  port: number;
  host: string;
  smtpUrl?: string;
  mailFrom?: string;
  publicUrl?: string;
  trustProxy?: string;
  inviteOnly?: boolean;
  standIn?: boolean;
  sample?: boolean;
  logLevel: string;
}

/** `--smtp-url` is also `MBI_SMTP_URL`, and so on. */
function flag(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.env(`MBI_${option.name().replaceAll('-', '_').toUpperCase()}`);
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

// Not an InvalidArgumentError, which would print the address with its password.
function urlFlag(name: string, description: string, protocols: string[]): Option {
  return flag(`${name} <URL>`, description).argParser(text => {
    if (protocols.some(protocol => text.startsWith(`${protocol}://`)) && URL.canParse(text))
      return text;
    throw new Error(`${name} must be an address that starts with ${protocols.join(':// or ')}://`);
  });
}

/** Commander takes any value of a switch's variable as "on", even 0 or false. */
function withSwitch(command: Command, option: Option): Command {
  return command.addOption(option).on(`optionEnv:${option.name()}`, () => {
    const { data: isOn } = z.stringbool().safeParse(process.env[option.envVar ?? ''] || 'false');
    if (isOn === undefined) throw new Error(`${option.envVar} must be true or false.`);
    command.setOptionValue(option.attributeName(), isOn);
  });
}

export function withStorageFlags(command: Command): Command {
  return command
    .addOption(
      flag('--data <DIR>', `the embedded database’s folder (default: ${DEFAULT_DATA_FOLDER})`),
    )
    .addOption(
      urlFlag('--database-url', 'use PostgreSQL instead', ['postgres', 'postgresql']).conflicts(
        'data',
      ),
    );
}

export function withServeFlags(command: Command): Command {
  command
    .addOption(flag('--port <N>', 'the port to listen on').default(4000).argParser(parsePort))
    .addOption(flag('--host <H>', 'the address to listen on').default('127.0.0.1'));
  withStorageFlags(command)
    .addOption(
      urlFlag('--smtp-url', 'email sign-in codes, instead of printing them', ['smtp', 'smtps']),
    )
    .addOption(flag('--mail-from <ADDRESS>', 'the sender of emails'))
    .addOption(urlFlag('--public-url', 'this server’s address, for emails', ['https', 'http']))
    .addOption(
      flag('--trust-proxy [ADDRESSES]', 'proxies whose X-Forwarded-For counts').preset('loopback'),
    )
    .addOption(
      flag('--log-level <LEVEL>', '"info" logs each request')
        .choices(['silent', 'error', 'warn', 'info'])
        .default('warn'),
    );
  withSwitch(
    command,
    flag('--invite-only', 'once a company exists, only members and invited people can sign in'),
  );
  withSwitch(command, flag('--stand-in', 'keep data in memory, and sign any email in at once'));
  return withSwitch(command, flag('--sample', 'with --stand-in: start with a sample company'));
}

export function storageOf({ data = DEFAULT_DATA_FOLDER, databaseUrl }: StorageFlags): Storage {
  return databaseUrl ? { databaseUrl } : { databaseFile: join(data, 'inventory.sqlite') };
}
