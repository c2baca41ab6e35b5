import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { RefreshControl, View } from 'react-native';

import type { ListResult } from '@/lib/queries/query-results';
import { Button } from '@/ui/button';
import { SkeletonRows } from '@/ui/skeleton';
import { useTheme } from '@/ui/theme/theme';

import { ListPlaceholder } from './list-placeholder';
import { useStyles } from './paged-list.styles';

export type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  list: ListResult<Item>;
  header?: ReactNode;
  skeleton?: ReactNode;
  emptyState: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
};

const disabledPositionMaintenance = { disabled: true };

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A virtualised list with pull to refresh, paging, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  list,
  header,
  skeleton = <SkeletonRows />,
  emptyState,
  ...flashListProps
}: PagedListProps<Item>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <FlashList
      data={list.items}
      keyExtractor={getItemId}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      // Maintaining the position would leave newly refreshed items hidden above the viewport.
      maintainVisibleContentPosition={disabledPositionMaintenance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refetch}
          tintColor={colors.action}
          colors={[colors.action]}
          progressBackgroundColor={colors.card}
        />
      }
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={
        <ListPlaceholder list={list} skeleton={skeleton} emptyState={emptyState} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {list.hasMore && (
            <Button
              label="Show more"
              variant="text"
              loading={list.isLoadingMore}
              onPress={list.loadMore}
            />
          )}
        </View>
      }
      {...flashListProps}
    />
  );
}
