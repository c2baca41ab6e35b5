import { getPostHeading, type Post } from '@wayword/contract/post';
import { categoryHueNames } from '@wayword/tokens';
import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';

import { PagedList } from '@/components/paged-list';
import { categoryIcons } from '@/components/post/post-labels';
import { useUserPosts } from '@/lib/posts/post-hooks';
import { useMe } from '@/lib/session/session-hooks';
import { EmptyState } from '@/ui/empty-state';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { PickerField } from '@/ui/picker-field';
import { Sheet } from '@/ui/sheet';

type LinkedTipFieldProps = { tip: Post | null; onChange: (tip: Post | null) => void };

export function LinkedTipField({ tip, onChange }: LinkedTipFieldProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const me = useMe();
  const ownTips = useUserPosts(isPicking ? me.id : undefined, { type: 'tip' });

  function selectTip(selectedTip: Post): void {
    setIsPicking(false);
    onChange(selectedTip);
  }

  function openTipComposer(): void {
    setIsPicking(false);
    router.navigate('/tips/new');
  }

  return (
    <>
      <PickerField
        label="Linked tip (optional)"
        icon={Link}
        value={tip && getPostHeading(tip)}
        placeholder="Choose one of your tips"
        hint={tip?.visibility === 'private' ? 'Readers won’t see a private tip.' : undefined}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      <Sheet tall visible={isPicking} title="Link a tip" onClose={() => setIsPicking(false)}>
        <PagedList
          list={ownTips}
          renderItem={({ item }) => (
            <ListRow
              leading={
                <IconTile
                  icon={categoryIcons[item.category]}
                  hue={categoryHueNames[item.category]}
                />
              }
              title={getPostHeading(item)}
              subtitle={item.city}
              onPress={() => selectTip(item)}
            />
          )}
          emptyState={
            isPicking && (
              <EmptyState
                icon={MapPin}
                title="No tips yet"
                message="Link a tip, and readers can save that stop straight into their trip."
                action={{ label: 'Share a tip', onPress: openTipComposer }}
              />
            )
          }
        />
      </Sheet>
    </>
  );
}
