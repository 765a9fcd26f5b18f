// Hermes lacks these APIs. Deleting them makes a use fail in Jest as it would on a phone.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    version: '1.0.0',
    scheme: 'rowan',
    extra: { apiUrl: 'https://api.example.com' },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// expo-router's testing library installs this module too, so the additions belong here.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimated,
    useReducedMotion: () => true,
    // The library's mock returns a new value on each render, without the listener methods that
    // react-native-actions-sheet calls.
    useSharedValue: (initialValue: unknown) =>
      useState(() => ({
        value: initialValue,
        get() {
          return this.value;
        },
        set(value: unknown) {
          this.value = typeof value === 'function' ? value(this.value) : value;
        },
        addListener: jest.fn(),
        removeListener: jest.fn(),
      }))[0],
  };
});
