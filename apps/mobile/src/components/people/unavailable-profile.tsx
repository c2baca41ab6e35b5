import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { navigateBack } from '@/ui/navigate-back';

export function UnavailableProfile(): ReactNode {
  return (
    <EmptyState
      icon={UserRoundX}
      title="This profile isn’t available"
      message="It may have been removed, or hidden from you."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
