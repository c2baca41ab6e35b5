import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { AirmailStripe } from './airmail-stripe';
import { CharacterCounter } from './character-counter';
import { Field } from './field';
import { useStyles as useFieldStyles } from './field.styles';
import { Icon, type IconComponent } from './icon';
import { useStyles } from './text-field.styles';
import { useTheme } from './theme/theme';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Uses `label` only as the accessible name. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation can refuse it without data loss. */
  limit?: number;
  /** `airmail` and `note` draw a multiline field as an envelope or as note paper. */
  variant?: 'plain' | 'pill' | 'airmail' | 'note';
  icon?: IconComponent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  variant = 'plain',
  icon,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value = '' } = inputProps;

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          multiline && styles.multilineBox,
          variant !== 'plain' && styles[variant],
          Boolean(error) && fieldStyles.invalidBox,
          isFocused && fieldStyles.focusedBox,
        ]}
      >
        {variant === 'airmail' && <AirmailStripe />}
        {icon && (
          <View style={fieldStyles.leadingIcon}>
            <Icon icon={icon} size="sm" />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.action}
          // On iOS the enclosing scroll view follows the caret only if the input does not scroll.
          scrollEnabled={multiline ? false : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            multiline && styles.multilineInput,
            multiline && variant !== 'plain' && styles.paperInput,
            inputStyle,
          ]}
        />
        {limit !== undefined && (
          <CharacterCounter text={value} limit={limit} style={styles.counter} />
        )}
        {trailing}
        {variant === 'airmail' && <AirmailStripe />}
      </View>
    </Field>
  );
}
