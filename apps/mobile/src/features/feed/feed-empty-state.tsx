import { categoryLabels, type Category } from '@wayword/contract/fields';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { categoryIcons } from '@/components/post/post-labels';
import { EmptyState } from '@/ui/empty-state';

import type { FeedTab } from './feed-tabs';

type FeedEmptyStateProps = {
  tab: FeedTab;
  category: Category | undefined;
  onClearCategory: () => void;
  onOpenDiscover: () => void;
};

export function FeedEmptyState({
  tab,
  category,
  onClearCategory,
  onOpenDiscover,
}: FeedEmptyStateProps): ReactNode {
  if (category) {
    return (
      <EmptyState
        icon={categoryIcons[category]}
        title={`Nothing in ${categoryLabels[category]} yet`}
        message="Try another category, or see everything."
        action={{ label: 'Show all posts', onPress: onClearCategory }}
      />
    );
  }
  if (tab === 'following') {
    return (
      <EmptyState
        icon={UsersRound}
        title="Find your people"
        message="Follow a few travellers, and their tips, asks and guides will arrive here."
        action={{ label: 'Browse Discover', onPress: onOpenDiscover }}
      />
    );
  }
  return (
    <EmptyState
      icon={Compass}
      title="Nothing to discover yet"
      message="Get things going with a place you loved."
      action={{ label: 'Share a tip', onPress: () => router.navigate('/tips/new') }}
    />
  );
}
