import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoGallery } from '@/components/photos/photo-gallery';
import { CompactTipCard } from '@/components/post/compact-tip-card';
import { InertView } from '@/ui/inert-view';
import { Text } from '@/ui/text';

import type { SectionFormValues } from './guide-form-values';
import { useStyles } from './guide-stop.styles';

type GuideStopProps = {
  section: SectionFormValues;
  number: number;
  isLast: boolean;
  isPreview: boolean;
};

/** One numbered section, joined to the next by a line. */
export function GuideStop({ section, number, isLast, isPreview }: GuideStopProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <View style={styles.numberColumn}>
        <View style={styles.number}>
          <Text variant="label" weight={700} color="action" allowFontScaling={false}>
            {number}
          </Text>
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        {section.heading ? (
          <Text role="heading" aria-level={2} variant="heading">
            {section.heading}
          </Text>
        ) : null}
        {section.body ? <Text selectable>{section.body}</Text> : null}
        <PhotoGallery
          photos={section.photos}
          subject={section.heading || `Stop ${number}`}
          style={styles.gallery}
        />
        {section.tip && (
          <InertView inert={isPreview} style={isPreview && styles.previewTip}>
            <CompactTipCard tip={section.tip} action={isPreview ? <View /> : undefined} />
          </InertView>
        )}
      </View>
    </View>
  );
}
