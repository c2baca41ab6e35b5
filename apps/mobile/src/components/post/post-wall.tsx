import type { Post } from '@wayword/contract/post';
import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { PagedList, type PagedListProps } from '../paged-list';
import { PostCard } from './post-card';
import { useStyles } from './post-wall.styles';
import { getWallColumnCount } from './wall-columns';

const SKELETON_HEIGHTS = [
  [280, 170, 240],
  [220, 270, 200],
];

/** Without a limit, each card type keeps as many cards mounted as it ever showed at once. */
const MAX_POOLED_CARDS = 6;

/** Cards are recycled only among posts with the same kind of cover. */
function getCardType(post: Post): string {
  return post.photos.length > 0 ? 'photo' : post.type;
}

type PostWallProps = Pick<
  PagedListProps<Post>,
  'list' | 'header' | 'emptyState' | 'ref' | 'onScrollBeginDrag'
>;

export function PostWall({ header, emptyState, ...listProps }: PostWallProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getWallColumnCount(width, fontScale);
  const renderCard = useCallback(
    ({ item }: { item: Post }) => (
      <View style={styles.cell}>
        <PostCard post={item} />
      </View>
    ),
    [styles],
  );

  return (
    <PagedList
      {...listProps}
      masonry
      numColumns={columnCount}
      renderItem={renderCard}
      getItemType={getCardType}
      maxItemsInRecyclePool={MAX_POOLED_CARDS}
      contentContainerStyle={styles.content}
      header={<View style={styles.inset}>{header}</View>}
      emptyState={<View style={[styles.inset, styles.emptyState]}>{emptyState}</View>}
      skeleton={
        <SkeletonGroup style={styles.skeleton}>
          {Array.from({ length: columnCount }, (_, column) => (
            <View key={column} style={styles.skeletonColumn}>
              {SKELETON_HEIGHTS[column % 2]?.map((height) => (
                <Skeleton key={height} height={height} />
              ))}
            </View>
          ))}
        </SkeletonGroup>
      }
    />
  );
}
