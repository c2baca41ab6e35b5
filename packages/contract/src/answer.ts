import * as z from 'zod';

import { idSchema, instantSchema } from './fields';
import { countLimits, textLimits } from './limits';
import { optionalLinkSchema } from './link';
import { createTextSchema } from './text';
import { userSummarySchema } from './user';

export const FORMER_TRAVELLER_NAME = 'Former traveller';

const answerTipSchema = z
  .object({
    id: z.string(),
    answerId: z.string(),
    placeName: z.string(),
    note: z.string(),
    url: z.string().nullable(),
  })
  .meta({ id: 'AnswerTip' });
export type AnswerTip = z.infer<typeof answerTipSchema>;

/** `author` and `guestName` are both null when the author deleted their account. */
export const answerSchema = z
  .object({
    id: z.string(),
    askId: z.string(),
    authorId: z.string().nullable(),
    author: userSummarySchema.nullable(),
    guestName: z.string().nullable(),
    body: z.string(),
    source: z.enum(['app', 'link']),
    tips: z.array(answerTipSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'Answer' });
export type Answer = z.infer<typeof answerSchema>;

export function getResponderName(answer: Pick<Answer, 'author' | 'guestName'>): string {
  return answer.author?.displayName ?? answer.guestName ?? FORMER_TRAVELLER_NAME;
}

const guestNameSchema = createTextSchema({
  label: 'Your name',
  min: 1,
  max: textLimits.personName,
});

export const newAnswerTipSchema = z.object({
  id: idSchema,
  placeName: createTextSchema({ label: 'Place', min: 1, max: textLimits.placeName }),
  note: createTextSchema({ label: 'Note', max: textLimits.answerTipNote, multiline: true }).default(
    '',
  ),
  url: optionalLinkSchema,
});

const TOO_MANY_TIPS_MESSAGE = `An answer can have at most ${countLimits.answerTips} tips.`;

export const newAnswerSchema = z
  .object({
    id: idSchema,
    body: createTextSchema({
      label: 'Your answer',
      max: textLimits.answerBody,
      multiline: true,
    }).default(''),
    tips: z
      .array(newAnswerTipSchema)
      .max(countLimits.answerTips, TOO_MANY_TIPS_MESSAGE)
      .default([]),
  })
  .refine((answer) => answer.body !== '' || answer.tips.length > 0, {
    path: ['body'],
    error: 'Write an answer or add a tip.',
  });
export type NewAnswer = z.infer<typeof newAnswerSchema>;

/** An answer from the web page, by someone with no account. */
export const guestAnswerSchema = z.object({
  name: guestNameSchema,
  tips: z
    .array(newAnswerTipSchema.omit({ id: true }))
    .min(1, 'Add at least one tip.')
    .max(countLimits.answerTips, TOO_MANY_TIPS_MESSAGE),
});
export type GuestAnswer = z.infer<typeof guestAnswerSchema>;
