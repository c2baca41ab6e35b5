import { memo, type FunctionComponent, type NamedExoticComponent } from 'react';

/** Skips the renders of a sheet that stays closed, whatever its other props are. */
export function memoWhileHidden<Props extends { visible: boolean }>(
  Component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(Component, (previous, next) => !previous.visible && !next.visible);
}
