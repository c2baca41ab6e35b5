import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { ActionMenu, type MenuAction } from '@/ui/action-menu';

const composeActions: MenuAction[] = [
  {
    label: 'Ask for tips',
    description: 'Send a link to anyone. They need no account.',
    icon: Send,
    hue: 'blue',
    onPress: () => router.push('/asks/new'),
  },
  {
    label: 'Share a tip',
    description: 'One place you loved, and why.',
    icon: MapPin,
    hue: 'orange',
    onPress: () => router.push('/tips/new'),
  },
  {
    label: 'Write a guide',
    description: 'Tell the whole story, stop by stop.',
    icon: BookOpen,
    hue: 'violet',
    onPress: () => router.push('/guides/new'),
  },
  {
    label: 'Plan a trip',
    description: 'Coming up, or on your bucket list.',
    icon: Luggage,
    hue: 'green',
    onPress: () => router.push('/trips/new'),
  },
];

type ComposeMenuProps = { visible: boolean; onClose: () => void };

export function ComposeMenu(props: ComposeMenuProps): ReactNode {
  return <ActionMenu {...props} title="Create" actions={composeActions} />;
}
