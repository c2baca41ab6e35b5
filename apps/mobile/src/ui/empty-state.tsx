import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { useStyles } from './empty-state.styles';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  /** Further controls below `action`. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.stamp}>
        <View style={styles.stampFace}>
          <Icon icon={icon} size="lg" color="action" />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text align="center" style={styles.text}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          icon={action.icon}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}
