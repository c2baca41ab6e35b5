import type { HueName } from '@wayword/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type MenuAction = {
  label: string;
  description?: string;
  icon: IconComponent;
  /** Draws `icon` in a tinted circle. */
  hue?: HueName;
  destructive?: boolean;
  onPress: () => void;
};

type ActionMenuProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Entries that are `false` are skipped, so `condition && action` can be listed. */
  actions: (MenuAction | false)[];
};

/** A sheet of actions. Choosing one calls `onClose`, then the action's `onPress`. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, description, icon, hue, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              icon={hue ? undefined : icon}
              leading={hue && <IconTile icon={icon} hue={hue} />}
              destructive={destructive}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
