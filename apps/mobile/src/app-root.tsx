import { ExpoRoot } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Adapters } from './lib/adapters';
import { createRuntime } from './lib/runtime/create-runtime';
import { RuntimeProvider } from './lib/runtime/runtime-provider';

const routeContext = require.context('./app');

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [runtime] = useState(() => createRuntime(adapters));
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
