import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './field.styles';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

type FieldProps = {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Puts `label` above any form control, and `error` (else `hint`) below it. */
export function Field({ label, hint, error, style, children }: FieldProps): ReactNode {
  const styles = useStyles();

  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
