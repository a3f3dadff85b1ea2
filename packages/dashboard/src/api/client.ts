import { answers, outcomeSchema, type Session } from '@mbi/domain';

import { readSession, storeSession } from './session';

const REFRESH_TIMEOUT_MS = 15_000;
const CALL_TIMEOUT_MS = 60_000;

/** `status` is 0 when no answer came. The message is for the user. */
class ApiError extends Error {
  constructor(
    message: string,
    readonly status: number,
  ) {
    super(message);
  }
}

async function send(path: string, init: RequestInit, token?: string): Promise<Response> {
  const headers = new Headers(init.headers);
  if (token) headers.set('Authorization', `Bearer ${token}`);
  try {
    return await fetch(path, { ...init, headers });
  } catch {
    throw new ApiError('The server did not answer. Check the connection and try again.', 0);
  }
}

async function failureOf(response: Response): Promise<ApiError> {
  const body: unknown = await response.json().catch(() => null);
  const outcome = outcomeSchema.safeParse(body).data;
  const message =
    answers.failure.safeParse(body).data?.error.message ??
    (outcome?.status === 'rejected' ? outcome.reason : `The server answered ${response.status}.`);
  return new ApiError(message, response.status);
}

function jsonRequest(method: string, body: unknown, timeoutMs: number): RequestInit {
  const init = { method, signal: AbortSignal.timeout(timeoutMs) };
  if (body === undefined) return init;
  return { ...init, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

async function renew({ refreshToken }: Session): Promise<void> {
  const isCurrent = (): boolean => readSession()?.refreshToken === refreshToken;
  if (!isCurrent()) return;
  const init = jsonRequest('POST', { refreshToken }, REFRESH_TIMEOUT_MS);
  const response = await send('/auth/refresh', init);
  if (!response.ok && response.status !== 401) throw await failureOf(response);
  const renewed = response.ok ? ((await response.json()) as Session) : null;
  if (isCurrent()) storeSession(renewed);
}

let renewal: Promise<void> | undefined;

/** A refresh token works once, so calls and tabs take turns, and the later ones find it done. */
function renewOnce(expired: Session): Promise<void> {
  const run = (): Promise<void> => renew(expired);
  // Plain HTTP has no locks. There the server's grace for a repeated token covers two tabs.
  renewal ??= Promise.resolve(
    isSecureContext ? navigator.locks.request('dashboard.refresh', run) : run(),
  ).finally(() => (renewal = undefined));
  return renewal;
}

/** `fetch` as the signed-in user. It throws an ApiError unless the answer is a success. */
export async function request(path: string, init: RequestInit = {}): Promise<Response> {
  const session = path.startsWith('/auth/') ? null : readSession();
  let response = await send(path, init, session?.token);
  if (response.status === 401 && session) {
    await renewOnce(session);
    const renewed = readSession();
    if (renewed?.user.id === session.user.id) response = await send(path, init, renewed.token);
  }
  if (!response.ok) throw await failureOf(response);
  return response;
}

export async function call<Answer>(method: string, path: string, body?: unknown): Promise<Answer> {
  const response = await request(path, jsonRequest(method, body, CALL_TIMEOUT_MS));
  return (response.status === 204 ? undefined : await response.json()) as Answer;
}
