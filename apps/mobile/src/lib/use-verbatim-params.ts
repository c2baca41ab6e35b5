import { useRoute } from 'expo-router';

/**
 * The route's parameters, decoded exactly once. `useLocalSearchParams` decodes them a second time,
 * which changes a shared link that holds an escape such as "%26".
 */
export function useVerbatimParams(): Record<string, string | undefined> {
  const entries = Object.entries(useRoute().params ?? {});
  return Object.fromEntries(entries.filter(([, value]) => typeof value === 'string'));
}
