import * as z from 'zod';

export const errorStatusByCode = {
  invalid_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  profile_incomplete: 403,
  account_suspended: 403,
  not_found: 404,
  id_conflict: 409,
  handle_taken: 409,
  ask_closed: 409,
  guide_conflict: 409,
  limit_reached: 409,
  item_removed: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  unreadable_file: 422,
  unfurl_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatusByCode;

/** Messages by dotted field path, such as `tips.0.note`. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Keeps the first message of each field. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  return fieldErrors;
}
