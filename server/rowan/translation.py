"""Server-side texts, read from locales/<locale>/<feature>.toml."""

import tomllib
from functools import cache, lru_cache
from importlib.resources import files
from typing import TypeAlias

import babel

from rowan.domain.enums import Locale

# A text, or a table of nested entries. A plural is a table keyed by CLDR category.
CatalogEntry: TypeAlias = "str | dict[str, CatalogEntry]"


@cache
def load_catalog(locale: Locale) -> dict[str, CatalogEntry]:
    """Return every text of `locale`, keyed by feature."""
    directory = files("rowan") / "locales" / locale
    return {
        file.name.removesuffix(".toml"): tomllib.loads(file.read_text(encoding="utf-8"))
        for file in directory.iterdir()
        if file.name.endswith(".toml")
    }


@cache
def get_babel_locale(locale: Locale) -> babel.Locale:
    """English texts use British spelling and day-month order."""
    return babel.Locale.parse("en_GB" if locale == Locale.EN else locale)


# Cached, because Babel's rules are slow and a list evaluates one per row.
@lru_cache(maxsize=1024)
def _get_plural_category(locale: Locale, count: int) -> str:
    return get_babel_locale(locale).plural_form(count)


@lru_cache(maxsize=1024)
def get_ordinal_category(locale: Locale, number: int) -> str:
    return get_babel_locale(locale).ordinal_form(number)


def translate(locale: Locale, key: str, count: int | None = None, **values: object) -> str:
    """Return the text at the dotted `key`, with its `{placeholders}` filled from `values`.

    `count` selects the plural form and fills `{count}`. Raises KeyError for an unknown `key`.
    """
    entry: CatalogEntry = load_catalog(locale)
    for segment in key.split("."):
        if isinstance(entry, str) or segment not in entry:
            raise KeyError(f"locale={locale} has no text for key={key!r}")
        entry = entry[segment]
    if count is not None:
        values["count"] = count
        if not isinstance(entry, str):
            entry = entry[_get_plural_category(locale, count)]
    if not isinstance(entry, str):
        raise KeyError(f"key={key!r} names a table; a plural requires count")
    return entry.format(**values)
