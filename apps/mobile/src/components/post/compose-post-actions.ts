import type { PostType } from '@wayword/contract/post';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Send from 'lucide-react-native/icons/send';

import type { MenuAction } from '@/ui/action-menu';

export const composePostActions: Record<PostType, MenuAction & { description: string }> = {
  ask: {
    label: 'Ask for tips',
    description: 'Send a link to anyone. They need no account.',
    icon: Send,
    hue: 'blue',
    onPress: () => router.navigate('/asks/new'),
  },
  tip: {
    label: 'Share a tip',
    description: 'Name one place you loved, and say why.',
    icon: MapPin,
    hue: 'orange',
    onPress: () => router.navigate('/tips/new'),
  },
  guide: {
    label: 'Write a guide',
    description: 'Tell the story of a trip, stop by stop.',
    icon: BookOpen,
    hue: 'violet',
    onPress: () => router.navigate('/guides/new'),
  },
};
