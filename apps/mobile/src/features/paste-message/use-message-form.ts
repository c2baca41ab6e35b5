import { zodResolver } from '@hookform/resolvers/zod';
import { parseChatMessage } from '@wayword/contract/chat-message';
import { useRef, useState } from 'react';
import { useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';

import { messageFormSchema, type MessageFormOutput, type MessageFormValues } from './message-form';

type MessageForm = {
  form: UseFormReturn<MessageFormValues, unknown, MessageFormOutput>;
  step: 'message' | 'tips';
  /** One stable key for each tip. */
  tipKeys: string[];
  showTips: () => Promise<void>;
  showMessage: () => void;
  removeTip: (index: number) => void;
};

/** The two steps of the form. Edits to the tips are kept for as long as the message is unchanged. */
export function useMessageForm(initialMessage: string): MessageForm {
  const form = useForm<MessageFormValues, unknown, MessageFormOutput>({
    resolver: zodResolver(messageFormSchema),
    mode: 'onChange',
    defaultValues: { senderName: '', message: initialMessage, tips: [] },
  });
  const { fields, replace, remove } = useFieldArray({ control: form.control, name: 'tips' });
  const [isReviewing, setIsReviewing] = useState(false);
  const parsedMessageRef = useRef<string>(undefined);

  async function showTips(): Promise<void> {
    const { message, senderName } = form.getValues();
    const parsed = parseChatMessage(message);
    if (senderName === '' && parsed.senderName) form.setValue('senderName', parsed.senderName);
    if (!(await form.trigger(['message', 'senderName'], { shouldFocus: true }))) return;
    if (message !== parsedMessageRef.current || fields.length === 0) replace(parsed.tips);
    parsedMessageRef.current = message;
    setIsReviewing(true);
  }

  return {
    form,
    step: isReviewing && fields.length > 0 ? 'tips' : 'message',
    tipKeys: fields.map((field) => field.id),
    showTips,
    showMessage: () => setIsReviewing(false),
    removeTip: remove,
  };
}
