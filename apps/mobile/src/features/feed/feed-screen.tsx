import type { Category } from '@wayword/contract/fields';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryChipList } from '@/components/category-chips';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Chip } from '@/ui/chip';
import { ChipRail } from '@/ui/chip-group';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

import { FeedEmptyState } from './feed-empty-state';
import { useStyles } from './feed-screen.styles';
import { FeedTabs, type FeedTab } from './feed-tabs';
import { FeedWall } from './feed-wall';
import { NotificationBell } from './notification-bell';

export function FeedScreen(): ReactNode {
  const styles = useStyles();
  const [tab, setTab] = useState<FeedTab>('discover');
  const [category, setCategory] = useState<Category>();
  const clearCategory = (): void => setCategory(undefined);

  return (
    <Screen
      width="wide"
      banner={<OfflineBanner />}
      header={
        <Header leading="none" actions={<NotificationBell />}>
          <View style={styles.titleRow}>
            <Wordmark />
            <FeedTabs value={tab} onChange={setTab} />
          </View>
        </Header>
      }
    >
      <ChipRail label="Category" role="radiogroup">
        <Chip role="radio" label="All" selected={!category} onPress={clearCategory} />
        <CategoryChipList
          role="radio"
          selected={category ? [category] : []}
          onToggle={setCategory}
        />
      </ChipRail>
      <FeedWall
        key={`${tab}:${category}`}
        tab={tab}
        category={category}
        emptyState={
          <FeedEmptyState
            tab={tab}
            category={category}
            onClearCategory={clearCategory}
            onOpenDiscover={() => setTab('discover')}
          />
        }
      />
    </Screen>
  );
}
