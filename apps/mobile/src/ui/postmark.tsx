import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './postmark.styles';
import { Text } from './text';

type PostmarkProps = { code: string; style?: StyleProp<ViewStyle> };

/** A decorative cancellation mark around a two-letter `code`. */
export function Postmark({ code, style }: PostmarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.outerRing, style]}>
      <View style={styles.innerRing}>
        <Text variant="caption" weight={700} color="airmail" allowFontScaling={false}>
          {code}
        </Text>
      </View>
    </View>
  );
}
