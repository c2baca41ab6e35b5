import { openLink } from '@/lib/device/open-link';
import { useAdapters } from '@/lib/runtime/runtime-context';

/** Returns a function that opens one of the server's legal pages in the browser. */
export function useOpenLegalPage(): (page: 'terms' | 'privacy') => Promise<void> {
  const { apiUrl } = useAdapters();
  return (page) => openLink(`${apiUrl}/${page}`);
}
