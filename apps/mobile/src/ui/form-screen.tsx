import type { ReactNode } from 'react';

import { Header, type HeaderProps } from './header';
import { Screen, type ScreenProps } from './screen';

type FormScreenProps = Pick<
  HeaderProps,
  'title' | 'leading' | 'fallbackHref' | 'onBack' | 'actions'
> &
  Pick<ScreenProps, 'banner' | 'footer' | 'children'>;

/** A scrolling column of fields under a header with Close. Put the submit button in `footer`. */
export function FormScreen({
  title,
  leading = 'close',
  fallbackHref,
  onBack,
  actions,
  ...screenProps
}: FormScreenProps): ReactNode {
  return (
    <Screen
      scroll
      header={
        <Header
          title={title}
          leading={leading}
          fallbackHref={fallbackHref}
          onBack={onBack}
          actions={actions}
        />
      }
      {...screenProps}
    />
  );
}
