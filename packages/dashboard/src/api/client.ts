import { ApiError, failureOf } from '@mbi/client';
import { outcomeSchema } from '@mbi/domain';

import { currentSession } from './session';

const CALL_TIMEOUT_MS = 60_000;

async function send(path: string, init: RequestInit, token: string): Promise<Response> {
  const headers = new Headers(init.headers);
  headers.set('Authorization', `Bearer ${token}`);
  const response = await fetch(path, { ...init, headers }).catch(() => {
    throw new ApiError(
      'unreachable',
      'The server did not answer. Check the connection and try again.',
    );
  });
  if (response.ok) return response;
  const data: unknown = await response.json().catch(() => null);
  const outcome = outcomeSchema.safeParse(data).data;
  if (outcome?.status === 'rejected') throw new ApiError('refused', outcome.reason, outcome.code);
  throw failureOf({ status: response.status, data });
}

/** `fetch` as the signed-in user, for files and streams. It throws unless the answer is a success. */
export async function request(path: string, init: RequestInit = {}): Promise<Response> {
  return currentSession().withToken(token => send(path, init, token));
}

export async function call<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
  const response = await request(path, {
    method,
    signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (response.status === 204 ? undefined : await response.json()) as Answer;
}

export const isRemoval = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'not_a_member';
