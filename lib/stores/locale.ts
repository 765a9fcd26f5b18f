import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import type { Locale } from '@/constants/locales';

function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'ru' ? 'ru' : 'en';
}

/** The interface language: the device's until sign-in, then the user's. */
export const useLocaleStore = create<{ locale: Locale }>(() => ({ locale: getDeviceLocale() }));

export function setLocale(locale: Locale): void {
  useLocaleStore.setState({ locale });
}
