import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Runtime } from './create-runtime';
import { RuntimeContext } from './runtime-context';

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

/** Starts `runtime`, and renders `children` once the stored session, cache and outbox are loaded. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactNode {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    const started = runtime.start();
    void started.then(() => setIsStarted(true));
    return () => void started.then((stop) => stop());
  }, [runtime]);

  if (!isStarted) return null;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.services.store}>{children}</Provider>
    </RuntimeContext>
  );
}
