import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 30_000 });

// react-native-drawer-layout reads a deprecated React Native export in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};

// The preset's AppState never emits; `returnToForeground` emits through this.
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`appState:${type}`, listener));

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({ __esModule: true, default: {} }));

jest.mock('@gorhom/bottom-sheet', () => {
  const renderScrollView = (props: object) =>
    require('react').createElement(require('react-native').ScrollView, props);
  return {
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    useBottomSheetScrollableCreator: () => renderScrollView,
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
