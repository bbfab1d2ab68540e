// Native UI libraries need these mocks in order to render. The app's own modules are never mocked.
require('react-native-gesture-handler/jestSetup');

jest.mock('expo-video', () => require('./expoVideoMock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
