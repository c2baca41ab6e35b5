import type { Photo } from '@wayword/contract/photo';
import type { Post } from '@wayword/contract/post';
import { normalizeLine, truncateText } from '@wayword/contract/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AirmailStripe } from '@/ui/airmail-stripe';
import { Poster } from '@/ui/poster';
import { Postmark } from '@/ui/postmark';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { PhotoImage } from '../photos/photo-image';
import { useStyles } from './post-cover.styles';
import { formatPostKind } from './post-kind';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 4 / 3;
const EXCERPT_LENGTH = 240;

function getAspectRatio(photo: Photo | undefined): number {
  if (!photo) return 1;
  return Math.min(Math.max(photo.width / photo.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The top of a post card: an airmail edge, a postmarked note, or a picture. */
export function PostCover({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const kind = formatPostKind(post);
  const [photo] = post.photos;

  if (post.type === 'ask') {
    return (
      <>
        <AirmailStripe />
        <Text variant="overline" color="airmail" style={styles.askKind}>
          {kind}
        </Text>
      </>
    );
  }

  if (post.type === 'tip' && !photo) {
    return (
      <View style={styles.note}>
        <View style={styles.noteHeader}>
          <Tag label={kind} style={styles.noteTag} />
          {post.country && <Postmark code={post.country} />}
        </View>
        {post.body ? (
          <Text variant="bodySmall" color="textStrong" numberOfLines={5} style={styles.noteText}>
            {truncateText(normalizeLine(post.body), EXCERPT_LENGTH)}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <View style={[styles.picture, { aspectRatio: getAspectRatio(photo) }]}>
      {photo ? (
        <PhotoImage url={photo.cardUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <Poster seed={post.city} country={post.country} style={StyleSheet.absoluteFill} />
      )}
      <Tag label={kind} />
    </View>
  );
}
