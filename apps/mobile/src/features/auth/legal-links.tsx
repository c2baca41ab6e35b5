import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenLegalPage } from '@/components/use-open-legal-page';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { useStyles } from './legal-links.styles';

export function LegalLinks(): ReactNode {
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();
  return (
    <View style={styles.container}>
      <Text variant="caption" align="center">
        By continuing you accept our terms and privacy notice.
      </Text>
      <View style={styles.links}>
        <Button
          role="link"
          label="Terms"
          variant="text"
          size="small"
          onPress={() => openLegalPage('terms')}
        />
        <Button
          role="link"
          label="Privacy notice"
          variant="text"
          size="small"
          onPress={() => openLegalPage('privacy')}
        />
      </View>
    </View>
  );
}
