// jest-expo mocks the native side of the Expo packages. These libraries need their own mocks.
import 'react-native-gesture-handler/jestSetup';

// Metro bundles this package's source. In its CommonJS build, Babel cannot find the worklets.
jest.mock('react-native-gesture-handler', () =>
  jest.requireActual('react-native-gesture-handler/src'),
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// FlashList's own jestSetup.js replaces the list with an export that the package does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
  };
});

// The real icon component loads its font asynchronously and then updates outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// Jest has no require.context.
jest.mock('../../routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `milewright://${path}`,
  getLinkingURL: jest.fn(),
}));

// The preset's mock cannot deliver events.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const addEventListener = (type: string, listener: (status: string) => void) =>
    DeviceEventEmitter.addListener(`AppState.${type}`, listener);
  return { default: { currentState: 'active', addEventListener } };
});
