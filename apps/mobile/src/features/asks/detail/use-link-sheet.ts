import type { Post } from '@wayword/contract/post';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatOutgoingLink } from '@/components/use-share-link';
import { openShareSheet } from '@/lib/device/share-sheet';
import { useSyncStatus } from '@/lib/outbox/outbox-hooks';

import { formatAskMessage } from '../ask-text';

type LinkSheetState = { isVisible: boolean; open: () => void; close: () => void };

/**
 * The composer opens an ask with the `share` parameter. The link sheet then starts open, and the
 * system share sheet opens over it once the server has created the link.
 */
export function useLinkSheet(ask: Post, isAuthor: boolean): LinkSheetState {
  const isShareRequested = useLocalSearchParams().share === 'true' && isAuthor;
  const [status, setStatus] = useState<'closed' | 'open' | 'sharing'>(
    isShareRequested ? 'sharing' : 'closed',
  );
  const { answerUrl } = ask;
  const message = formatAskMessage(ask);

  // No link will arrive for a refused ask, and the sheet would hide the reason.
  const hasSyncFailed = useSyncStatus(ask.id) === 'failed';
  if (hasSyncFailed && status === 'sharing') setStatus('closed');

  useEffect(() => {
    if (status === 'sharing' && answerUrl)
      void openShareSheet(formatOutgoingLink({ url: answerUrl, message }));
  }, [status, answerUrl, message]);

  return {
    isVisible: status !== 'closed',
    open: () => setStatus('open'),
    close() {
      setStatus('closed');
      // Otherwise reloading the web app would open the sheet again.
      if (isShareRequested) router.setParams({ share: undefined });
    },
  };
}
