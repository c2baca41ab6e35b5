import { useAdapters } from '@/lib/runtime/runtime-context';

import { useOpenLink } from './use-open-link';

/** Returns a function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { apiUrl } = useAdapters();
  const openLink = useOpenLink();
  return (page) => openLink(`${apiUrl}/${page}`);
}
