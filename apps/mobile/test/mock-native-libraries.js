// Each library's own Jest mock. The libraries behind src/platform are replaced by dev/fakes instead.
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@lodev09/react-native-true-sheet', () => require('@lodev09/react-native-true-sheet/mock'));
jest.mock('react-native-enriched-markdown', () => require('react-native-enriched-markdown/jest'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
