import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('@shopify/flash-list/jestSetup');

configure({ asyncUtilTimeout: 5_000 });

// Real files and SQLite answer between a test's actions, so React renders on its own scheduler, as on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
