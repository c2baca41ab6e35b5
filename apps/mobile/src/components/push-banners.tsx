import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/lib/runtime/runtime-context';
import { useToast } from '@/ui/toast';

/** Shows each message of the push gateway, if the entry point passed one, while the app is open. */
export function PushBanners(): null {
  const { pushGateway } = useAdapters();
  const showToast = useToast();

  useEffect(() => {
    return pushGateway?.onMessage(({ text, path }) => {
      showToast(text, { label: 'Open', onPress: () => router.navigate(path) });
    });
  }, [pushGateway, showToast]);
  return null;
}
