import { useMemo } from 'react';

import { useRuntime } from '../runtime/runtime-context';
import type { Services } from '../runtime/services';
import { selectAccountId } from '../session/session-slice';
import { getAccountPrefix, openRecords, type RecordStorage } from '../storage/record-storage';
import { useAppSelector } from '../store/use-app-selector';

type Draft<Values> = {
  /** What was stored when the form opened. */
  initialDraft: Values | undefined;
  saveDraft(values: Values): void;
  clearDraft(): void;
};

function openDraft<Values>(
  { adapters, store }: Services,
  accountId: string | undefined,
  key: string,
): Draft<Values> {
  /** A form that saves as it unmounts must not write after its account has signed out. */
  function openDraftRecords(): RecordStorage<Values> | undefined {
    if (!accountId || accountId !== selectAccountId(store.getState())) return undefined;
    return openRecords(adapters.keyValueStorage, getAccountPrefix(accountId, 'drafts'));
  }

  return {
    initialDraft: openDraftRecords()?.read(key),
    saveDraft(values) {
      try {
        openDraftRecords()?.write(key, values);
      } catch {
        // The storage is full. The form still holds the values, and submitting it reports this.
      }
    },
    clearDraft: () => openDraftRecords()?.remove(key),
  };
}

/** A form's unsent values, stored as JSON for the signed-in account. Saving causes no render. */
export function useDraft<Values>(key: string): Draft<Values> {
  const { services } = useRuntime();
  const accountId = useAppSelector(selectAccountId);
  return useMemo(() => openDraft<Values>(services, accountId, key), [accountId, key, services]);
}
