import { router } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import type { ReactNode } from 'react';

import { composePostActions } from '@/components/post/compose-post-actions';
import { ActionMenu, type MenuAction } from '@/ui/action-menu';

const composeActions: MenuAction[] = [
  ...Object.values(composePostActions),
  {
    label: 'Plan a trip',
    description: 'Coming up, or on your bucket list.',
    icon: Luggage,
    hue: 'green',
    onPress: () => router.navigate('/trips/new'),
  },
];

type ComposeMenuProps = { visible: boolean; onClose: () => void };

export function ComposeMenu(props: ComposeMenuProps): ReactNode {
  return <ActionMenu {...props} title="Create" actions={composeActions} />;
}
