import { getPostHeading, type Post } from '@wayword/contract/post';
import { normalizeLine } from '@wayword/contract/text';
import { categoryHueNames } from '@wayword/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/ui/card';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { PhotoImage } from '../photos/photo-image';
import { useStyles } from './compact-tip-card.styles';
import { categoryIcons } from './post-labels';
import { PostSaveButton } from './post-save-button';

type CompactTipCardProps = { tip: Post; action?: ReactNode; style?: StyleProp<ViewStyle> };

export function CompactTipCard({ tip, action, style }: CompactTipCardProps): ReactNode {
  const styles = useStyles();
  const [photo] = tip.photos;
  const { displayName } = tip.author;
  return (
    <Card role="article" padded={false} style={[styles.card, style]}>
      <Touchable onPress={() => router.navigate(`/posts/${tip.id}`)} style={styles.body}>
        {photo ? (
          <PhotoImage url={photo.cardUrl} style={styles.thumbnail} />
        ) : (
          <IconTile icon={categoryIcons[tip.category]} hue={categoryHueNames[tip.category]} />
        )}
        <View style={styles.texts}>
          <Text variant="subheading" numberOfLines={1}>
            {getPostHeading(tip)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {tip.body ? `${displayName}: “${normalizeLine(tip.body)}”` : `From ${displayName}`}
          </Text>
        </View>
      </Touchable>
      {action ?? <PostSaveButton post={tip} />}
    </Card>
  );
}
