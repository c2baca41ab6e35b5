import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './card.styles';
import { Touchable } from './touchable';

type CardProps = ViewProps & {
  variant?: 'plain' | 'note';
  /** Set to false for content that reaches the card's edges. */
  padded?: boolean;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
};

export function Card({
  variant = 'plain',
  padded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], padded && styles.padded, style];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}
