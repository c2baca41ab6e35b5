import type { TripItem } from '@wayword/contract/trip-item';
import { memo, useCallback, type ComponentType, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { getItemKind } from '@/components/trip/item-kind';
import { Card } from '@/ui/card';

import type { OpenItemSheet, OpenRowSheet } from '../item/item-sheet-request';
import { ItemRowBody } from './item-row-body';
import { ItemRowControl } from './item-row-control';
import { useStyles } from './item-row.styles';
import { summarizeItem } from './item-text';
import type { MissingField } from './plan-rows';
import { useLatest } from './use-latest';

export type HandleProps = { itemId: string; title: string; onOpenSheet: OpenRowSheet };

type ItemRowProps = {
  item: TripItem;
  contributorName: string | null;
  missingField?: MissingField;
  Handle?: ComponentType<HandleProps>;
  onOpenSheet: OpenItemSheet;
};

/** A confirmed edit replaces its item with an equal one. */
function arePropsEqual(
  { item: previousItem, ...previousProps }: ItemRowProps,
  { item: nextItem, ...nextProps }: ItemRowProps,
): boolean {
  return shallowEqual(previousProps, nextProps) && shallowEqual(previousItem, nextItem);
}

export const ItemRow = memo(function ItemRow({
  item,
  contributorName,
  missingField,
  Handle,
  onOpenSheet,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const kind = getItemKind(item);
  const itemRef = useLatest(item);
  const openSheet = useCallback<OpenRowSheet>(
    (sheetKind) => onOpenSheet({ kind: sheetKind, item: itemRef.current }),
    [itemRef, onOpenSheet],
  );

  return (
    <Card
      role="article"
      aria-label={item.title}
      variant={kind === 'note' ? 'note' : 'plain'}
      padded={false}
      style={styles.card}
    >
      <ItemRowBody
        id={item.id}
        title={item.title}
        category={item.category}
        sourceId={item.sourceId}
        kind={kind}
        summary={summarizeItem(item, contributorName)}
        onOpenSheet={openSheet}
      />
      <ItemRowControl
        item={item}
        missingField={missingField}
        onOpenSheet={openSheet}
        iconStyle={Handle && styles.iconBesideHandle}
      />
      {Handle && <Handle itemId={item.id} title={item.title} onOpenSheet={openSheet} />}
    </Card>
  );
}, arePropsEqual);
