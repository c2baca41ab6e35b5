import type { PointEntry, PointReason } from '@wayword/contract/points';
import type { HueName } from '@wayword/tokens';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';

import type { IconComponent } from '@/ui/icon';

type ReasonPresentation = {
  icon: IconComponent;
  hue: HueName;
  ruleLabel: string;
  earnedLabel: string;
  reversedLabel?: string;
};

export const reasonPresentations: Record<PointReason, ReasonPresentation> = {
  guide_published: {
    icon: BookOpen,
    hue: 'violet',
    ruleLabel: 'Guide',
    earnedLabel: 'You published a guide',
    reversedLabel: 'A guide was deleted or hidden',
  },
  tip_published: {
    icon: MapPin,
    hue: 'orange',
    ruleLabel: 'Tip',
    earnedLabel: 'You published a tip',
    reversedLabel: 'A tip was deleted or hidden',
  },
  answer_given: {
    icon: MessageCircle,
    hue: 'blue',
    ruleLabel: 'Answer',
    earnedLabel: 'You answered an ask',
  },
  tip_saved_by_other: {
    icon: Bookmark,
    hue: 'green',
    ruleLabel: 'Tip saved',
    earnedLabel: 'Someone saved your tip',
  },
  follower_gained: {
    icon: UserRoundPlus,
    hue: 'pink',
    ruleLabel: 'Follower',
    earnedLabel: 'You have a new follower',
  },
};

export function describePointEntry({ reason, amount }: PointEntry): string {
  const { earnedLabel, reversedLabel = 'Points were taken back' } = reasonPresentations[reason];
  return amount < 0 ? reversedLabel : earnedLabel;
}

export function formatPointAmount(amount: number): string {
  return amount < 0 ? `−${-amount}` : `+${amount}`;
}
