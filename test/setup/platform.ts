import { cleanup, configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TEST_NOW } from '../builders';
import { resetDevice } from '../fakes/device';

jest.mock('expo-localization', () => ({
  useLocales: jest.requireActual('../fakes/device').useDeviceLocales,
}));

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.requireActual('../fakes/device').useDeviceColorScheme,
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views. Its own jestSetup mocks an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// In simulated time, so a slow machine does not shorten it.
configure({ asyncUtilTimeout: 2_000 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  resetDevice();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});
