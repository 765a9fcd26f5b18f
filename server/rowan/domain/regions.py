"""Countries and time zones, named in the reader's language. Hermes has no Intl.DisplayNames."""

from functools import cache
from zoneinfo import ZoneInfo, available_timezones

import babel
from babel.core import get_global
from babel.dates import get_timezone_location

from rowan.domain.enums import Locale

# CLDR territories that are groups, placeholders or uninhabited rather than countries.
_NON_COUNTRY_CODES = {"CP", "CQ", "DG", "EA", "EU", "EZ", "IC", "QO", "UN", "XA", "XB", "ZZ"}


@cache
def get_country_names(locale: Locale) -> dict[str, str]:
    """Map each ISO 3166-1 alpha-2 code to its name."""
    return {
        code: name
        for code, name in babel.Locale(locale).territories.items()
        if code.isalpha() and code not in _NON_COUNTRY_CODES
    }


@cache
def get_time_zone_ids() -> frozenset[str]:
    """Return every valid zone, including the older aliases that devices still report."""
    return frozenset(available_timezones() - {"localtime", "Factory"})


@cache
def get_time_zone_countries() -> dict[str, str]:
    """Map each zone that belongs to a country, without aliases, to that country's code."""
    country_codes = get_country_names(Locale.EN)
    return {
        zone_id: country_code
        for zone_id, country_code in get_global("zone_territories").items()
        if country_code in country_codes and zone_id in get_time_zone_ids()
    }


@cache
def get_time_zone_city(zone_id: str, locale: Locale) -> str:
    return get_timezone_location(zone_id, locale=locale, return_city=True)


@cache
def load_time_zone(zone_id: str) -> ZoneInfo:
    """ZoneInfo's own cache holds eight zones, so a list of all zones would reread every file."""
    return ZoneInfo(zone_id)
