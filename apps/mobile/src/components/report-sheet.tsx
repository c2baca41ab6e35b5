import { zodResolver } from '@hookform/resolvers/zod';
import { textLimits } from '@wayword/contract/limits';
import { newReportSchema, reportReasons, type NewReport } from '@wayword/contract/report';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useActions } from '@/lib/runtime/use-actions';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { FormError } from '@/ui/form-error';
import { FormTextField } from '@/ui/form-text-field';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { useGuardedClose } from '@/ui/use-discard-guard';

import { submitForm } from './form/submit-form';

const reportFormSchema = newReportSchema.pick({ reason: true, details: true });

const reasonLabels: Record<NewReport['reason'], string> = {
  spam: 'Spam or advertising',
  abuse: 'Harassment or hate',
  misleading: 'False or misleading',
  illegal: 'Illegal or dangerous',
  other: 'Something else',
};

export type ReportSubject = { type: NewReport['subjectType']; id: string };

const titles: Record<ReportSubject['type'], string> = {
  post: 'Report this post',
  answer: 'Report this answer',
  user: 'Report this person',
};

type ReportSheetProps = {
  /** The sheet is visible while this is not null. */
  subject: ReportSubject | null;
  onClose: () => void;
};

export function ReportSheet({ subject, onClose }: ReportSheetProps): ReactNode {
  const actions = useActions();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const { control, formState, reset } = form;

  function closeSheet(): void {
    reset();
    onClose();
  }

  const requestClose = useGuardedClose(Boolean(formState.dirtyFields.details), closeSheet);

  async function sendReport(values: Pick<NewReport, 'reason' | 'details'>): Promise<void> {
    if (!subject) return;
    await actions.reportContent({ ...values, subjectType: subject.type, subjectId: subject.id });
    closeSheet();
    showToast('Report sent. Thank you.');
  }

  return (
    <Sheet
      visible={subject !== null}
      onClose={requestClose}
      title={subject ? titles[subject.type] : 'Report'}
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Send report"
            loading={formState.isSubmitting}
            onPress={() => submitForm(form, sendReport)}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <View role="radiogroup" aria-label="Reason">
              {reportReasons.map((reason) => (
                <ListRow
                  key={reason}
                  role="radio"
                  title={reasonLabels[reason]}
                  checked={field.value === reason}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        hint="They won’t be told who reported them."
        multiline
        limit={textLimits.reportDetails}
      />
    </Sheet>
  );
}
