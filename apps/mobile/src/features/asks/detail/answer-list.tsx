import type { Answer, AnswerTip } from '@wayword/contract/answer';
import type { Post } from '@wayword/contract/post';
import { createNameKey } from '@wayword/contract/text-folding';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/paged-list';
import type { ListResult } from '@/lib/queries/query-results';
import { SegmentedTabs } from '@/ui/segmented-tabs';

import { AskEnvelope } from '../ask-envelope';
import { AnswerCard } from './answer-card';
import { useStyles } from './answer-list.styles';
import { PlaceCard } from './place-card';
import type { PlaceGroup } from './place-groups';
import { SavePlaceButton } from './save-place-button';
import type { PlaceSaving } from './use-place-saving';

type AnswerListProps = {
  ask: Post;
  answers: ListResult<Answer>;
  places: PlaceGroup[];
  saving: PlaceSaving;
  emptyState: ReactNode;
  onOpenMenu: (answer: Answer) => void;
};

export function AnswerList({
  ask,
  answers,
  places,
  saving,
  emptyState,
  onOpenMenu,
}: AnswerListProps): ReactNode {
  const styles = useStyles();
  const [tab, setTab] = useState<'answers' | 'places'>('answers');
  const rows: (Answer | PlaceGroup)[] =
    tab === 'places' && places.length > 0 ? places : answers.items;

  function renderSaveButton({ id, placeName }: AnswerTip): ReactNode {
    const placeKey = createNameKey(placeName);
    const place = places.find((group) => group.id === placeKey);
    return (
      place && (
        <SavePlaceButton
          placeName={placeName}
          tripTitles={saving.listTripTitles(place)}
          onPress={() => saving.savePlace(place, id)}
        />
      )
    );
  }

  return (
    <PagedList
      list={{ ...answers, items: rows }}
      getItemType={(row) => ('mentions' in row ? 'place' : 'answer')}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {'mentions' in row ? (
            <PlaceCard place={row} saveButton={renderSaveButton(row.mainTip)} />
          ) : (
            <AnswerCard
              answer={row}
              renderSaveButton={renderSaveButton}
              onOpenMenu={() => onOpenMenu(row)}
            />
          )}
        </View>
      )}
      header={
        <View style={styles.header}>
          <AskEnvelope ask={ask} />
          {places.length > 0 && (
            <SegmentedTabs
              options={[
                { value: 'answers', label: `Answers · ${answers.items.length}` },
                { value: 'places', label: `By place · ${places.length}` },
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
        </View>
      }
      emptyState={emptyState}
    />
  );
}
