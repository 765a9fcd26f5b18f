import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { ru as selectRussianPlural } from 'make-plural/plurals';

import { catalogs, type Locale, type Translate } from '@/constants/locales';

const i18n = new I18n(catalogs);

// Hermes has no Intl.PluralRules.
i18n.pluralization.register('ru', createPluralizer({ pluralizer: selectRussianPlural }));

function createTranslator(locale: Locale): Translate {
  return (key, values) => i18n.t(key, { ...values, locale });
}

/** One function per locale, so `t` is a stable hook dependency. */
export const translators: Record<Locale, Translate> = {
  en: createTranslator('en'),
  ru: createTranslator('ru'),
};
