import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Leads to this machine, but browsers treat it as any other plain-http address. */
export const INSECURE_HOST = 'inventory.test';

/** CHROMIUM_PATH, a Chromium on PATH, or the one that Playwright has downloaded. */
export function findChromium(): string | undefined {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = COMMANDS.flatMap(command => folders.map(folder => path.join(folder, command)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(existsSync);
}

export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  // No other name resolves, so anything that leans on an outside service fails its test.
  const hosts = `MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${hosts}`, '--no-proxy-server', ...extraArgs],
  };
}
