import { budgetLabels } from '@wayword/contract/fields';
import { formatQuantity } from '@wayword/contract/text';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { formatPlace } from '@/components/place/place-text';
import { joinFacts } from '@/lib/text-direction';
import { AirmailStripe } from '@/ui/airmail-stripe';
import { Poster } from '@/ui/poster';
import { Text } from '@/ui/text';

import { useStyles } from './guide-article.styles';
import { hasSectionContent, type GuideFormValues } from './guide-form-values';
import { GuideStop } from './guide-stop';

type GuideArticleProps = {
  guide: GuideFormValues;
  /** Linked tips are shown, but cannot be opened or saved. */
  isPreview?: boolean;
  /** Rendered below the title. */
  byline?: ReactNode;
};

/** A guide as readers see it, shared by the reading screen and the editor's preview. */
export function GuideArticle({ guide, isPreview = false, byline }: GuideArticleProps): ReactNode {
  const styles = useStyles();
  const { cover, place } = guide;
  const sections = guide.sections.filter(hasSectionContent);
  const facts = [
    place.city && formatPlace(place),
    sections.length > 0 && formatQuantity(sections.length, 'stop'),
    guide.budgetBand && budgetLabels[guide.budgetBand],
  ];

  const header = (
    <>
      <View style={styles.cover}>
        {cover ? (
          <>
            <PhotoImage url={cover.cardUrl} style={StyleSheet.absoluteFill} />
            <PhotoImage url={cover.url} style={StyleSheet.absoluteFill} />
          </>
        ) : (
          <Poster seed={place.city} country={place.country} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <AirmailStripe />
      <View style={styles.introduction}>
        <Text variant="overline" color="airmail">
          {joinFacts(facts)}
        </Text>
        <Text role="heading" variant="display">
          {guide.title || 'Untitled guide'}
        </Text>
        {byline}
        {guide.body ? (
          <Text selectable variant="lead">
            {guide.body}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <FlatList
      tabIndex={0}
      data={sections}
      keyExtractor={(section) => section.sectionId}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <GuideStop
          section={item}
          number={index + 1}
          isLast={index === sections.length - 1}
          isPreview={isPreview}
        />
      )}
    />
  );
}
