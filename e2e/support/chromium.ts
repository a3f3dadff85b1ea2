import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const SHELL_COMMANDS = ['chromium-headless-shell', 'chrome-headless-shell'];

/** Leads to this machine, but browsers treat it as any other plain-http address. */
export const INSECURE_HOST = 'inventory.test';

function findOnPath(commands: string[]): string | undefined {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  return commands.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);
}

/** CHROMIUM_PATH, a Chromium on PATH, or the one that Playwright has downloaded. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findOnPath(COMMANDS) ??
    [chromium.executablePath()].find(existsSync)
  );
}

/** Chromium without its windows and toolbars, which cost as much as all the rest of a test. */
export function findHeadlessShell(): string | undefined {
  return process.env.CHROMIUM_PATH ? undefined : findOnPath(SHELL_COMMANDS);
}

/** The whole browser, as users have it. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  // No other name resolves, so anything that leans on an outside service fails its test.
  const hosts = `MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`;
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${hosts}`, '--no-proxy-server', ...extraArgs],
  };
}

/** The headless shell where there is one. Its pages need `obeyCameraPermission`. */
export function quickChromiumOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath = findHeadlessShell();
  if (!executablePath) return chromiumOptions(extraArgs);
  return { ...chromiumOptions([...extraArgs, '--use-fake-ui-for-media-stream']), executablePath };
}

/** Runs in the page. The headless shell gives the camera to every page, whatever was granted. */
export function obeyCameraPermission(): void {
  if (!isSecureContext) return;
  const { mediaDevices, permissions } = navigator;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async constraints => {
    if ((await permissions.query({ name: 'camera' })).state === 'granted') return open(constraints);
    throw new DOMException('Permission denied', 'NotAllowedError');
  };
}
