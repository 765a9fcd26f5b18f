export type EnglishPlural = { one: string; other: string };

/** `other` is for fractions, so whole counts need only `one` (21), `few` (22) and `many` (25). */
type RussianPlural = { one: string; few: string; many: string; other?: string };

type RussianEntry<Entry> = Entry extends string
  ? string
  : Entry extends EnglishPlural
    ? RussianPlural
    : RussianCatalog<Entry>;

/** The keys of an English catalog, with Russian plural forms. */
export type RussianCatalog<Catalog> = { [Key in keyof Catalog]: RussianEntry<Catalog[Key]> };
