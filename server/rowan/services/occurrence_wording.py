"""Words an occurrence in the reader's language, for screens, reminders and the newsletter."""

from datetime import time
from typing import NamedTuple

from babel.dates import format_date

from rowan.domain.enums import DateKind, Locale
from rowan.domain.occurrences import PERSON_DATE_KINDS, Occurrence
from rowan.domain.rules import IslamicRule
from rowan.translation import get_babel_locale, get_ordinal_category, translate


class OccurrenceText(NamedTuple):
    # "Rose turns 90", or the event's title.
    label: str
    # "Birthday", "40th anniversary" or "13:00–16:00".
    detail: str


def describe_occurrence(
    occurrence: Occurrence, locale: Locale, subject: str | None = None
) -> OccurrenceText:
    """`subject` replaces the person's first name, and must be in the nominative case."""
    detail = _format_detail(occurrence, locale)
    if isinstance(occurrence.event.rule, IslamicRule):
        # Communities fix Islamic months by sighting the moon, a day or so off the tables.
        detail = translate(locale, "dates.estimated", detail=detail)
    return OccurrenceText(_format_label(occurrence, locale, subject), detail)


def _format_label(occurrence: Occurrence, locale: Locale, subject: str | None) -> str:
    event = occurrence.event
    if event.person is None or event.kind not in PERSON_DATE_KINDS:
        return event.title
    name = subject or event.person.first_name or translate(locale, "dates.unnamed_person")
    if event.kind is DateKind.REMEMBRANCE:
        return translate(locale, "dates.remembrance", name=name)
    key = "dates.remembered_birthday" if occurrence.is_remembrance else "dates.birthday"
    if occurrence.years is None or event.is_base_year_approximate:
        return translate(locale, key, name=name)
    return translate(locale, f"{key}_with_age", count=occurrence.years, name=name)


def _format_detail(occurrence: Occurrence, locale: Locale) -> str:
    kind = occurrence.event.kind
    if occurrence.start_time is not None:
        return _format_times(occurrence, occurrence.start_time, locale)
    if occurrence.years is not None and kind is DateKind.ANNIVERSARY:
        return _format_anniversary(occurrence, occurrence.years, locale)
    if occurrence.years is not None and kind is DateKind.REMEMBRANCE:
        return translate(locale, "dates.years_since_death", count=occurrence.years)
    if occurrence.is_remembrance:
        return translate(locale, "dates.kinds.remembrance")
    return translate(locale, f"dates.kinds.{kind}")


def _format_anniversary(occurrence: Occurrence, years: int, locale: Locale) -> str:
    if occurrence.event.is_base_year_approximate:
        return translate(locale, "dates.approximate_anniversary", count=years)
    category = get_ordinal_category(locale, years)
    return translate(locale, f"dates.anniversary.ordinal_{category}", years=years)


def _format_times(occurrence: Occurrence, start_time: time, locale: Locale) -> str:
    start = f"{start_time:%H:%M}"
    if occurrence.ends_at is None:
        return start
    end = f"{occurrence.ends_at:%H:%M}"
    if occurrence.ends_at.date() == occurrence.date:
        return translate(locale, "dates.time_range", start=start, end=end)
    end_date = format_date(occurrence.ends_at, "d MMM", locale=get_babel_locale(locale))
    return translate(
        locale, "dates.time_range_across_days", start=start, end=end, end_date=end_date
    )
