import type { ReactNode } from 'react';

import { Text } from './text';

export function Wordmark({ size = 'small' }: { size?: 'small' | 'large' }): ReactNode {
  const variant = size === 'large' ? 'hero' : 'wordmark';
  return (
    <Text role="heading" aria-label="Wayword" variant={variant} allowFontScaling={false}>
      way
      <Text variant={variant} color="action" allowFontScaling={false}>
        word
      </Text>
    </Text>
  );
}
