import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { EmptyState } from './empty-state';

type ErrorStateProps = { title?: string; message: string; onRetry: () => void };

export function ErrorState({
  title = 'That didn’t load',
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
