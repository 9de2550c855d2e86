// Import this before any adapter: it replaces every native library.
import { resetFileSystem } from './memory-file-system';
import { keychainItems } from './memory-keychain';
import { resetTracker } from './memory-tracker';

// Mocks that the libraries publish. MMKV selects its own under Jest.
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./memory-file-system').fileSystemModule,
);
jest.mock(
  'react-native-keychain',
  () => require('./memory-keychain').keychainModule,
);
jest.mock(
  'react-native-background-geolocation',
  () => require('./memory-tracker').trackerModule,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { pdf: 'application/pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('../../../src/device/native/specs/NativeBootClock', () => ({
  getBootId: jest.fn(() => '7'),
  getUptimeMs: jest.fn(() => 1000),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-config', () => ({
  SERVER_URL: 'https://muster.example.com',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
}));
jest.mock('react-native-geolocation-service', () => ({
  PositionError: { PERMISSION_DENIED: 1, SETTINGS_NOT_SATISFIED: 5 },
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-face-detector', () => {
  const detector = { detectFaces: jest.fn(() => []) };
  return { createImageFaceDetector: jest.fn(() => detector) };
});

afterEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  resetTracker();
  keychainItems.clear();
});
