import { describeIssues } from '@mbi/domain';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import type { App } from '../context';
import { ApiError } from '../errors';

export function validatorOf(
  schema: z.ZodType,
): (input: unknown) => { value?: unknown; error?: Error } {
  return input => {
    const { data, error } = schema.safeParse(input);
    return error
      ? { error: new ApiError(400, 'invalid_request', describeIssues(error.issues)) }
      : { value: data };
  };
}

// Clients label an empty body with all sorts of types, so that passes whatever its type.
async function parseBody({ headers }: FastifyRequest, text: string): Promise<unknown> {
  if (text === '') return undefined;
  if (!/^application\/json\b/i.test(headers['content-type'] ?? '')) {
    throw new ApiError(
      415,
      'not_json',
      'Send JSON, with the header Content-Type: application/json.',
    );
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError(400, 'invalid_request', `The body is not JSON: ${(error as Error).message}`);
  }
}

/** Requests are checked against their zod schemas. The compiler has already checked the answers. */
export function speakJson(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, parseBody);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => validatorOf(schema));
  app.setSerializerCompiler(() => JSON.stringify);
}
