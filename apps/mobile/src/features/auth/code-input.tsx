import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@wayword/contract/auth';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { useStyles } from './code-input.styles';

type CodeInputProps = { value: string; onChange: (code: string) => void; error?: string };

/** One cell per digit, below a single invisible input that receives typing, paste and autofill. */
export function CodeInput({ value, onChange, error }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SIGN_IN_CODE_LENGTH - 1);

  // The input has no `maxLength`, which would truncate a code that is pasted with spaces.
  function handleChangeText(text: string): void {
    const code = normalizeSignInCode(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (code !== value) onChange(code);
  }

  return (
    <Field label="Code" error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                isFocused && index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="display">{value[index]}</Text>
            </View>
          ))}
        </View>
        {/* Android offers no Paste in an input with `caretHidden`. */}
        <TextInput
          aria-label="Code"
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.input}
        />
      </View>
    </Field>
  );
}
