import { type AddressInfo, isIPv6 } from 'node:net';

import Fastify, { type FastifyServerOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { activityRoutes } from './activity/routes';
import { emailCodeRoutes, profileRoutes, sessionRoutes } from './auth/routes';
import { WatchedClock } from './clock';
import { invitationRoutes, memberRoutes } from './companies/memberRoutes';
import { companyRoutes } from './companies/routes';
import type { App, Context } from './context';
import type { Database } from './database/database';
import { openDatabase, type Storage } from './database/open';
import { codeOf, explained } from './errors';
import { requireSignIn } from './http/authentication';
import { sendFailure } from './http/failures';
import { addSafeHeaders, compressLargeAnswers } from './http/headers';
import { serveHealth } from './http/health';
import { speakJson } from './http/json';
import { serveOpenApi } from './http/openapi';
import { type PageFolders, servePages } from './http/pages';
import { importRoutes } from './imports/routes';
import { labelRoutes } from './labels/routes';
import { type Mailer, terminalMailer } from './mail';
import { Realtime } from './realtime/realtime';
import { reportRoutes } from './reports/routes';
import { Sessions } from './sessions/sessions';
import { PAGE_RECORDS } from './snapshot/page';
import { snapshotRoutes } from './snapshot/routes';
import { standInRoutes } from './standIn/routes';
import { Commits } from './writing/commits';
import { OperationQueue } from './writing/queue';
import { operationRoutes } from './writing/routes';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

const processUptimeMs = (): number => performance.now();

const SIGNED_IN_ROUTES = [
  profileRoutes,
  companyRoutes,
  invitationRoutes,
  memberRoutes,
  operationRoutes,
  snapshotRoutes,
  activityRoutes,
  reportRoutes,
  importRoutes,
  labelRoutes,
];

export interface ServerOptions extends Storage, PageFolders {
  /** Signs any email in at once, with fixed tokens. */
  standIn?: boolean;
  sample?: boolean;
  /** Once a company exists, only its members and invited people can sign in. */
  inviteOnly?: boolean;
  mailer?: Mailer;
  /** Epoch milliseconds. */
  now?: () => number;
  /** A monotonic clock, which shows the jumps of `now`. */
  uptimeMs?: () => number;
  /** The most records on one page of a pull. */
  pageRecords?: number;
  trustProxy?: FastifyServerOptions['trustProxy'];
  logger?: FastifyServerOptions['logger'];
}

export interface RunningServer {
  app: App;
  url: string;
  close(): Promise<void>;
}

function createContext(app: App, database: Database, options: ServerOptions): Context {
  const {
    mailer = terminalMailer,
    standIn = false,
    inviteOnly = false,
    pageRecords = PAGE_RECORDS,
  } = options;
  const { db } = database;
  const clock = new WatchedClock(options.now ?? Date.now, options.uptimeMs ?? processUptimeMs);
  const { now } = clock;
  const sessions = new Sessions(db, now, standIn);
  const realtime = new Realtime(app, db, sessions);
  const commits = new Commits(database, now, notice => realtime.announce(notice));
  return {
    database,
    db,
    storage: { databaseFile: options.databaseFile, databaseUrl: options.databaseUrl },
    now,
    clock,
    pageRecords,
    inviteOnly,
    mailer,
    sessions,
    realtime,
    commits,
    operations: new OperationQueue(commits),
  };
}

async function addCalls(
  api: App,
  context: Context,
  { standIn, sample }: ServerOptions,
): Promise<void> {
  await compressLargeAnswers(api);
  serveHealth(api, context.db);
  if (standIn) api.register(standInRoutes, { context, sample });
  else api.register(emailCodeRoutes, context);
  api.register(sessionRoutes, context);
  api.register(async (signedIn: App) => {
    requireSignIn(signedIn, context.sessions);
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, context);
  });
}

/** The whole server, ready for `inject` but not listening. `close` releases the database. */
export async function buildServer(options: ServerOptions = {}): Promise<App> {
  const database = await openDatabase(options, { isServing: true });
  const app = Fastify({
    logger: options.logger,
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    pluginTimeout: 0,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  }).withTypeProvider<ZodTypeProvider>();
  app.addHook('onClose', () => database.db.destroy());
  try {
    const context = createContext(app, database, options);
    if (options.databaseUrl)
      await context.realtime.connectPeers(options.databaseUrl, () => database.dropConnections?.());
    speakJson(app);
    app.setErrorHandler(sendFailure);
    addSafeHeaders(app);
    await serveOpenApi(app);
    await servePages(app, options);
    await app.register((api: App) => addCalls(api, context, options));
    await app.ready();
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}

/** Port 0, the default, takes any free one. */
export async function startServer({
  port = 0,
  host = '127.0.0.1',
  ...options
}: ServerOptions & { port?: number; host?: string } = {}): Promise<RunningServer> {
  const app = await buildServer(options);
  try {
    await app.listen({ port, host });
  } catch (error) {
    await app.close();
    throw codeOf(error) === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Stop what is using it, or choose another with --port.`)
      : explained(`Cannot listen on ${host}, port ${port}`, error);
  }
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  return { app, url, close: () => app.close() };
}
