import { textLimits } from '@wayword/contract/limits';
import { useState, type ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import { FormBudgetField } from '@/components/form/form-budget-field';
import { FormPlaceField } from '@/components/form/form-place-field';
import { FormVisibilityField } from '@/components/form/form-visibility-field';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FormScreen } from '@/ui/form-screen';
import { FormTextField } from '@/ui/form-text-field';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SubmitButton } from '@/ui/submit-button';

import { CoverField } from './cover-field';
import { GuideArticle } from './guide-article';
import type { GuideForm } from './guide-form-values';
import { SectionListField } from './section-list-field';

type GuideFormScreenProps = {
  form: GuideForm;
  title: string;
  headerActions: ReactNode;
  errorMessage?: string;
  submitLabel: string;
  onSubmit: () => void;
};

export function GuideFormScreen({
  form,
  title,
  headerActions,
  errorMessage,
  submitLabel,
  onSubmit,
}: GuideFormScreenProps): ReactNode {
  const { control } = form;
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const shownError = useFormState({ control }).errors.root?.message ?? errorMessage;

  return (
    <FormScreen
      title={title}
      fallbackHref="/profile"
      actions={headerActions}
      banner={<OfflineBanner />}
      footer={
        <>
          {shownError ? <Notice tone="error" message={shownError} /> : null}
          <ButtonRow>
            <Button label="Preview" variant="outline" onPress={() => setIsPreviewOpen(true)} fill />
            <SubmitButton control={control} label={submitLabel} onPress={onSubmit} fill />
          </ButtonRow>
        </>
      }
    >
      <Controller
        control={control}
        name="cover"
        render={({ field }) => <CoverField cover={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Three slow days by the sea"
      />
      <FormPlaceField control={control} name="place" label="Destination" />
      <FormTextField
        control={control}
        name="body"
        label="Introduction (optional)"
        placeholder="Who is this guide for?"
        multiline
        limit={textLimits.postBody}
      />
      <SectionListField form={form} />
      <FormBudgetField control={control} name="budgetBand" label="Budget (optional)" />
      <FormVisibilityField control={control} name="visibility" />
      <Sheet tall visible={isPreviewOpen} title="Preview" onClose={() => setIsPreviewOpen(false)}>
        <GuideArticle guide={form.getValues()} isPreview />
      </Sheet>
    </FormScreen>
  );
}
