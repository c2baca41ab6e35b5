import { formatQuantity } from '@wayword/contract/text';
import type { ReactNode } from 'react';

import { submitForm } from '@/components/form/submit-form';
import { PasteButton } from '@/components/paste-button';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { TripChoiceField } from '@/components/trip/trip-choice-field';
import { useOpenTrip } from '@/components/trip/use-open-trip';
import { useTripChoice } from '@/components/trip/use-trip-choice';
import { useActions } from '@/lib/runtime/use-actions';
import { useVerbatimParams } from '@/lib/use-verbatim-params';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form-error';
import { FormScreen } from '@/ui/form-screen';
import { FormTextField } from '@/ui/form-text-field';
import { SubmitButton } from '@/ui/submit-button';
import { Text } from '@/ui/text';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { buildTipItems, type MessageFormOutput } from './message-form';
import { useStyles } from './paste-message-screen.styles';
import { PastedTipFields } from './pasted-tip-fields';
import { useMessageForm } from './use-message-form';

export function PasteMessageScreen(): ReactNode {
  const styles = useStyles();
  const { text = '', tripId } = useVerbatimParams();
  const actions = useActions();
  const openTrip = useOpenTrip();
  const choice = useTripChoice(tripId);
  const { form, step, tipKeys, showTips, showMessage, removeTip } = useMessageForm(text);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const { selectedTrip: trip } = choice;
  const tipQuantity = formatQuantity(tipKeys.length, 'tip');

  function saveTips(values: MessageFormOutput): void {
    if (!trip) return;
    actions.addItems(trip.id, buildTipItems(values));
    disableGuard();
    openTrip(trip.id, `Saved ${tipQuantity} to ${trip.title}`);
  }

  if (step === 'message') {
    return (
      <FormScreen
        key={step}
        title="Paste a message"
        fallbackHref="/trips"
        banner={<OfflineBanner />}
        footer={<Button label="Find the tips" onPress={showTips} />}
      >
        <Text>Did a friend just reply in the chat? Each line of their message becomes a tip.</Text>
        <FormTextField
          control={form.control}
          name="senderName"
          label="Their name"
          autoCapitalize="words"
          autoComplete="off"
        />
        <FormTextField
          control={form.control}
          name="message"
          label="Their message"
          placeholder={'1. Casa Azul - ask for the terrace\n2. The tile museum, if it rains'}
          variant="note"
          inputStyle={styles.messageInput}
          multiline
        />
        <PasteButton
          variant="tonal"
          onPaste={(pastedText) => {
            const message = `${form.getValues('message')}\n${pastedText}`.trim();
            form.setValue('message', message, { shouldDirty: true, shouldValidate: true });
          }}
        />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      key={step}
      title={`Tips from ${form.getValues('senderName')}`}
      leading="back"
      onBack={showMessage}
      banner={<OfflineBanner />}
      footer={
        trip && (
          <>
            <FormError control={form.control} />
            <SubmitButton
              control={form.control}
              label={`Save ${tipQuantity} to ${trip.title}`}
              onPress={() => submitForm(form, saveTips)}
            />
          </>
        )
      }
    >
      <Text>Fix the names, and remove the lines that aren’t tips.</Text>
      {tipKeys.map((key, index) => (
        <PastedTipFields
          key={key}
          control={form.control}
          index={index}
          onRemove={() => removeTip(index)}
        />
      ))}
      <TripChoiceField choice={choice} />
    </FormScreen>
  );
}
