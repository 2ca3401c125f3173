import { z } from 'zod';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again in a moment.';

const CONNECTION_MESSAGES = {
  offline: 'You’re offline. Reconnect and try again.',
  unreachable: 'Can’t reach Hashmark. Check your connection and try again.',
};

export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

const errorBodySchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  detail: z.string().optional(),
});

/** The server answered with an error status. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly detail: string | undefined;
  /** The body's other fields, such as `gameIds` on `picks_locked`. */
  readonly extra: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: unknown,
  ) {
    // A proxy in front of the server answers with its own error pages.
    const { code, message, detail, ...extra } = errorBodySchema.safeParse(body).data ?? {
      code: UNEXPECTED_RESPONSE_CODE,
      message: UNEXPECTED_ERROR_MESSAGE,
    };
    super(message);
    this.code = code;
    this.detail = detail;
    this.extra = extra;
  }
}

/** No answer arrived. With reason `unreachable`, the server may still have applied the request. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';

  constructor(readonly reason: keyof typeof CONNECTION_MESSAGES) {
    super(CONNECTION_MESSAGES[reason]);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

/** Returns text for the user, never a technical message. */
export function getErrorMessage(error: unknown): string {
  const isForUser = error instanceof ApiError || error instanceof ConnectionError;
  return isForUser ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
