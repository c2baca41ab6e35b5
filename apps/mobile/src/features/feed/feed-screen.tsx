import type { ReactNode } from 'react';

import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Wordmark } from '@/ui/wordmark';

export function FeedScreen(): ReactNode {
  return (
    <Screen width="wide">
      <Header leading="none">
        <Wordmark />
      </Header>
    </Screen>
  );
}
