import { DomainError } from '../domain-error';

export function createUnauthenticatedError(): DomainError {
  return new DomainError('unauthenticated', 'Sign in to continue.');
}
