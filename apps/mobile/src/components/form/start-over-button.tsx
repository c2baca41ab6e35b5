import type { ReactNode } from 'react';

import { HeaderButton } from '@/ui/header-button';
import { useGuardedClose } from '@/ui/use-discard-guard';

/** Asks for confirmation before it calls `onDiscard`. */
export function StartOverButton({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const requestDiscard = useGuardedClose(true, onDiscard);
  return <HeaderButton label="Start over" variant="text" onPress={requestDiscard} />;
}
