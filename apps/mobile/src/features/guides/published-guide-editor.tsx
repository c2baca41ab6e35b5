import type { PostDetail } from '@wayword/contract/post';
import { useEffect, type ReactNode } from 'react';

import { StartOverButton } from '@/components/form/start-over-button';
import { subscribeToEdits } from '@/components/form/subscribe-to-edits';
import { useFormDraft } from '@/components/form/use-form-draft';
import { useActions } from '@/lib/runtime/use-actions';
import { navigateBack } from '@/ui/navigate-back';

import { GuideFormScreen } from './guide-form-screen';
import { createGuideFormValues, guidePublishSchema, type GuideFields } from './guide-form-values';

type PublishedGuideEditorProps = { guide: PostDetail; onEdit: () => void };

/** Readers must not see incomplete changes, so these stay on the device until they are saved. */
export function PublishedGuideEditor({ guide, onEdit }: PublishedGuideEditorProps): ReactNode {
  const actions = useActions();
  const { form, isRestored, discardDraft, submitDraft } = useFormDraft(
    `guide:${guide.id}`,
    guidePublishSchema,
    { ...createGuideFormValues(guide), baseRevisionId: guide.revisionId },
  );

  useEffect(() => subscribeToEdits(form, onEdit), [form, onEdit]);

  function saveChanges(fields: GuideFields): void {
    actions.editPost(guide.id, fields);
    navigateBack(`/posts/${guide.id}`);
  }

  return (
    <GuideFormScreen
      form={form}
      title="Edit guide"
      headerActions={isRestored && <StartOverButton onDiscard={discardDraft} />}
      submitLabel="Save changes"
      onSubmit={() => submitDraft(saveChanges)}
    />
  );
}
