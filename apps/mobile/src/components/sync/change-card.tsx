import { formatQuantity } from '@wayword/contract/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PendingChange } from '@/lib/outbox/outbox-selectors';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Text } from '@/ui/text';

import { useRunAction } from '../use-run-action';
import { useStyles } from './change-card.styles';

const resolutionLabels = {
  retry: 'Retry',
  applyAgain: 'Apply again',
  keepAsCopy: 'Keep as a copy',
};

/** A change that the server does not have, with what the user wrote and the ways to resolve it. */
export function ChangeCard({ change }: { change: PendingChange }): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const requestConfirmation = useConfirm();
  const { id, title, detail, status, message, resolution, dependentCount } = change;

  function resolveChange(): Promise<void> {
    return runAction((actions) => {
      if (resolution === 'retry') return actions.retryChange(id);
      if (resolution === 'applyAgain') return actions.applyChangeAgain(id);
      const guideId = actions.keepChangeAsCopy(id);
      if (guideId) router.navigate(`/guides/${guideId}/edit`);
    });
  }

  async function discardChange(): Promise<void> {
    const dependents =
      dependentCount === 0
        ? ''
        : `, along with ${formatQuantity(dependentCount, 'later change')} built on it`;
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: `It’s only on this device, so it will be lost${dependents}.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) await runAction((actions) => actions.discardChange(id));
  }

  return (
    <Card role="article" aria-label={title} style={styles.card}>
      <View style={styles.row}>
        <Text variant="subheading" style={styles.fill}>
          {title}
        </Text>
        {status === 'waiting' && (
          <Button
            label="Discard"
            variant="dangerText"
            size="small"
            onPress={discardChange}
            style={styles.inlineButton}
          />
        )}
      </View>
      {status === 'failed' && (
        <Text variant="bodySmall" color="danger">
          {message}
        </Text>
      )}
      {detail !== '' && (
        <Card variant="note">
          <Text selectable color="textStrong">
            {detail}
          </Text>
        </Card>
      )}
      {resolution && (
        <ButtonRow>
          <Button label="Discard" variant="outline" size="small" onPress={discardChange} fill />
          <Button label={resolutionLabels[resolution]} size="small" onPress={resolveChange} fill />
        </ButtonRow>
      )}
    </Card>
  );
}
