import type { Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { OfflineBanner } from '@/components/offline-banner';
import { useFormDraft } from '@/components/use-form-draft';
import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { HeaderButton } from '@/ui/header-button';
import { navigateBack } from '@/ui/navigate-back';
import { Notice } from '@/ui/notice';

import { TipFormFields } from './tip-form-fields';
import { createTipFormValues, tipFormSchema, type TipFields } from './tip-form-values';

/** Edits `tip`, or composes a new one without it. */
export function TipComposerScreen({ tip }: { tip?: Post }): ReactNode {
  const actions = useActions();
  const { form, isRestored, discardDraft, submitDraft } = useFormDraft(
    `tip:${tip?.id ?? 'new'}`,
    tipFormSchema,
    createTipFormValues(tip),
  );
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const visibility = useWatch({ control: form.control, name: 'visibility' });
  const createLabel = visibility === 'public' ? 'Publish tip' : 'Save private tip';

  function saveTip(fields: TipFields): void {
    if (tip) {
      actions.editPost(tip.id, fields);
      navigateBack(`/posts/${tip.id}`);
    } else {
      router.replace(`/posts/${actions.createPost({ ...fields, type: 'tip' })}`);
    }
  }

  return (
    <FormScreen
      title={tip ? 'Edit tip' : 'Share a tip'}
      actions={
        isRestored && <HeaderButton label="Start over" variant="text" onPress={discardDraft} />
      }
      banner={<OfflineBanner />}
      footer={
        <>
          {errors.root?.message ? <Notice tone="error" message={errors.root.message} /> : null}
          <Button
            label={tip ? 'Save changes' : createLabel}
            loading={isSubmitting || isSubmitSuccessful}
            onPress={() => submitDraft(saveTip)}
          />
        </>
      }
    >
      <TipFormFields control={form.control} />
    </FormScreen>
  );
}
