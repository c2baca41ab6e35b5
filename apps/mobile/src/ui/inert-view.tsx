import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type InertViewProps = ViewProps & { inert: boolean };

/**
 * While `inert`, hides its content from screen readers. On the web the attribute of that name also
 * removes the content from the tab order.
 */
export function InertView(props: InertViewProps): ReactNode {
  return <View {...props} aria-hidden={props.inert} collapsable={false} />;
}
