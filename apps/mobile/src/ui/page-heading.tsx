import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './page-heading.styles';
import { Text } from './text';

type PageHeadingProps = { title: string; children: ReactNode };

export function PageHeading({ title, children }: PageHeadingProps): ReactNode {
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
