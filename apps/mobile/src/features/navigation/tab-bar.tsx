import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { ComposeMenu } from './compose-menu';
import { useStyles } from './tab-bar.styles';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const [isComposeMenuOpen, setIsComposeMenuOpen] = useState(false);

  function renderTab(routeName: string, label: string, icon: IconComponent): ReactNode {
    const route = state.routes.find(({ name }) => name === routeName);
    const isCurrent = route === state.routes[state.index];
    const color = isCurrent ? 'action' : 'textMuted';

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route?.key,
        canPreventDefault: true,
      });
      if (!isCurrent && !event.defaultPrevented) navigation.navigate(routeName, route?.params);
    }

    return (
      <Touchable
        aria-label={label}
        aria-current={isCurrent ? 'page' : undefined}
        accessibilityState={{ selected: isCurrent }}
        onPress={selectTab}
        style={styles.slot}
      >
        <Icon icon={icon} color={color} fill={isCurrent ? 'actionTint' : undefined} />
        <Text
          variant="tag"
          weight={isCurrent ? 700 : 600}
          color={color}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View style={styles.slots}>
        {renderTab('index', 'Feed', House)}
        {renderTab('search', 'Search', Search)}
        <View style={styles.slot}>
          <IconButton
            icon={Plus}
            color="onAction"
            label="Create"
            onPress={() => setIsComposeMenuOpen(true)}
            style={styles.composeButton}
          />
        </View>
        {renderTab('trips', 'Trips', Luggage)}
        {renderTab('profile', 'Profile', UserRound)}
      </View>
      <ComposeMenu visible={isComposeMenuOpen} onClose={() => setIsComposeMenuOpen(false)} />
    </View>
  );
}
