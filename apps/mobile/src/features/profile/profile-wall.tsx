import type { FlashListRef } from '@shopify/flash-list';
import type { Post, PostType } from '@wayword/contract/post';
import type { Profile } from '@wayword/contract/user';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import { PostWall } from '@/components/post/post-wall';
import { useUserPosts } from '@/lib/posts/post-hooks';
import { SegmentedTabs, type TabOption } from '@/ui/segmented-tabs';

import { ProfileEmptyState } from './profile-empty-state';
import { ProfileSummary } from './profile-summary';
import { useStyles } from './profile-wall.styles';

const tabOptions: TabOption<PostType>[] = [
  { value: 'tip', label: 'Tips' },
  { value: 'guide', label: 'Guides' },
  { value: 'ask', label: 'Asks' },
];

type ProfileWallProps = { profile: Profile; isOwn: boolean; refetchProfile: () => Promise<void> };

export function ProfileWall({ profile, isOwn, refetchProfile }: ProfileWallProps): ReactNode {
  const styles = useStyles();
  const [type, setType] = useState<PostType>('tip');
  const posts = useUserPosts(profile.id, { type });
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  async function refetchAll(): Promise<void> {
    await Promise.all([refetchProfile(), posts.refetch()]);
  }

  return (
    <PostWall
      ref={listRef}
      list={{ ...posts, refetch: refetchAll }}
      emptyState={<ProfileEmptyState type={type} isOwn={isOwn} />}
      header={
        <>
          <ProfileSummary profile={profile} isOwn={isOwn} />
          <SegmentedTabs options={tabOptions} value={type} onChange={setType} style={styles.tabs} />
        </>
      }
    />
  );
}
