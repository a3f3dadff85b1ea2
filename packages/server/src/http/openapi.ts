import swagger from '@fastify/swagger';
import { answers } from '@mbi/domain';
import type { RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { version } from '../../package.json';
import type { App } from './app';

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export function documentAsSignedIn(route: RouteOptions): void {
  route.schema = { ...route.schema, security: [{ bearer: [] }] };
}

export async function serveOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Multi Branch Inventory', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: route => {
      const response = { default: answers.failure, ...(route.schema?.response as object) };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
