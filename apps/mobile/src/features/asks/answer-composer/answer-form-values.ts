import { newAnswerSchema, newAnswerTipSchema } from '@wayword/contract/answer';
import * as z from 'zod';

const tipValuesSchema = z.object({ placeName: z.string(), note: z.string(), url: z.string() });
type TipValues = z.infer<typeof tipValuesSchema>;

export const emptyTipValues: TipValues = { placeName: '', note: '', url: '' };

const tipSchema = newAnswerTipSchema.omit({ id: true }).nullable();

function replaceBlankTip(tip: TipValues): z.input<typeof tipSchema> {
  return Object.values(tip).every((text) => text.trim() === '') ? null : tip;
}

/** Blank tips are dropped after validation, so that each error keeps the index of its fields. */
export const answerFormSchema = z
  .object({
    body: newAnswerSchema.shape.body.unwrap(),
    tips: z.array(tipValuesSchema.transform(replaceBlankTip).pipe(tipSchema)),
  })
  .refine(({ body, tips }) => body !== '' || tips.some((tip) => tip !== null), {
    path: ['tips', 0, 'placeName'],
    error: 'Name a place, or write a message below.',
  })
  .transform(({ body, tips }) => ({ body, tips: tips.filter((tip) => tip !== null) }));

export type AnswerFormValues = z.input<typeof answerFormSchema>;
export type AnswerFormOutput = z.output<typeof answerFormSchema>;
