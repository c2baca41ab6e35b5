import { getPostHeading, type Post } from '@wayword/contract/post';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoGallery } from '@/components/photos/photo-gallery';
import { formatPlace } from '@/components/place/place-text';
import { PostFootnote } from '@/components/post/post-footnote';
import { PostHeader } from '@/components/post/post-header';
import { PostSaveFooter } from '@/components/post/post-save-footer';
import { PostSyncStatus } from '@/components/post/post-sync-status';
import { OfflineBanner } from '@/components/sync/offline-banner';
import { Card } from '@/ui/card';
import { Postmark } from '@/ui/postmark';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { useStyles } from './tip-detail-screen.styles';
import { TipFacts } from './tip-facts';
import { TipLocation } from './tip-location';

export function TipDetailScreen({ tip }: { tip: Post }): ReactNode {
  const styles = useStyles();
  const heading = getPostHeading(tip);
  return (
    <Screen
      scroll
      padded={false}
      header={<PostHeader post={tip} />}
      banner={<OfflineBanner />}
      footer={<PostSaveFooter post={tip} />}
    >
      <PhotoGallery photos={tip.photos} subject={heading} />
      <View style={styles.content}>
        <PostSyncStatus post={tip} />
        <TipFacts tip={tip} />
        <View style={styles.headings}>
          <Text role="heading" variant="title">
            {heading}
          </Text>
          <Text color="textMuted">{formatPlace(tip)}</Text>
        </View>
        {tip.photos.length > 0 ? (
          <Text selectable variant="lead">
            {tip.body}
          </Text>
        ) : (
          <Card variant="note" style={styles.note}>
            {tip.country && <Postmark code={tip.country} style={styles.postmark} />}
            <Text selectable variant="lead" color="textStrong">
              {tip.body}
            </Text>
          </Card>
        )}
        <PostFootnote post={tip} />
        <TipLocation tip={tip} />
      </View>
    </Screen>
  );
}
