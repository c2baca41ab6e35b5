import type { ReactNode } from 'react';

import { IconButton } from '@/ui/icon-button';
import type { TouchableProps } from '@/ui/touchable';

import { GripIcon } from './grip-icon';
import type { HandleProps } from './item-row';

type MoveButtonProps = Omit<HandleProps, 'itemId'> &
  Pick<TouchableProps, 'delayLongPress' | 'onLongPress' | 'onPointerDown' | 'style'>;

/** The grip that a drag starts from. A tap, a keyboard or a screen reader opens the move sheet. */
export function MoveButton({ title, onOpenSheet, ...dragProps }: MoveButtonProps): ReactNode {
  return (
    <IconButton
      {...dragProps}
      icon={GripIcon}
      color="textMuted"
      label={`Move: ${title}`}
      onPress={() => onOpenSheet('move')}
    />
  );
}
