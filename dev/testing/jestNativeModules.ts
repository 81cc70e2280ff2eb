import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';
import { NativeModules, TextInput } from 'react-native';

// These libraries have no native side under Jest. Each ships the mock that replaces it.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// React Native's TextInput mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

// On Android the date picker looks up its four dialogs on import, and it ships no mock for them.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// Jest has no layout, so a FlashList gets a fixed viewport and row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});
