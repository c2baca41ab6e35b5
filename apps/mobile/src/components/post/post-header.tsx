import { getPostHeading, postTypeLabels, type Post } from '@wayword/contract/post';
import { MAX_COMPACT_TEXT_SCALE } from '@wayword/tokens';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ReportSheet } from '@/components/report-sheet';
import { useShareLink } from '@/components/use-share-link';
import { useServerConfig } from '@/lib/config/use-server-config';
import { useUser } from '@/lib/people/people-hooks';
import { usePhotoUri } from '@/lib/photos/use-photo-uri';
import { useMe } from '@/lib/session/session-hooks';
import { ActionMenu } from '@/ui/action-menu';
import { Avatar } from '@/ui/avatar';
import { Header } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { FollowButton } from '../people/follow-button';
import { useStyles } from './post-header.styles';
import { useDeletePost } from './use-delete-post';

/** The header of a post's screen: its author, and the menu of what the viewer can do with it. */
export function PostHeader({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const isOwn = useMe().id === post.authorId;
  const profile = useUser(isOwn ? undefined : post.authorId).data;
  const avatarUri = usePhotoUri(post.author.avatarUrl);
  const publicUrl = useServerConfig().data?.publicUrl;
  const shareLink = useShareLink();
  const deletePost = useDeletePost(post);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const hasPublicPage =
    post.type !== 'ask' && post.visibility === 'public' && post.status === 'published';

  return (
    <>
      <Header
        actions={
          <>
            {profile && <FollowButton user={profile} />}
            <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
          </>
        }
      >
        <Touchable
          aria-label={`${post.author.displayName}’s profile`}
          onPress={() => router.navigate(`/users/${post.authorId}`)}
          style={styles.author}
        >
          <Avatar name={post.author.displayName} url={avatarUri} size="sm" />
          <Text
            variant="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            style={styles.name}
          >
            {post.author.displayName}
          </Text>
        </Touchable>
      </Header>
      <ActionMenu
        visible={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={`${postTypeLabels[post.type]} options`}
        actions={[
          hasPublicPage &&
            publicUrl !== undefined && {
              label: 'Share a link',
              description: 'Anyone can read it, with no account.',
              icon: Share,
              onPress: () =>
                shareLink({ url: `${publicUrl}/p/${post.id}`, message: getPostHeading(post) }),
            },
          isOwn &&
            post.type !== 'ask' && {
              label: `Edit ${post.type}`,
              icon: Pencil,
              onPress: () => router.navigate(`/${post.type}s/${post.id}/edit`),
            },
          isOwn
            ? { label: `Delete ${post.type}`, icon: Trash, destructive: true, onPress: deletePost }
            : { label: `Report ${post.type}`, icon: Flag, onPress: () => setOpenSheet('report') },
        ]}
      />
      <ReportSheet
        subject={openSheet === 'report' ? { type: 'post', id: post.id } : null}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
