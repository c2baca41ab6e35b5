import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Gives browser text the flex defaults of a phone, where a long word wraps inside its parent.
  text: Platform.select({ web: { flexShrink: 0, minWidth: 0, maxWidth: '100%' }, default: {} }),
});
