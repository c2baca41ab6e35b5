import type { ItemChanges } from '@wayword/contract/trip-item';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactNode } from 'react';

import { useActions } from '@/lib/runtime/use-actions';
import { ActionMenu } from '@/ui/action-menu';
import { playLightHaptic } from '@/ui/haptics';

import { ItemFormSheet } from './item/item-form-sheet';
import { emptyItemValues } from './item/item-form-values';
import type { Plan } from './plan/use-plan';

type AddSheetsProps = {
  plan: Plan;
  visible: boolean;
  onClose: () => void;
  onAdd: (itemId: string) => void;
};

/** The menu of ways to add to a trip, and the note form that it opens. */
export function AddSheets({ plan, visible, onClose, onAdd }: AddSheetsProps): ReactNode {
  const actions = useActions();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const { trip, currentDay } = plan;

  function addNote(values: ItemChanges): void {
    const itemId = actions.addItem(trip.id, { ...values, sourceType: 'note' });
    setIsWritingNote(false);
    playLightHaptic();
    onAdd(itemId);
  }

  return (
    <>
      <ActionMenu
        visible={visible}
        title={`Add to ${trip.title}`}
        onClose={onClose}
        actions={[
          {
            label: 'Write a note',
            description: 'A place you heard of, or something to remember',
            icon: StickyNote,
            hue: 'orange',
            onPress: () => setIsWritingNote(true),
          },
          {
            label: 'Paste a link',
            description: 'An article, a menu or a map link',
            icon: Link,
            hue: 'blue',
            onPress: () => router.navigate(`/save?tripId=${trip.id}`),
          },
          {
            label: 'Paste a friend’s message',
            description: 'Each line becomes a tip',
            icon: MessageCircle,
            hue: 'pink',
            onPress: () => router.navigate(`/paste-message?tripId=${trip.id}`),
          },
          {
            label: 'Import places',
            description: 'From Google Maps, Mapstr, KML or GPX',
            icon: FileUp,
            hue: 'green',
            onPress: () => router.navigate(`/trips/${trip.id}/import`),
          },
          {
            label: 'Find tips on Wayword',
            description: `What travellers loved in ${trip.destination}`,
            icon: Search,
            hue: 'violet',
            onPress: () =>
              router.navigate({ pathname: '/search', params: { place: trip.destination } }),
          },
        ]}
      />
      <ItemFormSheet
        visible={isWritingNote}
        title="New note"
        submitLabel="Add to trip"
        plan={plan}
        initialValues={{ ...emptyItemValues, day: currentDay }}
        onSubmit={addNote}
        onClose={() => setIsWritingNote(false)}
      />
    </>
  );
}
