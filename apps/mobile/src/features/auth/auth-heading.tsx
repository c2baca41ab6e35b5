import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';

import { useStyles } from './auth-heading.styles';

type AuthHeadingProps = { title: string; children: ReactNode };

export function AuthHeading({ title, children }: AuthHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text>{children}</Text>
    </View>
  );
}
