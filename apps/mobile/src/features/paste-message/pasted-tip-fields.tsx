import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/ui/card';
import { FormTextField } from '@/ui/form-text-field';
import { IconButton } from '@/ui/icon-button';

import type { MessageFormControl } from './message-form';
import { useStyles } from './pasted-tip-fields.styles';

type PastedTipFieldsProps = { control: MessageFormControl; index: number; onRemove: () => void };

export function PastedTipFields({ control, index, onRemove }: PastedTipFieldsProps): ReactNode {
  const styles = useStyles();
  const url = useWatch({ control, name: `tips.${index}.url` });
  const [hasLinkField] = useState(Boolean(url));
  return (
    <Card role="group" aria-label={`Tip ${index + 1}`} style={styles.card}>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name={`tips.${index}.title`}
          label="Place"
          hideLabel
          placeholder={url ? 'Named after its page' : 'Place'}
        />
        <FormTextField
          control={control}
          name={`tips.${index}.note`}
          label="What they said"
          hideLabel
          placeholder="What they said"
          multiline
          inputStyle={styles.noteInput}
        />
        {hasLinkField && (
          <FormTextField
            control={control}
            name={`tips.${index}.url`}
            label="Link"
            hideLabel
            icon={Link}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </View>
      <IconButton
        icon={Trash}
        color="textMuted"
        label={`Remove tip ${index + 1}`}
        onPress={onRemove}
      />
    </Card>
  );
}
