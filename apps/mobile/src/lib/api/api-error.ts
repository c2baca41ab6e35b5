import {
  collectFieldErrors,
  errorStatusByCode,
  type ErrorBody,
  type ErrorCode,
  type FieldErrors,
} from '@wayword/contract/error';
import type * as z from 'zod';

const localMessages = {
  offline: 'Can’t reach Wayword. Check your connection and try again.',
  timeout: 'That took too long. Try again.',
  invalid_reply: 'Wayword didn’t answer as expected. Check your connection and try again.',
  storage_failed: 'This device couldn’t save that. Free up some space and try again.',
} as const;

/** `message` is written for users. `status` is undefined when our server gave no valid reply. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FieldErrors | undefined;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(body: ErrorBody, details: { status?: number; retryAfterMs?: number } = {}) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields;
    this.status = details.status;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function createLocalError(code: keyof typeof localMessages): ApiError {
  return new ApiError({ code, message: localMessages[code] });
}

/** The error that the server would return, raised without a request. */
export function createRefusal(code: ErrorCode, message: string, fields?: FieldErrors): ApiError {
  return new ApiError({ code, message, fields }, { status: errorStatusByCode[code] });
}

export function createSignedOutError(): ApiError {
  return createRefusal('unauthenticated', 'Sign in to continue.');
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const apiError = new ApiError({
    code: 'unexpected',
    message: 'Something went wrong. Try again.',
  });
  apiError.cause = error;
  return apiError;
}

export function describeError(error: unknown): string {
  return toApiError(error).message;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** 401, 408 and 429: the same request may succeed later. */
export function isDeferral({ status }: ApiError): boolean {
  return status === 401 || status === 408 || status === 429;
}

/** Any other 4xx from our server: sending the same request again would fail again. */
export function isRefusal(error: ApiError): boolean {
  const { status = 0 } = error;
  return status >= 400 && status < 500 && !isDeferral(error);
}

/** Validates `input` as the server would, so that an invalid write is never queued. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = collectFieldErrors(result.error);
  throw createRefusal('invalid_request', Object.values(fields)[0] ?? 'Check the form.', fields);
}

/** Resolves to null when `request` is refused with one of `codes`. */
export async function catchErrorCodes<Result>(
  request: Promise<Result>,
  codes: ErrorCode[],
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (codes.some((code) => hasErrorCode(error, code))) return null;
    throw error;
  }
}
