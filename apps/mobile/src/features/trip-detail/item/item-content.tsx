import { countCodePoints } from '@wayword/contract/text';
import type { TripMember } from '@wayword/contract/trip';
import type { Recommendation, TripItem } from '@wayword/contract/trip-item';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { FactChips } from '@/components/post/fact-chips';
import { useMe } from '@/lib/session/session-hooks';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { getContributorName } from '../plan/item-text';
import { useStyles } from './item-content.styles';

/** A longer title may not fit the two lines of the sheet's heading, so it is repeated in full. */
const MAX_HEADING_LENGTH = 56;

function RecommendationQuote({ name, text }: Recommendation): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Avatar name={name} size="sm" />
      <View style={styles.quoteTexts}>
        <Text variant="label" align="left">
          {name}
        </Text>
        {text !== '' && <Text selectable>{text}</Text>}
      </View>
    </View>
  );
}

type ItemContentProps = { item: TripItem; members: TripMember[] };

export function ItemContent({ item, members }: ItemContentProps): ReactNode {
  const styles = useStyles();
  const contributorName = getContributorName(item, members, useMe().id);
  const { title, note, source, recommendedBy, imageUrl } = item;
  const category = item.category === 'other' ? null : item.category;
  const budgetBand = source?.budgetBand ?? null;
  const hasOwnNote = note !== '' && note !== title;
  const isSourceHidden =
    source === null && (item.sourceType === 'post' || item.sourceType === 'answerTip');

  return (
    <>
      {countCodePoints(title) > MAX_HEADING_LENGTH && <Text selectable>{title}</Text>}
      {imageUrl !== null && (
        <PhotoImage
          url={imageUrl}
          accessibilityLabel={`Picture of ${title}`}
          style={styles.picture}
        />
      )}
      {(category !== null || budgetBand !== null || contributorName !== null) && (
        <View style={styles.facts}>
          <FactChips category={category} budgetBand={budgetBand} />
          {contributorName !== null && <Text variant="caption">Added by {contributorName}</Text>}
        </View>
      )}
      {source?.recommendations.map((recommendation, index) => (
        <RecommendationQuote key={index} {...recommendation} />
      ))}
      {recommendedBy !== null && (
        <RecommendationQuote name={recommendedBy} userId={null} text={note} />
      )}
      {isSourceHidden && <Text variant="caption">The original tip isn’t available any more.</Text>}
      {hasOwnNote && recommendedBy === null && (
        <Card variant="note">
          <Text selectable color="textStrong">
            {note}
          </Text>
        </Card>
      )}
    </>
  );
}
