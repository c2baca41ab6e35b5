import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './button';
import { useStyles } from './header.styles';

/** A labelled button for the end of a header's `actions`, aligned to the gutter. */
export function HeaderButton(props: Omit<ButtonProps, 'size' | 'style'>): ReactNode {
  const styles = useStyles();
  return <Button {...props} size="small" style={styles.button} />;
}
