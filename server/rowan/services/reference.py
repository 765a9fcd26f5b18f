from datetime import datetime, timedelta

from rowan.domain.enums import Locale
from rowan.domain.regions import (
    get_country_names,
    get_time_zone_city,
    get_time_zone_countries,
    load_time_zone,
)
from rowan.schemas.reference import CountryRead, TimeZoneRead


def list_countries(locale: Locale) -> list[CountryRead]:
    names = get_country_names(locale)
    countries = [CountryRead(code=code, name=name) for code, name in names.items()]
    return sorted(countries, key=lambda country: country.name)


def list_time_zones(locale: Locale, now: datetime) -> list[TimeZoneRead]:
    """List zones from west to east, with their UTC offset at `now`."""
    country_names = get_country_names(locale)
    time_zones = []
    for zone_id, country_code in get_time_zone_countries().items():
        utc_offset = now.astimezone(load_time_zone(zone_id)).utcoffset() or timedelta()
        time_zones.append(
            TimeZoneRead(
                id=zone_id,
                city=get_time_zone_city(zone_id, locale),
                country=country_code,
                country_name=country_names[country_code],
                utc_offset_minutes=utc_offset // timedelta(minutes=1),
            )
        )
    return sorted(time_zones, key=lambda zone: (zone.utc_offset_minutes, zone.city))
