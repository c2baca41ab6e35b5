import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

type SearchFieldProps = Omit<TextFieldProps, 'variant' | 'trailing' | 'hideLabel'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactNode {
  const { value, onChangeText } = props;
  return (
    <TextField
      role="searchbox"
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      {...props}
      variant="pill"
      hideLabel
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size="sm"
            color="textMuted"
            label={`Clear ${value}`}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
