import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './button.styles';

/** Buttons side by side. Those with `fill` share the width equally. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}
