import type { Post } from '@wayword/contract/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { selectSyncStatus } from '@/lib/outbox/outbox-selectors';
import { useAppSelector } from '@/lib/store/use-app-selector';
import { Field } from '@/ui/field';

import { SyncMark } from '../sync/sync-mark';

/** The progress of a post's photo uploads while they run, and its sync mark otherwise. */
export function PostSyncStatus({ post }: { post: Post }): ReactNode {
  const isOnline = useIsOnline();
  const queuedCount = useAppSelector(
    (state) => post.photos.filter(({ id }) => selectSyncStatus(state, id) === 'waiting').length,
  );
  if (!isOnline || queuedCount === 0) return <SyncMark subjectId={post.id} />;

  const uploadedCount = post.photos.length - queuedCount;
  return (
    <Field hint={`Uploading photo ${uploadedCount + 1} of ${post.photos.length}`}>
      <View>
        <ProgressBar aria-label="Photos uploaded" progress={uploadedCount / post.photos.length} />
      </View>
    </Field>
  );
}
