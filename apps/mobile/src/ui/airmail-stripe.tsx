import { sizes } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme/theme';

const DASH_WIDTH = 14;
const PERIOD = 48;

/** Returns one slanted dash per `PERIOD`, from `offset` to `width`. */
function buildDashPath(offset: number, width: number): string {
  let path = '';
  for (let x = offset; x < width + sizes.stripe; x += PERIOD) {
    path += `M${x} 0h${DASH_WIDTH}l-${sizes.stripe} ${sizes.stripe}h-${DASH_WIDTH}z`;
  }
  return path;
}

/** The edge of an airmail envelope. It fills its parent's width. */
export function AirmailStripe(): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden style={{ backgroundColor: colors.card }}>
      <Svg width="100%" height={sizes.stripe}>
        <Path d={buildDashPath(0, width)} fill={colors.airmail} />
        <Path d={buildDashPath(PERIOD / 2, width)} fill={colors.action} />
      </Svg>
    </View>
  );
}
