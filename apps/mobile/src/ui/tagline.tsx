import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { fontNames } from '@wayword/tokens';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { useStyles } from './tagline.styles';
import { Text } from './text';

/** Loads the handwriting font itself, so that screens without the tagline never wait for it. */
export function Tagline(): ReactNode {
  const styles = useStyles();
  const [isFontLoaded] = useFonts({ [fontNames.tagline]: Caveat_600SemiBold });
  return (
    <Text
      variant="display"
      color="airmail"
      align="center"
      style={isFontLoaded ? styles.loaded : styles.loading}
    >
      Go where your people loved.
    </Text>
  );
}
