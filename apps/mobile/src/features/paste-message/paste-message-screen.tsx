import { formatQuantity } from '@wayword/contract/text';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/offline-banner';
import { PasteButton } from '@/components/paste-button';
import { TripChoiceField } from '@/components/trip/trip-choice-field';
import { useOpenTrip } from '@/components/trip/use-open-trip';
import { useTripChoice } from '@/components/trip/use-trip-choice';
import { useRunAction } from '@/components/use-run-action';
import type { Actions } from '@/lib/runtime/actions';
import { useVerbatimParams } from '@/lib/use-verbatim-params';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { FormTextField } from '@/ui/form-text-field';
import { Text } from '@/ui/text';
import { useDiscardGuard } from '@/ui/use-discard-guard';

import { buildTipItems } from './message-form';
import { useStyles } from './paste-message-screen.styles';
import { TipFields } from './tip-fields';
import { useMessageForm } from './use-message-form';

export function PasteMessageScreen(): ReactNode {
  const styles = useStyles();
  const { text = '', tripId } = useVerbatimParams();
  const runAction = useRunAction();
  const openTrip = useOpenTrip();
  const choice = useTripChoice(tripId);
  const { form, step, tipKeys, showTips, showMessage, removeTip } = useMessageForm(text);
  const { isDirty, isSubmitSuccessful } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const { selectedTrip: trip } = choice;
  const tipQuantity = formatQuantity(tipKeys.length, 'tip');

  function saveTips(actions: Actions): Promise<void> {
    return form.handleSubmit((values) => {
      if (!trip) return;
      actions.addItems(trip.id, buildTipItems(values));
      disableGuard();
      openTrip(trip.id, `Saved ${tipQuantity} to ${trip.title}`);
    })();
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
          <Button
            label={`Save ${tipQuantity} to ${trip.title}`}
            disabled={isSubmitSuccessful}
            onPress={() => runAction(saveTips)}
          />
        )
      }
    >
      <Text>Fix the names, and remove the lines that aren’t tips.</Text>
      {tipKeys.map((key, index) => (
        <TipFields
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
