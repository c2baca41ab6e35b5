import { zodResolver } from '@hookform/resolvers/zod';
import { textLimits } from '@wayword/contract/limits';
import type { Post } from '@wayword/contract/post';
import Send from 'lucide-react-native/icons/send';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { OfflineBanner } from '@/components/offline-banner';
import { AskEnvelope } from '@/features/asks/ask-envelope';
import { AskLoader } from '@/features/asks/ask-loader';
import { describeError } from '@/lib/api/api-error';
import { useDraft } from '@/lib/preferences/use-draft';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { FormTextField } from '@/ui/form-text-field';
import { playLightHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { answerFormSchema, emptyTipValues, type AnswerFormValues } from './answer-form-values';
import { TipFields } from './tip-fields';

const TITLE = 'Your answer';

export function AnswerComposerScreen(): ReactNode {
  return <AskLoader title={TITLE}>{(ask) => <AnswerForm ask={ask} />}</AskLoader>;
}

function AnswerForm({ ask }: { ask: Post }): ReactNode {
  const actions = useActions();
  const askPath = `/posts/${ask.id}`;
  const { initialDraft, saveDraft, clearDraft } = useDraft<AnswerFormValues>(`answer:${ask.id}`);
  const { control, handleSubmit, subscribe, setError, formState } = useForm({
    resolver: zodResolver(answerFormSchema),
    defaultValues: initialDraft ?? { body: '', tips: [emptyTipValues] },
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );

  const sendAnswer = handleSubmit((answer) => {
    try {
      actions.createAnswer(ask.id, answer);
      clearDraft();
      playLightHaptic();
      navigateBack(askPath);
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  const submitError = formState.errors.root?.message;
  return (
    <FormScreen
      title={TITLE}
      fallbackHref={askPath}
      banner={<OfflineBanner />}
      footer={
        <>
          {submitError ? <Notice tone="error" message={submitError} /> : null}
          {ask.closed && <Notice message="This ask is closed, so it takes no new answers." />}
          <Button
            label="Send answer"
            icon={Send}
            disabled={ask.closed}
            loading={formState.isSubmitting || formState.isSubmitSuccessful}
            onPress={() => sendAnswer()}
          />
        </>
      }
    >
      <AskEnvelope ask={ask} />
      <TipFields control={control} />
      <FormTextField
        control={control}
        name="body"
        label="Message (optional)"
        placeholder="Anything else they should know?"
        multiline
        limit={textLimits.answerBody}
      />
      {ask.visibility === 'public' && (
        <Text variant="caption" align="center">
          This ask is public, so other travellers will see your name and tips.
        </Text>
      )}
    </FormScreen>
  );
}
