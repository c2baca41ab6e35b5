import { guestAnswerSchema, newAnswerSchema } from '@wayword/contract/answer';
import type { Post } from '@wayword/contract/post';
import { newPostSchema } from '@wayword/contract/post-input';

import { answerByLink } from '../../services/api/src/domain/answer/answer-by-link';
import { answerInApp } from '../../services/api/src/domain/answer/answer-in-app';
import type { Context } from '../../services/api/src/domain/context';
import { createPost } from '../../services/api/src/domain/post/create-post';
import { updatePost } from '../../services/api/src/domain/post/update-post';
import type { SampleAnswer, SampleAsk, SampleCity } from './sample-types';
import { deriveSampleId, resolveDateRange } from './sample-values';
import type { UserIds } from './seed-travellers';

async function seedAnswer(
  context: Context,
  userIds: UserIds,
  ask: Post,
  answer: SampleAnswer,
): Promise<void> {
  const tips = answer.tips.map(([placeName, note]) => ({ placeName, note }));
  if ('guestName' in answer) {
    const token = ask.answerUrl?.split('/').at(-1) ?? '';
    await answerByLink(context, token, guestAnswerSchema.parse({ name: answer.guestName, tips }));
    return;
  }
  const id = deriveSampleId('answer', ask.id, answer.author);
  const content = newAnswerSchema.parse({
    id,
    body: answer.body,
    tips: tips.map((tip) => ({ ...tip, id: deriveSampleId('answerTip', id, tip.placeName) })),
  });
  await answerInApp(context, userIds[answer.author], ask.id, content);
}

/** Returns the ask's id. */
export async function seedAsk(
  context: Context,
  userIds: UserIds,
  { city, country }: SampleCity,
  { author, dates, answers, isClosed, ...fields }: SampleAsk,
): Promise<string> {
  const [travelFrom, travelTo] = resolveDateRange(dates);
  const content = newPostSchema.parse({
    id: deriveSampleId('ask', author, city),
    type: 'ask',
    visibility: 'public',
    ...fields,
    city,
    country,
    travelFrom,
    travelTo,
  });
  const ask = await createPost(context, userIds[author], content);
  for (const answer of answers) await seedAnswer(context, userIds, ask, answer);
  if (isClosed) await updatePost(context, userIds[author], ask.id, { closed: true });
  return ask.id;
}
