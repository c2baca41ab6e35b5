import { sizes, type HueName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './avatar.styles';
import type { IconComponent } from './icon';
import { useTheme } from './theme/theme';

type IconTileProps = { icon: IconComponent; hue?: HueName; size?: keyof typeof sizes.avatar };

/** A decorative icon in a tinted circle, sized like an avatar. */
export function IconTile({ icon: Glyph, hue = 'blue', size = 'md' }: IconTileProps): ReactNode {
  const styles = useStyles();
  const { background, foreground } = useTheme().hues[hue];
  const diameter = sizes.avatar[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: background }]}
    >
      <Glyph size={diameter / 2} color={foreground} />
    </View>
  );
}
