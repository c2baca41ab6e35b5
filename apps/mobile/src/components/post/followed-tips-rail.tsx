import type { Post } from '@wayword/contract/post';
import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFollowedCityTips } from '@/lib/posts/post-hooks';
import { SectionLabel } from '@/ui/section-label';

import { useSearchText } from '../use-search-text';
import { CompactTipCard } from './compact-tip-card';
import { useStyles } from './followed-tips-rail.styles';

type FollowedTipsRailProps = {
  city: string;
  country?: string | null;
  /** Replaces each tip's save button. */
  renderAction?: (tip: Post) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Renders nothing without tips. Place it inside the gutter: the rail extends to the edges. */
export function FollowedTipsRail({
  city,
  country,
  renderAction,
  style,
}: FollowedTipsRailProps): ReactNode {
  const styles = useStyles();
  const { items: tips } = useFollowedCityTips({ city: useSearchText(city), country });
  if (tips.length === 0) return null;

  return (
    <View style={[styles.section, style]}>
      <SectionLabel>From people you follow</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.rail}
        contentContainerStyle={styles.railContent}
      >
        {tips.map((tip) => (
          <CompactTipCard key={tip.id} tip={tip} action={renderAction?.(tip)} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}
