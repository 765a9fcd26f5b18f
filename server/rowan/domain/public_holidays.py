"""Public holidays and regions from the data bundled with the `holidays` package."""

from dataclasses import dataclass
from datetime import date
from functools import cache
from importlib.metadata import version
from typing import NamedTuple

import holidays

from rowan.domain.enums import Locale
from rowan.domain.russian_region_names import RUSSIAN_REGION_NAMES

HOLIDAYS_PACKAGE_VERSION = version("holidays")
HOLIDAY_YEARS = range(1900, 2101)


class PublicHoliday(NamedTuple):
    date: date
    name: str


@dataclass(frozen=True)
class HolidayCountry:
    code: str
    # Region names by code. They are in the country's own language or in English.
    regions: dict[str, str]
    languages: tuple[str, ...]
    default_language: str | None

    def get_region_names(self, locale: Locale) -> dict[str, str]:
        translations = RUSSIAN_REGION_NAMES.get(self.code, {}) if locale is Locale.RU else {}
        return {code: translations.get(code, name) for code, name in self.regions.items()}

    def select_language(self, locale: Locale) -> str:
        """An unsupported language would follow the process locale, so the fallback is explicit."""
        if locale in self.languages:
            return locale
        if self.default_language and self.default_language.startswith("en_"):
            return self.default_language
        return "en_US"


@cache
def find_holiday_country(country_code: str) -> HolidayCountry | None:
    try:
        calendar = holidays.country_holidays(country_code)
    except NotImplementedError:
        return None
    aliases_by_region = calendar.get_subdivision_aliases()
    return HolidayCountry(
        code=country_code,
        regions={
            code: _select_region_name(code, aliases_by_region.get(code, []))
            for code in calendar.subdivisions
        },
        languages=calendar.supported_languages,
        default_language=calendar.default_language,
    )


def compute_public_holidays(
    country_code: str, region: str | None, year: int, locale: Locale
) -> list[PublicHoliday]:
    """Return none for a country without data. A region that the package lacks is ignored."""
    country = find_holiday_country(country_code)
    if country is None:
        return []
    calendar = holidays.country_holidays(
        country_code,
        subdiv=region if region in country.regions else None,
        years=year,
        language=country.select_language(locale),
    )
    return [PublicHoliday(day, name) for day in sorted(calendar) for name in calendar.get_list(day)]


def _select_region_name(code: str, aliases: list[str]) -> str:
    # Aliases mix names with other upper-case codes.
    return next((alias for alias in aliases if not alias.isupper()), code)
