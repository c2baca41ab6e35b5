import Plus from 'lucide-react-native/icons/plus';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { useSessionStatus } from '@/lib/session/session-hooks';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';

import { NewTripSheet } from '../trip/new-trip-sheet';
import type { SaveRequest } from './save-request';
import { SaveTargetList } from './save-target-list';
import { getDistinctSources } from './save-targets';
import { useSaveSources } from './use-save-sources';
import { SaveToTripContext } from './use-save-to-trip';

/** Hosts the app's one save sheet, so that the cards of a long list carry none of their own. */
export function SaveToTripProvider({ children }: PropsWithChildren): ReactNode {
  // Undefined until the first save, so that the app starts without loading the sheets.
  const [request, setRequest] = useState<SaveRequest | null>();
  const isSignedIn = useSessionStatus() === 'signedIn';
  if (request && !isSignedIn) setRequest(null);
  return (
    <SaveToTripContext value={setRequest}>
      {children}
      {isSignedIn && request !== undefined && (
        <SaveSheets request={request} onClose={() => setRequest(null)} />
      )}
    </SaveToTripContext>
  );
}

type SaveSheetsProps = { request: SaveRequest | null; onClose: () => void };

function SaveSheets({ request, onClose }: SaveSheetsProps): ReactNode {
  const saveSources = useSaveSources();
  const [isCreatingTrip, setIsCreatingTrip] = useState(false);

  function saveToNewTrip(id: string, title: string): void {
    onClose();
    if (request) saveSources({ id, title }, getDistinctSources(request));
  }

  return (
    <>
      <Sheet
        title={request && request.sources.length > 1 ? 'Save all to a trip' : 'Save to a trip'}
        visible={request !== null && !isCreatingTrip}
        onClose={onClose}
        footer={
          <Button
            label="New trip"
            icon={Plus}
            variant="tonal"
            onPress={() => setIsCreatingTrip(true)}
          />
        }
      >
        {request && <SaveTargetList request={request} onDone={onClose} />}
      </Sheet>
      <NewTripSheet
        visible={isCreatingTrip}
        place={request ?? undefined}
        onClose={() => setIsCreatingTrip(false)}
        onCreate={saveToNewTrip}
      />
    </>
  );
}
