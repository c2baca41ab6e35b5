import type { Post } from '@wayword/contract/post';
import { useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';

import { hasErrorCode } from '@/lib/api/api-error';
import { usePost } from '@/lib/posts/post-hooks';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { FormScreen } from '@/ui/form-screen';
import { navigateBack } from '@/ui/navigate-back';
import { SkeletonRows } from '@/ui/skeleton';

type AskLoaderProps = {
  /** The header's title while there is no ask. */
  title: string;
  children: (ask: Post) => ReactNode;
};

/** Loads the ask that the route's `id` names, and renders its loading and error states. */
export function AskLoader({ title, children }: AskLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: post, isLoading, error, refetch } = usePost(id);
  if (post?.type === 'ask') return children(post);

  function renderState(): ReactNode {
    if (isLoading) return <SkeletonRows />;
    if (error && !hasErrorCode(error, 'not_found'))
      return <ErrorState message={error.message} onRetry={refetch} />;
    return (
      <EmptyState
        icon={MailX}
        title="This ask isn’t here"
        message="It may have been deleted or taken off the feed."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  return <FormScreen title={title}>{renderState()}</FormScreen>;
}
