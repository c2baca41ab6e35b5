import { getAvatarHueName, sizes } from '@wayword/tokens';
import { getInitials } from '@wayword/tokens/initials';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from './avatar.styles';
import { Text } from './text';
import { useTheme } from './theme/theme';

const INITIALS_SIZE_RATIO = 0.38;

type AvatarProps = { name: string; url?: string | null; size?: keyof typeof sizes.avatar };

/** Decorative: show `name` beside it. The initials stay visible until the picture has loaded. */
export function Avatar({ name, url, size = 'md' }: AvatarProps): ReactNode {
  const styles = useStyles();
  const hue = useTheme().hues[getAvatarHueName(name)];
  const diameter = sizes.avatar[size];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: hue.background },
      ]}
    >
      <Text
        weight={700}
        allowFontScaling={false}
        style={{
          color: hue.foreground,
          fontSize: diameter * INITIALS_SIZE_RATIO,
          lineHeight: diameter,
        }}
      >
        {getInitials(name)}
      </Text>
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
