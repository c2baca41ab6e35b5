import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

type KeyboardAvoiderProps = ViewProps & {
  /** Safe-area padding at the bottom of the content, which the keyboard may cover. */
  bottomInset: number;
};

/**
 * Must start at the top of the window. Android needs padding as iOS does, because an edge-to-edge
 * window is not resized for the keyboard.
 */
export function KeyboardAvoider({ bottomInset, ...viewProps }: KeyboardAvoiderProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...viewProps} />
  );
}
