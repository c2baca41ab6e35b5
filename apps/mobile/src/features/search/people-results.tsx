import type { Person } from '@wayword/contract/user';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/ui/button';
import { SectionLabel } from '@/ui/section-label';

import { useStyles } from './search-screen.styles';

const COLLAPSED_COUNT = 2;

export function PeopleResults({ people }: { people: Person[] }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (people.length === 0) return null;

  const visiblePeople = isExpanded ? people : people.slice(0, COLLAPSED_COUNT);
  return (
    <View style={styles.section}>
      <SectionLabel>People</SectionLabel>
      {visiblePeople.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
      {visiblePeople.length < people.length && (
        <Button
          label="More people"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
