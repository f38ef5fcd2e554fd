import { isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

/** The code of a network error, a timeout, or a server error that has no code of its own. */
export const CONNECTION_ERROR_CODE = 'needs_connection';
/** The code of a request that the caller aborted. */
export const CANCELLED_ERROR_CODE = 'cancelled';
const GENERIC_SERVER_ERROR_CODE = 'server_error';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.unknown()).optional(),
});

interface ApiErrorOptions extends ErrorOptions {
  status?: number;
  fields?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** A failed request. Screens translate `code`; `message` is for developers. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** The HTTP status, when a response arrived. */
  readonly status?: number;
  readonly fields?: Record<string, unknown>;
  readonly retryAfterSeconds?: number;

  constructor(code: string, message: string, options: ApiErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status;
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function convertToApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  if (isCancel(cause)) return new ApiError(CANCELLED_ERROR_CODE, 'Request aborted.', { cause });

  const response = isAxiosError(cause) ? cause.response : undefined;
  const { data: body } = errorBodySchema.safeParse(response?.data);
  // A response without the server's error body comes from a proxy or a captive portal.
  if (!response || !body || body.code === GENERIC_SERVER_ERROR_CODE) {
    return new ApiError(CONNECTION_ERROR_CODE, String(cause), { cause, status: response?.status });
  }
  return new ApiError(body.code, body.message, {
    cause,
    status: response.status,
    fields: body.fields,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.code === CONNECTION_ERROR_CODE;
}
