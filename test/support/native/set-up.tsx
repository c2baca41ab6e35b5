/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these factories above imports. */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The router's testing library installs Reanimated's mock, which lacks what the reorderable list uses.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useAnimatedRef: () => jest.fn(),
  useComposedEventHandler: () => jest.fn(),
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array: Uint8Array) => require('node:crypto').randomFillSync(array),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function MapView({ ref, ...props }: any) {
    useImperativeHandle(ref, () => ({
      animateToRegion: jest.fn(),
      animateCamera: jest.fn(),
      fitToCoordinates: jest.fn(),
    }));
    return <View testID="map" {...props} />;
  }

  function Marker(props: object) {
    return <View testID="map-marker" {...props} />;
  }

  return { __esModule: true, default: MapView, Marker };
});

// FlashList renders no rows until it has measured them, and nothing has a size in Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 60 }),
  };
});
