import { getPostHeading, type Post } from '@wayword/contract/post';
import { formatQuantity } from '@wayword/contract/text';
import type { TripSummary } from '@wayword/contract/trip';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { matchDestination } from '@/components/trip/destination-match';
import { useUserPosts } from '@/lib/posts/post-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useStyles } from './own-asks-link.styles';

function formatAnswerCount(asks: Post[]): string {
  const answerCount = asks.reduce((sum, ask) => sum + (ask.answerCount ?? 0), 0);
  return answerCount === 0 ? 'No answers yet' : formatQuantity(answerCount, 'answer');
}

/** Leads to the user's own asks about the trip's destination. Renders nothing without any. */
export function OwnAsksLink(trip: Pick<TripSummary, 'destination' | 'country'>): ReactNode {
  const styles = useStyles();
  const { items } = useUserPosts(useMe().id, { type: 'ask' });
  const [isListOpen, setIsListOpen] = useState(false);
  const asks = items.filter((ask) => matchDestination(trip, ask) !== null);
  const [latestAsk] = asks;
  if (!latestAsk) return null;

  function openAsk({ id }: Post): void {
    setIsListOpen(false);
    router.navigate(`/posts/${id}`);
  }

  return (
    <>
      <Card
        padded={false}
        onPress={() => (asks.length === 1 ? openAsk(latestAsk) : setIsListOpen(true))}
        style={styles.link}
      >
        <Icon icon={Mail} size="sm" color="airmail" />
        <Text variant="label" style={styles.label}>
          {asks.length === 1 ? 'Your ask' : `Your ${asks.length} asks`}
        </Text>
        <Text variant="caption">{formatAnswerCount(asks)}</Text>
        <Icon icon={ChevronRight} size="sm" color="textMuted" />
      </Card>
      <Sheet
        visible={isListOpen}
        title={`Your asks about ${trip.destination}`}
        onClose={() => setIsListOpen(false)}
      >
        <View>
          {asks.map((ask) => (
            <ListRow
              key={ask.id}
              title={getPostHeading(ask)}
              subtitle={formatAnswerCount([ask])}
              chevron
              onPress={() => openAsk(ask)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
