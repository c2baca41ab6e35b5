import { openLink } from '@/lib/device/open-link';
import { useToast } from '@/ui/toast';

/** Returns `openLink`, with a toast for a device that has no app for the link. */
export function useOpenLink(): (url: string) => Promise<void> {
  const showToast = useToast();
  return (url) => openLink(url).catch(() => showToast('We couldn’t find an app to open that.'));
}
