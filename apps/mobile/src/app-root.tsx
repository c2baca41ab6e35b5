import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeContext = require.context('./app');

export function App(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
