import { ApiError } from '../../errors';

export const unreadable = (message: string): ApiError =>
  new ApiError(400, 'unreadable_file', message);

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);

export const badOption = (message: string): ApiError =>
  new ApiError(400, 'invalid_request', message);

/** A library's failure on a file, as a refusal. A refusal stays as it is. */
export function asUnreadable(explanation: string, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return unreadable(`${explanation} (${(error as Error).message.slice(0, 120)}).`);
}
