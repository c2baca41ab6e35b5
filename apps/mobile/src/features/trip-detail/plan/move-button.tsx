import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';

import { IconButton } from '@/ui/icon-button';
import type { TouchableProps } from '@/ui/touchable';

import type { HandleProps } from './item-row';

type MoveButtonProps = HandleProps &
  Pick<TouchableProps, 'delayLongPress' | 'onLongPress' | 'onPointerDown' | 'style'>;

/** The grip that a drag starts from. A tap, a keyboard or a screen reader opens the move sheet. */
export function MoveButton({ item, onOpenSheet, ...dragProps }: MoveButtonProps): ReactNode {
  return (
    <IconButton
      {...dragProps}
      icon={GripVertical}
      color="textMuted"
      label={`Move: ${item.title}`}
      onPress={() => onOpenSheet({ kind: 'move', item })}
    />
  );
}
