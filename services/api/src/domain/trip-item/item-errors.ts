import { DomainError } from '../domain-error';

export function createItemNotFoundError(): DomainError {
  return new DomainError('not_found', 'This tip isn’t in one of your trips.');
}

export function createItemRemovedError(): DomainError {
  return new DomainError('item_removed', 'This tip was removed from the trip.');
}
