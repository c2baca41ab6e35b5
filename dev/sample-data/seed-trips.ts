import { newTripSchema } from '@wayword/contract/trip';
import { newItemSchema, type NewItem } from '@wayword/contract/trip-item';

import { listAnswers } from '../../services/api/src/domain/answer/list-answers';
import type { Context } from '../../services/api/src/domain/context';
import { addItems } from '../../services/api/src/domain/trip-item/add-items';
import { joinTrip } from '../../services/api/src/domain/trip-member/join-trip';
import { createTrip } from '../../services/api/src/domain/trip/create-trip';
import type { SampleItemSource, SampleTrip } from './sample-types';
import { deriveSampleId, resolveDateRange } from './sample-values';
import type { UserIds } from './seed-travellers';

async function resolveSource(
  context: Context,
  userIds: UserIds,
  trip: SampleTrip,
  source: SampleItemSource,
): Promise<Pick<NewItem, 'sourceType' | 'sourceId'>> {
  if ('post' in source)
    return { sourceType: 'post', sourceId: deriveSampleId('post', source.post) };
  if ('title' in source) return { sourceType: source.url ? 'web' : 'note' };

  const askId = deriveSampleId('ask', trip.owner, trip.destination);
  const answers = await listAnswers(context, userIds[trip.owner], askId, undefined);
  const tips = answers.items.flatMap((answer) => answer.tips);
  const tip = tips.find(({ placeName }) => placeName === source.answerTip);
  return { sourceType: 'answerTip', sourceId: tip?.id };
}

export async function seedTrip(
  context: Context,
  userIds: UserIds,
  trip: SampleTrip,
): Promise<void> {
  const id = deriveSampleId('trip', trip.owner, trip.title);
  const [startDate, endDate] = resolveDateRange(trip.dates);
  const fields = newTripSchema.parse({ ...trip, id, startDate, endDate, bucketList: !trip.dates });
  const { inviteToken } = await createTrip(context, userIds[trip.owner], fields);
  for (const editor of trip.editors) await joinTrip(context, userIds[editor], inviteToken);

  for (const [index, item] of trip.items.entries()) {
    const [lat, lng] = item.pin ?? [];
    const newItem = newItemSchema.parse({
      ...item,
      ...(await resolveSource(context, userIds, trip, item)),
      id: deriveSampleId('item', id, index),
      lat,
      lng,
      updatedAt: new Date().toISOString(),
    });
    await addItems(context, userIds[item.addedBy ?? trip.owner], id, [newItem]);
  }
}
