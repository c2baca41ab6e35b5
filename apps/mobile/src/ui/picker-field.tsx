import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from './field';
import { useStyles as useFieldStyles } from './field.styles';
import { Icon, type IconComponent } from './icon';
import { IconButton } from './icon-button';
import { useStyles } from './picker-field.styles';
import { Text } from './text';
import { Touchable } from './touchable';

type PickerFieldProps = {
  label: string;
  /** The chosen value as text, or null to show `placeholder`. */
  value: string | null;
  placeholder: string;
  icon: IconComponent;
  hint?: string;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
};

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  hint,
  error,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}>
        <Touchable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          <Icon icon={icon} size="sm" />
          <Text
            variant="input"
            color={value === null ? 'textMuted' : 'textStrong'}
            style={styles.value}
          >
            {value ?? placeholder}
          </Text>
        </Touchable>
        {onClear && value !== null && (
          <IconButton
            icon={X}
            size="sm"
            color="textMuted"
            label={`Clear ${value}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
