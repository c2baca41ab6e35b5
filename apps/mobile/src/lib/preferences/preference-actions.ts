import type { Services } from '../runtime/services';
import { selectAccountId } from '../session/session-slice';
import {
  DEVICE_PREFIX,
  getAccountPrefix,
  openRecords,
  type RecordStorage,
} from '../storage/record-storage';
import {
  defaultPreferences,
  preferencesChanged,
  type PreferenceName,
  type Preferences,
} from './preferences-slice';

/** These are needed before sign-in. Every other preference belongs to one account. */
const devicePreferenceNames: PreferenceName[] = ['appearance', 'resumeLink'];

function openPreferenceRecords(
  { adapters, store }: Services,
  name: PreferenceName,
): RecordStorage<unknown> | undefined {
  const storage = adapters.keyValueStorage;
  if (devicePreferenceNames.includes(name)) return openRecords(storage, DEVICE_PREFIX);
  const accountId = selectAccountId(store.getState());
  return accountId ? openRecords(storage, getAccountPrefix(accountId, 'preferences')) : undefined;
}

export function loadPreferences(services: Services): void {
  const entries = Object.entries(defaultPreferences).map(([name, defaultValue]) => {
    const records = openPreferenceRecords(services, name as PreferenceName);
    return [name, records?.read(name) ?? defaultValue];
  });
  services.store.dispatch(preferencesChanged(Object.fromEntries(entries)));
}

export function setPreference<Name extends PreferenceName>(
  services: Services,
  name: Name,
  value: Preferences[Name],
): void {
  openPreferenceRecords(services, name)?.write(name, value);
  services.store.dispatch(preferencesChanged({ [name]: value }));
}

/** Clears the device's preferences that say what its last user did. */
export function clearPersonalPreferences(services: Services): void {
  setPreference(services, 'resumeLink', null);
}
