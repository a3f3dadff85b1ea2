/** A refusal that the caller gets as `{"error": {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code ?? '');
}

/** An error for the person who runs the server: what could not be done, and why. */
export function explained(whatFailed: string, cause: unknown): Error {
  return new Error(`${whatFailed}: ${(cause as Error).message || codeOf(cause)}`, { cause });
}
