import type { LinkPreview } from '@wayword/contract/link-preview';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../connectivity/use-is-online';
import { useActions } from '../runtime/use-actions';

/** Keeps the server from fetching every prefix of a link that is being typed. */
const DEBOUNCE_MS = 400;

export type LinkPreviewState = {
  status: 'loading' | 'loaded' | 'failed' | 'offline';
  preview?: LinkPreview;
};

export function useLinkPreview(url: string | undefined): LinkPreviewState {
  const actions = useActions();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<LinkPreviewState & { url: string }>();
  const currentResult = result?.url === url ? result : undefined;
  const isLoaded = currentResult?.status === 'loaded';

  useEffect(() => {
    if (url === undefined || !isOnline || isLoaded) return;
    let isCancelled = false;
    const timer = setTimeout(async () => {
      const preview = await actions.unfurlLink(url).catch(() => undefined);
      if (!isCancelled) setResult({ url, preview, status: preview ? 'loaded' : 'failed' });
    }, DEBOUNCE_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [actions, isLoaded, isOnline, url]);

  if (!isOnline && !isLoaded) return { status: 'offline' };
  return currentResult ?? { status: 'loading' };
}
