import type { Option } from '@/components/ui';
import type { Locale } from '@/lib/i18n';

/** Each language is named in itself, so that its speakers can find it in either interface. */
export const languageNames: Record<Locale, string> = { en: 'English', ru: 'Русский' };

export const languageOptions: Option<Locale>[] = [
  { value: 'en', label: languageNames.en },
  { value: 'ru', label: languageNames.ru },
];
