import { en } from './en';
import { ru } from './ru';
import type { EnglishPlural } from './types';

export const catalogs = { en, ru };

export type Locale = keyof typeof catalogs;

type KeyPath<Catalog> = {
  [Key in keyof Catalog & (string | number)]: Catalog[Key] extends string | EnglishPlural
    ? `${Key}`
    : `${Key}.${KeyPath<Catalog[Key]>}`;
}[keyof Catalog & (string | number)];

/** The dotted path of a string or a plural, such as `common.save`. */
export type TranslationKey = KeyPath<typeof en>;

/** Values for `%{name}` placeholders. `count` also selects the plural form. */
export type TranslationValues = { count?: number } & Record<string, string | number | undefined>;

export type Translate = (key: TranslationKey, values?: TranslationValues) => string;
