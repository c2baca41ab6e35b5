import { zodResolver } from '@hookform/resolvers/zod';
import type { PostDetail } from '@wayword/contract/post';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { submitForm } from '@/components/form/submit-form';
import { subscribeToEdits } from '@/components/form/subscribe-to-edits';
import { useAdapters } from '@/lib/runtime/runtime-context';
import { Text } from '@/ui/text';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { useStyles } from './draft-guide-editor.styles';
import { GuideFormScreen } from './guide-form-screen';
import {
  createEmptyGuideValues,
  createGuideFormValues,
  guidePublishSchema,
  type GuideFields,
} from './guide-form-values';
import { useGuideAutosave } from './use-guide-autosave';
import { useSaveGuide } from './use-save-guide';

type DraftGuideEditorProps = { guide?: PostDetail; onEdit?: () => void };

/** Edits the draft `guide`, or starts a new one without it. The draft saves itself. */
export function DraftGuideEditor({ guide, onEdit }: DraftGuideEditorProps): ReactNode {
  const styles = useStyles();
  const { createId } = useAdapters();
  const form = useForm({
    resolver: zodResolver(guidePublishSchema),
    defaultValues: guide ? createGuideFormValues(guide) : createEmptyGuideValues(createId()),
  });
  const saveGuide = useSaveGuide(guide);
  const { state: autosave, stopAutosave } = useGuideAutosave(form, saveGuide);
  const disableGuard = useDiscardGuard(autosave.status === 'failed');

  useEffect(() => onEdit && subscribeToEdits(form, onEdit), [form, onEdit]);

  function publishGuide(fields: GuideFields): void {
    const guideId = saveGuide(fields, 'published');
    stopAutosave();
    disableGuard();
    router.replace(`/posts/${guideId}`);
  }

  return (
    <GuideFormScreen
      form={form}
      title="Write a guide"
      headerActions={
        autosave.status === 'saved' && (
          <Text variant="caption" style={styles.status}>
            Draft saved
          </Text>
        )
      }
      errorMessage={autosave.status === 'failed' ? `Not saved. ${autosave.message}` : undefined}
      submitLabel="Publish"
      onSubmit={() => submitForm(form, publishGuide)}
    />
  );
}
