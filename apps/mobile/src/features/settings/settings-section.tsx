import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';

import { useStyles } from './settings-section.styles';

type SettingsSectionProps = { title: string; children: ReactNode };

/** A titled card with a divider between its rows. */
export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <Card padded={false} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
