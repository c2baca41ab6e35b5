import type { TripItem } from '@wayword/contract/trip-item';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import type { ItemKind } from '@/components/trip/item-kind';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { OpenRowSheet } from '../item/item-sheet-request';
import { useStyles } from './item-row.styles';
import { PlaceNumber } from './place-number';

type ItemRowBodyProps = Pick<TripItem, 'id' | 'title' | 'category' | 'sourceId'> & {
  kind: ItemKind;
  summary: string;
  onOpenSheet: OpenRowSheet;
};

/** Takes single fields instead of the item, so that a tick or a move does not render it again. */
export const ItemRowBody = memo(function ItemRowBody({
  id,
  title,
  category,
  sourceId,
  kind,
  summary,
  onOpenSheet,
}: ItemRowBodyProps): ReactNode {
  const styles = useStyles();
  const opensPost = kind === 'ask' || kind === 'guide';

  function openItem(): void {
    if (opensPost) router.navigate(`/posts/${sourceId}`);
    else onOpenSheet('details');
  }

  return (
    <Touchable onPress={openItem} style={styles.body}>
      {opensPost && <IconTile icon={kind === 'ask' ? Mail : BookOpen} size="sm" />}
      {kind === 'place' && <PlaceNumber category={category} />}
      <View style={styles.texts}>
        <Text variant="subheading" align="left" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.summaryLine}>
          <Text variant="caption" numberOfLines={1} style={styles.summary}>
            {summary}
          </Text>
          <SyncMark subjectId={id} />
        </View>
      </View>
    </Touchable>
  );
});
