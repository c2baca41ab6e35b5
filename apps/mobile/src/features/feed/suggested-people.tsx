import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/person-row';
import { useSuggestedPeople } from '@/lib/people/people-hooks';
import { SectionLabel } from '@/ui/section-label';
import { SkeletonRows } from '@/ui/skeleton';

import { useStyles } from './feed-screen.styles';

const MAX_SUGGESTION_COUNT = 5;

export function SuggestedPeople(): ReactNode {
  const styles = useStyles();
  const { items: people, isLoading } = useSuggestedPeople();
  if (isLoading) return <SkeletonRows count={3} />;
  if (people.length === 0) return null;

  return (
    <View style={styles.suggestions}>
      <SectionLabel>Travellers to follow</SectionLabel>
      {people.slice(0, MAX_SUGGESTION_COUNT).map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
    </View>
  );
}
