import { newAnswerSchema, type Answer } from '@wayword/contract/answer';

import { catchErrorCodes, parseInput } from '../api/api-error';
import { discardOp } from '../outbox/discard-op';
import { enqueueWrite } from '../outbox/op-storage';
import { queriesInvalidated } from '../queries/staleness-slice';
import type { Services } from '../runtime/services';
import { requireAccount, toUserSummary } from '../session/session-slice';
import { confirmChange } from '../store/confirm-change';
import { refreshTrip } from '../trips/refresh-trips';
import { listTripIdsWithSource } from '../trips/trip-selectors';

export type AnswerInput = {
  body?: string;
  tips?: { placeName: string; note?: string; url?: string | null }[];
};

export function createAnswer(services: Services, askId: string, fields: AnswerInput): string {
  const { createId } = services.adapters;
  const author = toUserSummary(requireAccount(services.store.getState()));
  const input = parseInput(newAnswerSchema, {
    id: createId(),
    body: fields.body,
    tips: fields.tips?.map((tip) => ({ ...tip, id: createId() })),
  });
  const preview: Answer = {
    id: input.id,
    askId,
    authorId: author.id,
    author,
    guestName: null,
    body: input.body,
    source: 'app',
    tips: input.tips.map((tip) => ({ ...tip, answerId: input.id, url: tip.url ?? null })),
    createdAt: services.serverClock.createTimestamp(),
  };
  enqueueWrite(services, { kind: 'createAnswer', payload: { askId, input, preview } });
  return input.id;
}

/** Needs a connection, unless the answer has not been sent yet. */
export async function removeAnswer(
  services: Services,
  askId: string,
  answerId: string,
): Promise<void> {
  const { callApi, store } = services;
  const { outbox } = store.getState();
  const op = outbox.find(
    ({ kind, payload }) => kind === 'createAnswer' && payload.input.id === answerId,
  );
  if (!op || op.mayBeApplied) {
    await catchErrorCodes(callApi('removeAnswer', { path: { id: askId, answerId } }), [
      'not_found',
    ]);
    confirmChange(services, { kind: 'answer', id: answerId, answer: null });
    store.dispatch(queriesInvalidated(['posts', 'notifications']));
    const tripIds = listTripIdsWithSource(store.getState(), askId);
    // A trip whose refresh fails is fetched again when it is next opened.
    void Promise.allSettled(tripIds.map((tripId) => refreshTrip(services, tripId)));
  }
  if (op) discardOp(services, op.id);
}
