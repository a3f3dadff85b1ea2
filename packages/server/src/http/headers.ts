import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import helmet from 'helmet';

import type { App } from './app';

const COMPRESS_FROM_BYTES = 8192;

/** Nothing here presumes https, since a shop may run the server on its own network without it. */
export function addSafeHeaders(app: App): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'ws:', 'wss:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  // Fastify's plugin for helmet would build the policy anew for each request.
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

export async function compressLargeAnswers(app: App): Promise<void> {
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
    // Answers are mostly random ids, in which short matches cost more than they save.
    zlibOptions: { level: 4, strategy: constants.Z_FILTERED, chunkSize: 64 * 1024 },
  });
}
