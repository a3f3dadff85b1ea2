import type { Caller, Sessions } from '../sessions/sessions';
import type { App } from './app';
import { documentAsSignedIn } from './openapi';
import { wantsPage } from './pages';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Every route of `scope` needs a bearer token, and gets its user as `request.caller`. */
export function requireSignIn(scope: App, sessions: Sessions): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', documentAsSignedIn);
  scope.addHook('onRequest', async (request, reply) => {
    const { authorization } = request.headers;
    // One of the app's screens may have the same path as a call.
    if (!authorization && wantsPage(request)) {
      reply.callNotFound();
      return reply;
    }
    reply.header('cache-control', 'no-store');
    request.caller = await sessions.authenticate(authorization?.match(/^Bearer +(\S+)$/i)?.[1]);
  });
}
