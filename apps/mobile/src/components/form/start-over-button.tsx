import type { ReactNode } from 'react';

import { HeaderButton } from '@/ui/header-button';
import { useDiscardConfirmation } from '@/ui/use-discard-guard';

/** Asks for confirmation before it calls `onDiscard`. */
export function StartOverButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const confirmDiscard = useDiscardConfirmation();

  async function requestDiscard(): Promise<void> {
    if (await confirmDiscard()) onDiscard();
  }

  return <HeaderButton label="Start over" variant="text" onPress={requestDiscard} />;
}
