import type { Services } from '../runtime/services';
import { changeConfirmed } from './replica-slice';
import type { Confirmation, ServerChange } from './server-change';

/** The sequence follows the device's clock, so that browser tabs agree on its order. */
export function createConfirmation(
  { adapters, store }: Services,
  change: ServerChange,
): Confirmation {
  const sequence = Math.max(adapters.clock.getTime(), store.getState().replica.sequence + 1);
  return { sequence, change };
}

/** Stores what a reply says about the server's state when no op leaves the outbox with it. */
export function confirmChange(services: Services, change: ServerChange): void {
  services.store.dispatch(changeConfirmed(createConfirmation(services, change)));
}
