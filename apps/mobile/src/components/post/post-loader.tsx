import type { PostDetail, PostType } from '@wayword/contract/post';
import { sizes, spacing } from '@wayword/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';

import { usePost } from '@/lib/posts/post-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';

import { ReadPlaceholder } from '../read-placeholder';
import { OfflineBanner } from '../sync/offline-banner';

type PostLoaderProps = {
  /** A post of another type counts as missing. */
  type?: PostType;
  /** Another user's post counts as missing. */
  ownOnly?: boolean;
  children: (post: PostDetail) => ReactNode;
};

/** Loads the post that the route's `id` names, and renders its loading and error states. */
export function PostLoader({ type, ownOnly = false, children }: PostLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = usePost(id);
  const { data: post } = read;
  const me = useMe();
  if (post && (!type || post.type === type) && (!ownOnly || post.authorId === me.id)) {
    return children(post);
  }

  const notFoundState = (
    <EmptyState
      icon={MailX}
      title={`This ${type ?? 'post'} isn’t here`}
      message="It may have been deleted or made private."
      action={{ label: 'Go to the feed', onPress: () => router.dismissTo('/') }}
    />
  );

  return (
    <Screen scroll header={<Header />} banner={<OfflineBanner />}>
      {post ? (
        notFoundState
      ) : (
        <ReadPlaceholder read={read} skeleton={<PostSkeleton />} notFoundState={notFoundState} />
      )}
    </Screen>
  );
}

function PostSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={{ gap: spacing.md }}>
      <Skeleton height={sizes.wallColumn} />
      <Skeleton width="70%" height={spacing.xl} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="40%" />
    </SkeletonGroup>
  );
}
