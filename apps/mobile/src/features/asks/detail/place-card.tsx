import { useRecyclingState } from '@shopify/flash-list';
import { getResponderName } from '@wayword/contract/answer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { AnswerByline } from './answer-byline';
import { useStyles } from './place-card.styles';
import type { PlaceGroup } from './place-groups';
import { TipText } from './tip-text';

const COLLAPSED_MENTION_COUNT = 2;

type PlaceCardProps = { place: PlaceGroup; saveButton: ReactNode };

export function PlaceCard({ place, saveButton }: PlaceCardProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [place.id]);
  const mentions = isExpanded ? place.mentions : place.mentions.slice(0, COLLAPSED_MENTION_COUNT);
  const hiddenCount = place.mentions.length - mentions.length;

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading">
            {place.mainTip.placeName}
          </Text>
          {place.responderCount > 1 && (
            <Text variant="overline">{place.responderCount} people said this</Text>
          )}
        </View>
        {saveButton}
      </View>
      {mentions.map(({ answer, tip }) => (
        <View key={tip.id} style={styles.mention}>
          <Avatar name={getResponderName(answer)} url={answer.author?.avatarUrl} size="sm" />
          <View style={styles.texts}>
            <AnswerByline answer={answer} />
            <TipText tip={tip} />
          </View>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`${hiddenCount} more`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
          style={styles.moreButton}
        />
      )}
    </Card>
  );
}
