import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { styles } from './lazy-component.styles';
import { Notice } from './notice';
import { Spinner } from './spinner';

/**
 * Calls `loadComponent` on the first render. A failed download shows `failureMessage` with a retry,
 * whereas React's `lazy` would throw to the app's error boundary and never try again.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  failureMessage: string,
): ComponentType<Props> {
  return function LazyComponent(props: Props): ReactNode {
    const [loaded, setLoaded] = useState<{ Component: ComponentType<Props> }>();
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
      if (hasFailed) return;
      loadComponent().then(
        (Component) => setLoaded({ Component }),
        () => setHasFailed(true),
      );
    }, [hasFailed]);

    if (loaded) return <loaded.Component {...props} />;
    return (
      <View style={styles.placeholder}>
        {hasFailed ? (
          <Notice
            tone="error"
            message={failureMessage}
            action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
          />
        ) : (
          <Spinner />
        )}
      </View>
    );
  };
}
