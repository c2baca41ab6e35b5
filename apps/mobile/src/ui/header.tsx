import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './header.styles';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';

export type HeaderProps = {
  title?: string;
  subtitle?: string | null;
  /** `none` is for a tab's root screen, and makes `title` large. */
  leading?: 'back' | 'close' | 'none';
  /** Where Back leads when there is no history. Defaults to the feed. */
  fallbackHref?: Href;
  onBack?: () => void;
  actions?: ReactNode;
  /** Replaces `title` and `subtitle`. */
  children?: ReactNode;
};

export function Header({
  title,
  subtitle,
  leading = 'back',
  fallbackHref,
  onBack = () => navigateBack(fallbackHref),
  actions,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const isRoot = leading === 'none';
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {leading === 'back' && (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />
      )}
      {leading === 'close' && <IconButton icon={X} label="Close" onPress={() => onBack()} />}
      <View style={styles.content}>
        {children}
        {title && !children ? (
          <Text
            role="heading"
            variant={isRoot ? 'display' : 'heading'}
            align="left"
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle && !children ? (
          <Text variant="caption" align="left" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
