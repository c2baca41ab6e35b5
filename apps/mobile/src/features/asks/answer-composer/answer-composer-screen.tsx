import { textLimits } from '@wayword/contract/limits';
import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { useFormDraft } from '@/components/form/use-form-draft';
import { PostLoader } from '@/components/post/post-loader';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { useActions } from '@/lib/runtime/use-actions';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { FormTextField } from '@/ui/form-text-field';
import { playLightHaptic } from '@/ui/haptics';
import { Notice } from '@/ui/notice';
import { SubmitButton } from '@/ui/submit-button';
import { Text } from '@/ui/text';

import { AskEnvelope } from '../ask-envelope';
import { answerFormSchema, emptyTipValues } from './answer-form-values';
import { AnswerTipFields } from './answer-tip-fields';

export function AnswerComposerScreen(): ReactNode {
  return <PostLoader type="ask">{(ask) => <AnswerForm ask={ask} />}</PostLoader>;
}

function AnswerForm({ ask }: { ask: Post }): ReactNode {
  const actions = useActions();
  const askPath = `/posts/${ask.id}`;
  const {
    form: { control },
    submitDraft,
  } = useFormDraft(`answer:${ask.id}`, answerFormSchema, { body: '', tips: [emptyTipValues] });

  function sendAnswer(): Promise<void> {
    return submitDraft((answer) => {
      actions.createAnswer(ask.id, answer);
      playLightHaptic();
      router.dismissTo(askPath);
    });
  }

  return (
    <FormScreen
      title="Your answer"
      fallbackHref={askPath}
      banner={<OfflineBanner />}
      footer={
        <>
          <FormError control={control} />
          {ask.closed && <Notice message="This ask is closed, so it takes no new answers." />}
          <SubmitButton
            control={control}
            label="Send answer"
            icon={Send}
            disabled={ask.closed}

            onPress={sendAnswer}
          />
        </>
      }
    >
      <AskEnvelope ask={ask} />
      <AnswerTipFields control={control} />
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
