import { parseChatMessage } from '@wayword/contract/chat-message';
import { countLimits, textLimits } from '@wayword/contract/limits';
import { optionalLinkSchema } from '@wayword/contract/link';
import { createTextSchema } from '@wayword/contract/text';
import type { Control } from 'react-hook-form';
import * as z from 'zod';

import type { ItemInput } from '@/lib/trips/item-actions';

const messageSchema = createTextSchema({
  label: 'The message',
  min: 1,
  max: textLimits.chatMessage,
  multiline: true,
}).superRefine((message, context) => {
  const tipCount = parseChatMessage(message).tips.length;
  if (tipCount === 0) context.addIssue('This message has no words or links.');
  if (tipCount > countLimits.chatMessageTips) {
    context.addIssue(`A message can have at most ${countLimits.chatMessageTips} tips.`);
  }
});

const tipSchema = z
  .object({
    title: createTextSchema({ label: 'Place', max: textLimits.title }),
    note: createTextSchema({ label: 'Note', max: textLimits.itemNote, multiline: true }),
    url: optionalLinkSchema,
  })
  .refine((tip) => tip.title !== '' || Boolean(tip.url), {
    path: ['title'],
    error: 'Name the place, or remove this tip.',
  });

export const messageFormSchema = z.object({
  senderName: createTextSchema({ label: 'Their name', min: 1, max: textLimits.personName }),
  message: messageSchema,
  tips: z.array(tipSchema),
});

export type MessageFormValues = z.input<typeof messageFormSchema>;
export type MessageFormOutput = z.output<typeof messageFormSchema>;
export type MessageFormControl = Control<MessageFormValues, unknown, MessageFormOutput>;

/** A tip that is only a link gets no title, so the server fetches the page's. */
export function buildTipItems({ senderName, tips }: MessageFormOutput): ItemInput[] {
  return tips.map(({ title, note, url }) => ({
    sourceType: url ? 'web' : 'note',
    recommendedBy: senderName,
    title: title || undefined,
    note,
    url,
  }));
}
