import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import { useIsFocused, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './header.styles';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { useAndroidBack } from './use-android-back';

export type HeaderProps = {
  title?: string;
  subtitle?: string | null;
  /** `none` is for a tab's root screen, and makes `title` large. */
  leading?: 'back' | 'close' | 'none';
  /** Where Back leads when there is no history. Defaults to the feed. */
  fallbackHref?: Href;
  /** Replaces navigation for Back and for Android's back button, on a screen with steps. */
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
  onBack,
  actions,
  children,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const isRoot = leading === 'none';
  const goBack = onBack ?? (() => navigateBack(fallbackHref));
  const isFocused = useIsFocused();
  useAndroidBack(isFocused && onBack !== undefined, goBack);

  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {leading === 'back' && (
        <IconButton icon={ChevronLeft} label="Back" onPress={() => goBack()} />
      )}
      {leading === 'close' && <IconButton icon={X} label="Close" onPress={() => goBack()} />}
      <View style={[styles.content, !actions && styles.contentAtEdge]}>
        {children}
        {title && !children ? (
          <Text
            role="heading"
            variant={isRoot ? 'display' : 'heading'}
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle && !children ? (
          <Text
            variant="caption"
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
