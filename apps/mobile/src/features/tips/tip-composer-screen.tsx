import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { StartOverButton } from '@/components/form/start-over-button';
import { useFormDraft } from '@/components/form/use-form-draft';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { hasFields } from '@/lib/changed-fields';
import { useActions } from '@/lib/runtime/use-actions';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { navigateBack } from '@/ui/navigate-back';
import { SubmitButton } from '@/ui/submit-button';

import { TipFormFields } from './tip-form-fields';
import {
  createTipFormValues,
  diffTipFields,
  tipFormSchema,
  type TipFields,
} from './tip-form-values';

/** Edits `tip`, or composes a new one without it. */
export function TipComposerScreen({ tip }: { tip?: Post }): ReactNode {
  const actions = useActions();
  const { form, baseValues, isRestored, discardDraft, submitDraft } = useFormDraft(
    `tip:${tip?.id ?? 'new'}`,
    tipFormSchema,
    createTipFormValues(tip),
  );
  const visibility = useWatch({ control: form.control, name: 'visibility' });
  const createLabel = visibility === 'public' ? 'Publish tip' : 'Save private tip';

  function saveTip(fields: TipFields): void {
    if (tip) {
      const changes = diffTipFields(baseValues, fields);
      if (hasFields(changes)) actions.editPost(tip.id, changes);
      navigateBack(`/posts/${tip.id}`);
    } else {
      router.replace(`/posts/${actions.createPost({ ...fields, type: 'tip' })}`);
    }
  }

  return (
    <FormScreen
      title={tip ? 'Edit tip' : 'Share a tip'}
      actions={isRestored && <StartOverButton onDiscard={discardDraft} />}
      banner={<OfflineBanner />}
      footer={
        <>
          <FormError control={form.control} />
          <SubmitButton
            control={form.control}
            label={tip ? 'Save changes' : createLabel}

            onPress={() => submitDraft(saveTip)}
          />
        </>
      }
    >
      <TipFormFields control={form.control} />
    </FormScreen>
  );
}
