import { existsSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../errors';
import type { App } from './app';

const DASHBOARD_PATH = /^\/dashboard($|[/?])/;

export interface PageFolders {
  /** The built app, served at `/`, and the built dashboard, at `/dashboard`. Either may be missing. */
  appFolder?: string;
  dashboardFolder?: string;
}

export function wantsPage({ method, headers }: FastifyRequest): boolean {
  return ['GET', 'HEAD'].includes(method) && Boolean(headers.accept?.includes('text/html'));
}

function builtRoot(folder?: string): string | undefined {
  return folder && existsSync(join(folder, 'index.html')) ? resolve(folder) : undefined;
}

export async function servePages(app: App, folders: PageFolders): Promise<void> {
  const roots = {
    '/': builtRoot(folders.appFolder),
    '/dashboard/': builtRoot(folders.dashboardFolder),
  };
  const built = Object.values(roots).filter(root => root !== undefined);
  // The name of a file under assets/ holds a hash of its content.
  const isHashed = (path: string): boolean =>
    built.some(root => relative(root, path).startsWith(`assets${sep}`));

  for (const [prefix, root] of Object.entries(roots)) {
    if (!root) continue;
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: !app.hasReplyDecorator('sendFile'),
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          isHashed(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const { method, url } = request;
    const root = roots[DASHBOARD_PATH.test(url) ? '/dashboard/' : '/'];
    const isPage = wantsPage(request) || (method === 'GET' && url === '/dashboard');
    if (root && isPage && !url.includes('/assets/')) return reply.sendFile('index.html', root);
    const path = url.split('?')[0];
    throw new ApiError(
      404,
      'not_found',
      `There is no ${method} ${path}. /openapi.json lists the calls.`,
    );
  });
}
