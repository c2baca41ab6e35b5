import { openInMaps, type MapDestination } from '@/lib/device/open-in-maps';
import { useToast } from '@/ui/toast';

/** Returns `openInMaps`, with a toast for a device that has no maps app. */
export function useOpenInMaps(): (destination: MapDestination) => void {
  const showToast = useToast();
  return (destination) =>
    openInMaps(destination).catch(() => showToast('We couldn’t find a maps app to open.'));
}
