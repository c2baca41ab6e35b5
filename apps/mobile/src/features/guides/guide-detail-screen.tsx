import type { PostDetail } from '@wayword/contract/post';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { PostFootnote } from '@/components/post/post-footnote';
import { PostHeader } from '@/components/post/post-header';
import { PostSaveFooter } from '@/components/post/post-save-footer';
import { PostSyncStatus } from '@/components/post/post-sync-status';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { GuideArticle } from './guide-article';
import { createGuideFormValues } from './guide-form-values';

export function GuideDetailScreen({ guide }: { guide: PostDetail }): ReactNode {
  const isDraft = guide.status === 'draft';
  return (
    <Screen
      header={<PostHeader post={guide} />}
      banner={<OfflineBanner />}
      footer={
        isDraft ? (
          <Button
            label="Keep writing"
            icon={Pencil}
            onPress={() => router.replace(`/guides/${guide.id}/edit`)}
          />
        ) : (
          <PostSaveFooter post={guide} />
        )
      }
    >
      <GuideArticle
        guide={createGuideFormValues(guide)}
        byline={
          <>
            <PostFootnote post={guide} />
            <PostSyncStatus post={guide} />
            {(isDraft || guide.visibility === 'private') && (
              <Notice message={`Only you can see this ${isDraft ? 'draft' : 'guide'}.`} />
            )}
          </>
        }
      />
    </Screen>
  );
}
