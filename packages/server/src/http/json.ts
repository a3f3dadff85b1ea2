import { describeIssues } from '@mbi/domain';
import type { FastifyRequest } from 'fastify';
import type * as z from 'zod';

import { ApiError } from '../errors';
import type { App } from './app';

/** Several times what the largest batch holds. Parsing a million values would stall every request. */
const MAX_VALUES = 100_000;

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

/** Every value but the outermost follows one of three characters, whether nested or side by side. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= MAX_VALUES) return false;
  let isInString = false;
  for (let at = 0, values = 0; at < json.length; at++) {
    const character = json[at]!;
    if (character === '\\') at++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && '[{,'.includes(character) && ++values > MAX_VALUES) return true;
  }
  return false;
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
  if (hasTooManyValues(text)) {
    const message = `A body can hold at most ${MAX_VALUES.toLocaleString('en')} JSON values.`;
    throw new ApiError(413, 'too_large', message);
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
