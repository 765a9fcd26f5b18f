"""A circle's holiday settings, and its public holidays through HolidayCache."""

import logging
from datetime import date

from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.database import Database
from rowan.domain.public_holidays import (
    HOLIDAY_YEARS,
    HOLIDAYS_PACKAGE_VERSION,
    HolidayCountry,
    PublicHoliday,
    compute_public_holidays,
    find_holiday_country,
)
from rowan.errors import ForbiddenError, InvalidFieldError
from rowan.models.circle import Circle
from rowan.models.holiday_cache import HolidayCache
from rowan.schemas.holidays import (
    HolidaySettingsUpdate,
    HolidaysRead,
    PublicHolidayRead,
    RegionRead,
)

logger = logging.getLogger(__name__)


def get_holidays(database: Database, session: Session, viewer: Viewer, year: int) -> HolidaysRead:
    circle = viewer.circle
    locale = viewer.user.locale
    country = _find_circle_country(circle)
    region_names = country.get_region_names(locale) if country else {}
    regions = [RegionRead(code=code, name=name) for code, name in region_names.items()]
    items = load_public_holidays(database, session, viewer, date(year, 1, 1), date(year, 12, 31))
    return HolidaysRead(
        holidays_on=circle.holidays_on,
        country=circle.country,
        region=circle.region,
        regions=sorted(regions, key=lambda region: region.name),
        year=year,
        items=[PublicHolidayRead.model_validate(item) for item in items],
        is_translated=country is None or country.select_language(locale).startswith(locale),
        can_edit=_can_edit_settings(viewer),
    )


def update_holiday_settings(viewer: Viewer, changes: HolidaySettingsUpdate) -> None:
    if not _can_edit_settings(viewer):
        raise ForbiddenError("holidays_editor_only", "role=contributor cannot change holidays.")
    circle = viewer.circle
    if changes.holidays_on is not None:
        circle.holidays_on = changes.holidays_on
    if changes.country is not None and changes.country != circle.country:
        circle.country = changes.country
        circle.region = None
    if "region" in changes.model_fields_set:
        _validate_region(circle, changes.region)
        circle.region = changes.region


def load_public_holidays(
    database: Database, session: Session, viewer: Viewer, from_date: date, to_date: date
) -> list[PublicHoliday]:
    """`session` must be a read transaction, because a cache miss opens a write transaction."""
    country = viewer.circle.country
    if country is None:
        return []
    years = [year for year in range(from_date.year, to_date.year + 1) if year in HOLIDAY_YEARS]
    cached_rows = session.scalars(
        select(HolidayCache).where(
            HolidayCache.country == country,
            HolidayCache.region == (viewer.circle.region or ""),
            HolidayCache.locale == viewer.user.locale,
            HolidayCache.year.in_(years),
            HolidayCache.package_version == HOLIDAYS_PACKAGE_VERSION,
        )
    ).all()
    missing_years = set(years) - {row.year for row in cached_rows}
    new_rows = [_build_cache_row(viewer, country, year) for year in missing_years]
    if new_rows:
        _store_cache_rows(database, new_rows)

    public_holidays = [
        PublicHoliday(date.fromisoformat(item["date"]), item["name"])
        for row in (*cached_rows, *new_rows)
        for item in row.items
    ]
    return sorted(holiday for holiday in public_holidays if from_date <= holiday.date <= to_date)


def _can_edit_settings(viewer: Viewer) -> bool:
    # The settings have no creator, so only the owner and editors qualify.
    return can_edit_record(viewer, created_by=None)


def _find_circle_country(circle: Circle) -> HolidayCountry | None:
    return find_holiday_country(circle.country) if circle.country else None


def _validate_region(circle: Circle, region: str | None) -> None:
    country = _find_circle_country(circle)
    if region is not None and (country is None or region not in country.regions):
        raise InvalidFieldError(
            "region", "invalid", f"region={region!r} is not a region of country={circle.country}."
        )


def _build_cache_row(viewer: Viewer, country: str, year: int) -> HolidayCache:
    region = viewer.circle.region
    public_holidays = compute_public_holidays(country, region, year, viewer.user.locale)
    return HolidayCache(
        country=country,
        region=region or "",
        locale=viewer.user.locale,
        year=year,
        items=[{"date": item.date.isoformat(), "name": item.name} for item in public_holidays],
        package_version=HOLIDAYS_PACKAGE_VERSION,
        fetched_at=viewer.now,
    )


def _store_cache_rows(database: Database, rows: list[HolidayCache]) -> None:
    try:
        with database.begin_write() as session:
            for row in rows:
                session.merge(row)
    except OperationalError:
        # Home must stay readable while the disk is full.
        logger.warning("HolidayCache write failed", exc_info=True)
