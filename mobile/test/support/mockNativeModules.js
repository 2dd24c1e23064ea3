process.env.EXPO_PUBLIC_API_URL = 'http://api.test';

// Never connects, so that no test opens a real socket.
global.WebSocket = class extends EventTarget {
  send() {}
  close() {}
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MapView extends Component {
    animateCamera() {}
    animateToRegion() {}
    fitToCoordinates() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MapView, Circle: 'MapCircle', Marker: 'MapMarker' };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-device', () => ({ modelName: 'Test phone' }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `stowhood://${path}`,
}));

jest.mock('expo-location', () => {
  const denyPermission = async () => ({ status: 'denied', granted: false, canAskAgain: false });
  return {
    ...jest.requireActual('expo-location'),
    getCurrentPositionAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(async () => null),
    getForegroundPermissionsAsync: jest.fn(denyPermission),
    requestForegroundPermissionsAsync: jest.fn(denyPermission),
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
