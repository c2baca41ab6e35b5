import { drawPoster, type PosterOptions } from '@wayword/tokens/posters';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useStyles } from './poster.styles';

type PosterProps = Omit<PosterOptions, 'width' | 'height'> & { style?: StyleProp<ViewStyle> };

/** A decorative drawing that covers the box given by `style`. */
export function Poster({ seed, country, scene, palette, style }: PosterProps): ReactNode {
  const styles = useStyles();
  const xml = useMemo(
    () => drawPoster({ seed, country, scene, palette }),
    [seed, country, scene, palette],
  );
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={xml} width="100%" height="100%" />
      </View>
    </View>
  );
}
