import { answers, MAIL_DEADLINE_MS } from '@mbi/domain';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import * as z from 'zod';

export type FailureKind =
  /** No answer, or one that did not come from this server. */
  | 'unreachable'
  /** The server is failing or busy. */
  | 'server'
  | 'signed_out'
  /** The server's own verdict on the request. */
  | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly code: string = kind,
  ) {
    super(message);
  }
}

export const DEFAULT_TIMEOUT_MS = 8_000;
/** For a call that sends an email: the server waits for its mail server before it answers. */
export const MAILING_TIMEOUT_MS = MAIL_DEADLINE_MS + DEFAULT_TIMEOUT_MS;

export interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface Call<Answer> extends RequestOptions {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  token?: string;
  /** Left out when the answer is 204. */
  answer?: z.ZodType<Answer>;
}

export const realClock = {
  now: (): number => Date.now(),
  /** Returns how to cancel it. */
  after(delayMs: number, task: () => void): () => void {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

/** The server read its clock at some moment between the request and the answer. */
export interface ClockReading {
  sentAtMs: number;
  serverMs: number;
  receivedAtMs: number;
}

export interface HttpSettings {
  serverUrl: string;
  clock: typeof realClock;
  adapter?: AxiosAdapter;
  onServerTime?(reading: ClockReading): void;
}

const UNREACHABLE = 'The server cannot be reached. This needs a connection.';
const FOREIGN =
  'Something other than the inventory server answered. Check the network and address.';
const timedAnswer = z.object({ serverTime: z.iso.datetime() });

export function failureOf({ status, data }: { status: number; data: unknown }): ApiError {
  const error = answers.failure.safeParse(data).data?.error;
  if (status >= 500 || status === 429) {
    const message = error?.message ?? `The server answered ${status}. Try again shortly.`;
    return new ApiError('server', message, error?.code);
  }
  // A captive portal or a proxy can answer with any status, so only our own format is a verdict.
  if (!error) return new ApiError('unreachable', FOREIGN);
  return new ApiError(status === 401 ? 'signed_out' : 'refused', error.message, error.code);
}

async function send(settings: HttpSettings, call: Call<unknown>): Promise<AxiosResponse> {
  const { signal, token } = call;
  const aborter = new AbortController();
  const abort = (): void => aborter.abort();
  const cancelTimer = settings.clock.after(call.timeoutMs ?? DEFAULT_TIMEOUT_MS, abort);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await axios.request({
      method: call.method,
      url: settings.serverUrl + call.path,
      params: call.query,
      data: call.body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      adapter: settings.adapter,
      signal: aborter.signal,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch {
    throw new ApiError('unreachable', UNREACHABLE);
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', abort);
  }
}

export async function request<Answer = void>(
  settings: HttpSettings,
  call: Call<Answer>,
): Promise<Answer> {
  const sentAtMs = settings.clock.now();
  const response = await send(settings, call);
  const receivedAtMs = settings.clock.now();
  if (!call.answer && response.status === 204) return undefined as Answer;
  const answer = response.status < 300 ? call.answer?.safeParse(response.data) : undefined;
  if (!answer?.success) throw failureOf(response);
  if (response.data.serverTime && timedAnswer.safeParse(response.data).success) {
    const serverMs = Date.parse(response.data.serverTime);
    settings.onServerTime?.({ sentAtMs, serverMs, receivedAtMs });
  }
  return answer.data;
}
