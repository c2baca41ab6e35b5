import { sizes, type ColorName } from '@wayword/tokens';
import type { LucideProps } from 'lucide-react-native';
import { memo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme/theme';

export type IconComponent = ComponentType<LucideProps>;

type IconProps = {
  /** Import each icon from `lucide-react-native/icons/<name>`; the package root bundles all. */
  icon: IconComponent;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  fill?: ColorName;
};

/** A decorative line icon. The surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'textStrong',
  fill,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={sizes.icon[size]}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
});
