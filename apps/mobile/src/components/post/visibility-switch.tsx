import type { Post } from '@wayword/contract/post';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/ui/switch-row';

type VisibilitySwitchProps = {
  value: Post['visibility'];
  onChange: (visibility: Post['visibility']) => void;
};

export function VisibilitySwitch({ value, onChange }: VisibilitySwitchProps): ReactNode {
  return (
    <SwitchRow
      label="Share with everyone"
      description={
        value === 'public' ? 'It shows in the feed and in search.' : 'Private: only you can see it.'
      }
      value={value === 'public'}
      onValueChange={(isPublic) => onChange(isPublic ? 'public' : 'private')}
    />
  );
}
