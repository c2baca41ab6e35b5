import type { ErrorCode, FieldErrors } from '@wayword/contract/error';

/** An expected refusal. `message` and the values of `fields` are shown to the user. */
export class DomainError extends Error {
  override name = 'DomainError';
  readonly code: ErrorCode;
  readonly fields: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

/** Creates a refusal caused by the one field at the dotted `path`. */
export function createFieldError(
  path: string,
  message: string,
  code: ErrorCode = 'invalid_request',
): DomainError {
  return new DomainError(code, message, { [path]: message });
}

/** Refuses a create whose client-made id belongs to something else. */
export function createIdConflictError(): DomainError {
  return createFieldError('id', 'That id is already in use.', 'id_conflict');
}
