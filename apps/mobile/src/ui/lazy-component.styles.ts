import { spacing } from '@wayword/tokens';
import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // A map preview ignores presses, which the retry button inside it must still receive.
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'auto',
  },
});
