import { router } from 'expo-router';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen scroll header={<Header title="Not found" />}>
      <EmptyState
        icon={MailQuestionMark}
        title="Address unknown"
        message="There’s nothing at this link. It may be mistyped or out of date."
        action={{ label: 'Go to the feed', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
