import { useCallback } from 'react';

import { useRuntime } from '../runtime/runtime-context';
import { useAppSelector } from '../store/use-app-selector';
import { setPreference } from './preference-actions';
import type { PreferenceName, Preferences } from './preferences-slice';

export function usePreference<Name extends PreferenceName>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { services } = useRuntime();
  const value = useAppSelector((state) => state.preferences[name]);
  const setValue = useCallback(
    (nextValue: Preferences[Name]) => setPreference(services, name, nextValue),
    [name, services],
  );
  return [value, setValue];
}
