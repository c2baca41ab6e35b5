import type { Unsubscribe } from '../adapters';
import { startOfflineCopies } from '../offline-copies/offline-copies';
import { loadOps } from '../outbox/op-storage';
import { startOutboxSender } from '../outbox/outbox-sender';
import { isPostSave, type PendingOp } from '../outbox/pending-op';
import { removeLocalPhotos, removeUnusedPhotos } from '../photos/local-photos';
import { listPostPhotos } from '../posts/post-photos';
import { startEventSocket } from '../realtime/event-socket';
import { createRefetchRules } from '../realtime/refetch-rules';
import { getAccountPrefix } from '../storage/record-storage';
import { startCheckpoints } from './checkpoints';
import type { Services } from './services';
import { createTaskScheduler } from './task-scheduler';

/** Runs everything that keeps one signed-in account synchronized with the server. */
export function startAccountSync(services: Services, accountId: string): Unsubscribe {
  const { keyValueStorage, pushGateway } = services.adapters;
  const scheduler = createTaskScheduler(services);
  const refetchRules = createRefetchRules(services, scheduler);

  function handleOpEnd(op: PendingOp): void {
    refetchRules.handleOpEnd(op);
    if (isPostSave(op) && !op.failure) {
      const photoIds = listPostPhotos(op.payload.preview).map((photo) => photo.id);
      scheduler.run(`photos/${op.id}`, () => removeLocalPhotos(services, photoIds));
    }
  }

  loadOps(services);
  scheduler.run('photos', () => removeUnusedPhotos(services));
  // Notifications are also stored on the server, so the app works without push.
  pushGateway?.register().catch(() => undefined);

  const subscriptions = [
    startOutboxSender(services, handleOpEnd),
    startEventSocket(services, accountId, {
      onEvent: refetchRules.handleEvent,
      onConnectFailure: refetchRules.handleMissedEvents,
    }),
    startOfflineCopies(services, scheduler),
    startCheckpoints(services, scheduler),
    keyValueStorage.onExternalChange?.((key) => {
      if (key.startsWith(getAccountPrefix(accountId, 'ops'))) loadOps(services);
    }),
  ];

  return () => {
    scheduler.stop();
    for (const unsubscribe of subscriptions) unsubscribe?.();
    pushGateway?.unregister().catch(() => undefined);
  };
}
