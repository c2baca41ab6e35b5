import type { ReactNode } from 'react';

import { Text, type TextProps } from './text';

export function SectionLabel(props: Omit<TextProps, 'variant'>): ReactNode {
  return <Text role="heading" aria-level={2} variant="overline" {...props} />;
}
