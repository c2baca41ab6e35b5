import { budgetLabels } from '@wayword/contract/fields';
import { getPostHeading, type Post } from '@wayword/contract/post';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { SyncMark } from '../sync/sync-mark';
import { useStyles } from './post-card.styles';
import { PostCover } from './post-cover';
import { formatBudgetSymbol } from './post-labels';
import { PostSaveButton } from './post-save-button';

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const { id, author, budgetBand } = post;
  const isDraft = post.status === 'draft';

  return (
    <Card role="article" padded={false}>
      <Touchable
        onPress={() =>
          router.navigate(isDraft && post.type === 'guide' ? `/guides/${id}/edit` : `/posts/${id}`)
        }
        style={styles.body}
      >
        <PostCover post={post} />
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={post.type === 'ask' ? 5 : 3}>
            {getPostHeading(post) || 'Untitled'}
          </Text>
          <View style={styles.place}>
            <Text variant="caption" numberOfLines={1} style={styles.truncated}>
              {post.city}
            </Text>
            {budgetBand && (
              <>
                <Text aria-hidden variant="caption">
                  ·
                </Text>
                <Text
                  role="img"
                  aria-label={budgetLabels[budgetBand]}
                  variant="caption"
                  weight={700}
                  color="success"
                >
                  {formatBudgetSymbol(budgetBand)}
                </Text>
              </>
            )}
          </View>
          {(isDraft || post.visibility === 'private') && (
            <Tag
              label={isDraft ? 'Draft' : 'Private'}
              icon={isDraft ? Pencil : Lock}
              background="sunken"
              style={styles.mark}
            />
          )}
        </View>
      </Touchable>
      <View style={styles.syncMark}>
        <SyncMark subjectId={id} />
      </View>
      <View style={styles.footer}>
        <Touchable onPress={() => router.navigate(`/users/${author.id}`)} style={styles.author}>
          <Avatar name={author.displayName} url={author.avatarUrl} size="xs" />
          <Text variant="caption" numberOfLines={1} style={styles.truncated}>
            {author.displayName}
          </Text>
        </Touchable>
        {!isDraft && <PostSaveButton post={post} />}
      </View>
    </Card>
  );
});
