import pg from 'pg';

import { ServiceUnavailableError } from '../service-unavailable-error';

/** SQLSTATEs: connection failure, insufficient resources, shutdown or timeout, read-only standby. */
const unavailableStatePattern = /^(08|53|57|25006|25P03)/;

function hasState(error: unknown, state: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === state;
}

export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  return hasState(error, '23505') && (constraint === undefined || error.constraint === constraint);
}

export function isForeignKeyViolation(error: unknown): boolean {
  return hasState(error, '23503');
}

export function isDeadlock(error: unknown): boolean {
  return hasState(error, '40P01');
}

/** Wraps a driver error in `ServiceUnavailableError` unless the statement itself caused it. */
export function translateDriverError(error: unknown): unknown {
  const isStatementError =
    error instanceof pg.DatabaseError
      ? !unavailableStatePattern.test(error.code ?? '')
      : error instanceof TypeError;
  return isStatementError ? error : new ServiceUnavailableError('database', error);
}
