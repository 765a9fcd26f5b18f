import type { Locale, Translate } from '@/constants/locales';
import { useLocaleStore } from '@/lib/stores/locale';

import { translators } from './translators';

export type { Locale, Translate } from '@/constants/locales';
export { translators };

export function useTranslation(): { t: Translate; locale: Locale } {
  const locale = useLocaleStore((state) => state.locale);
  return { t: translators[locale], locale };
}

/** Translates outside React. Components call `useTranslation`, which follows language changes. */
export const translate: Translate = (key, values) =>
  translators[useLocaleStore.getState().locale](key, values);
