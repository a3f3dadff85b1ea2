export { backup } from './backup/backup';
export { restore } from './backup/restore';
export type { App } from './context';
export type { Mailer } from './mail';
export { buildServer, type RunningServer, type ServerOptions, startServer } from './server';
