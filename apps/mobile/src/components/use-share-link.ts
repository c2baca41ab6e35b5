import { setStringAsync } from 'expo-clipboard';

import { openShareSheet } from '@/lib/device/share-sheet';
import { useToast } from '@/ui/toast';

export type OutgoingLink = { url: string; message: string };

export function formatOutgoingLink({ url, message }: OutgoingLink): string {
  return `${message} ${url}`;
}

/** Returns a function that copies `url` to the clipboard and shows the outcome in a toast. */
export function useCopyLink(): (url: string) => Promise<void> {
  const showToast = useToast();
  return async function copyLink(url) {
    const isCopied = await setStringAsync(url);
    showToast(isCopied ? 'Link copied' : 'The link couldn’t be copied.');
  };
}

/** Returns a function that opens the share sheet, or copies the link where there is none. */
export function useShareLink(): (link: OutgoingLink) => Promise<void> {
  const copyLink = useCopyLink();
  return async function shareLink(link) {
    const isOpened = await openShareSheet(formatOutgoingLink(link));
    if (!isOpened) await copyLink(link.url);
  };
}
