import { opacity } from '@wayword/tokens';
import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import type { TouchableProps } from './touchable';
import { useStyles } from './touchable.styles';

const dataSet = { touchable: '' };
const pressedStyle = document.createElement('style');
pressedStyle.textContent = `[data-touchable]:active:not([aria-disabled]) { opacity: ${opacity.pressed} }`;
document.head.append(pressedStyle);

/** Only `role="button"` renders an element that the browser itself presses by keyboard. */
function pressByKeyboard(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, currentTarget } = event;
  const isPressKey = key === 'Enter' || (key === ' ' && currentTarget.role !== 'link');
  if (!isPressKey || currentTarget instanceof HTMLButtonElement) return;
  event.preventDefault();
  if (!repeat) currentTarget.click();
}

/**
 * Gives press feedback with CSS, because a browser's `Pressable` renders on each hover, focus and
 * press. Of the press callbacks, it supports only `onPress`.
 */
export function Touchable({ style, disabled, onPress, ...viewProps }: TouchableProps): ReactNode {
  const styles = useStyles();

  function handleClick(event: MouseEvent & GestureResponderEvent): void {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }

  // React Native's types lack these props of react-native-web.
  const browserProps = { dataSet, onClick: handleClick, onKeyDown: pressByKeyboard };
  return (
    <View
      role="button"
      tabIndex={disabled ? -1 : 0}
      {...viewProps}
      {...browserProps}
      aria-disabled={disabled ?? undefined}
      style={[styles.target, styles.browserTarget, style, disabled && styles.disabled]}
    />
  );
}
