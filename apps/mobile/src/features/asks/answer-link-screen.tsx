import { Redirect, useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';

import { openInAppBrowser } from '@/lib/device/in-app-browser';
import { useLinkedAskId } from '@/lib/posts/use-linked-ask-id';
import { useAdapters } from '@/lib/runtime/runtime-context';
import { EmptyState } from '@/ui/empty-state';
import { FormScreen } from '@/ui/form-screen';
import { SkeletonRows } from '@/ui/skeleton';
import { useToast } from '@/ui/toast';

/** Opens the ask if the user may see it. Anyone else answers on its page, which needs no account. */
export function AnswerLinkScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { apiUrl } = useAdapters();
  const showToast = useToast();
  const askId = useLinkedAskId(token);
  if (askId) return <Redirect href={`/posts/${askId}`} />;

  function openAnswerPage(): void {
    openInAppBrowser(`${apiUrl}/a/${encodeURIComponent(token)}`).catch(() =>
      showToast('The page didn’t open. Copy the link into a browser instead.'),
    );
  }

  return (
    <FormScreen title="Answer an ask">
      {askId === undefined ? (
        <SkeletonRows count={2} />
      ) : (
        <EmptyState
          icon={MailOpen}
          title="A friend wants your tips"
          message="Read their question and answer it in a minute. You don’t need an account."
          action={{ label: 'Read and answer', onPress: openAnswerPage }}
        />
      )}
    </FormScreen>
  );
}
