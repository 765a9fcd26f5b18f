"""Decides which events occur when. Screens, reminders and the newsletter all use it."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind, Gender
from rowan.domain.lifespan import is_person_deceased
from rowan.domain.recurrence import (
    compute_dates_between,
    compute_next_dates,
    count_years_between,
)
from rowan.domain.rules import MAX_YEAR, MIN_YEAR, LunarRule, Rule

# The kinds that the server keeps in step with Person.birth and Person.death.
PERSON_DATE_KINDS = (DateKind.BIRTHDAY, DateKind.REMEMBRANCE)
DEFAULT_OFFSETS_DAYS = (3, 0)
MAX_OFFSET_DAYS = 30
MAX_OFFSET_COUNT = 5
MAX_DURATION_MINUTES = 10_080
MAX_WEDDING_YEARS = 90
# UTC offsets span 26 hours, so a time zone conversion can move a date by two days.
TIME_ZONE_MARGIN = timedelta(days=2)


@dataclass(frozen=True, slots=True)
class EventPerson:
    id: UUID
    first_name: str
    gender: Gender | None = None
    birth: DateValue | None = None
    death: DateValue | None = None
    is_marked_deceased: bool = False
    remembrance_on: bool = False

    def is_deceased_on(self, day: date) -> bool:
        return is_person_deceased(self.is_marked_deceased, self.birth, self.death, day)


@dataclass(frozen=True, slots=True)
class Couple:
    partners: tuple[EventPerson, EventPerson]
    is_divorced: bool = False


@dataclass(frozen=True, slots=True)
class EventDetails:
    """A DateEvent with the facts about its person or couple that decide whether it occurs."""

    id: UUID
    circle_id: UUID
    kind: DateKind
    title: str
    rule: Rule
    offsets_days: tuple[int, ...] = DEFAULT_OFFSETS_DAYS
    base_year: int | None = None
    is_base_year_approximate: bool = False
    start_time: time | None = None
    duration_min: int | None = None
    time_zone: str | None = None
    person: EventPerson | None = None
    couple: Couple | None = None


@dataclass(frozen=True, slots=True)
class Occurrence:
    """`date`, `start_time` and `ends_at` are in the viewer's time zone."""

    event: EventDetails
    date: date
    # The age, or the years since the event's start year. None if unknown or zero.
    years: int | None = None
    # True for the birthday or the day of death of a person who has died.
    is_remembrance: bool = False
    start_time: time | None = None
    ends_at: datetime | None = None


def compute_occurrences(
    events: Iterable[EventDetails], from_date: date, to_date: date, time_zone: ZoneInfo
) -> list[Occurrence]:
    """Return the occurrences between the inclusive bounds, ordered by date and time."""
    padded_from_date, padded_to_date = pad_date_range(from_date, to_date)
    occurrences = []
    for event in events:
        for day in compute_dates_between(event.rule, padded_from_date, padded_to_date):
            occurrence = _build_occurrence(event, day, time_zone)
            if occurrence is not None and from_date <= occurrence.date <= to_date:
                occurrences.append(occurrence)
    return sorted(occurrences, key=_get_sort_key)


def compute_next_occurrences(
    event: EventDetails, from_date: date, occurrence_count: int, time_zone: ZoneInfo
) -> list[Occurrence]:
    """Return up to `occurrence_count` occurrences on or after `from_date`."""
    search_from_date = max(from_date - TIME_ZONE_MARGIN, date(event.base_year or MIN_YEAR, 1, 1))
    # The margin, and a day of death itself, can each take up one candidate.
    days = compute_next_dates(event.rule, search_from_date, occurrence_count + 1)
    candidates = (_build_occurrence(event, day, time_zone) for day in days)
    occurrences = [item for item in candidates if item is not None and item.date >= from_date]
    return occurrences[:occurrence_count]


def pad_date_range(from_date: date, to_date: date) -> tuple[date, date]:
    """Widen a viewer's range to the rule dates that a time zone conversion can move into it."""
    return (
        max(from_date, date(MIN_YEAR, 1, 1)) - TIME_ZONE_MARGIN,
        min(to_date, date(MAX_YEAR, 12, 31)) + TIME_ZONE_MARGIN,
    )


def _get_sort_key(occurrence: Occurrence) -> tuple[date, bool, time, str]:
    start_time = occurrence.start_time or time.min
    is_birthday = occurrence.event.kind is DateKind.BIRTHDAY and not occurrence.is_remembrance
    return occurrence.date, not is_birthday, start_time, occurrence.event.title


def _build_occurrence(event: EventDetails, day: date, time_zone: ZoneInfo) -> Occurrence | None:
    years = _count_years(event, day)
    if not _is_observed(event, day, years):
        return None
    if event.start_time is None:
        return Occurrence(event, day, years or None, _is_remembrance(event, day))

    event_time_zone = ZoneInfo(event.time_zone) if event.time_zone else time_zone
    # Adding the duration in UTC keeps it exact across a daylight saving change.
    utc_start = datetime.combine(day, event.start_time, event_time_zone).astimezone(UTC)
    start = utc_start.astimezone(time_zone)
    ends_at = None
    if event.duration_min is not None:
        ends_at = (utc_start + timedelta(minutes=event.duration_min)).astimezone(time_zone)
    return Occurrence(event, start.date(), years or None, start_time=start.time(), ends_at=ends_at)


def _count_years(event: EventDetails, day: date) -> int | None:
    if event.base_year is None:
        return None
    if isinstance(event.rule, LunarRule):
        start_date = _get_start_date(event, event.base_year)
        if start_date is not None:
            return count_years_between(event.rule, start_date, day)
    return day.year - event.base_year


def _get_start_date(event: EventDetails, base_year: int) -> date | None:
    """Return the day of birth or death, or else the rule's first date in `base_year`."""
    if event.person is not None and event.kind in PERSON_DATE_KINDS:
        value = event.person.birth if event.kind is DateKind.BIRTHDAY else event.person.death
        if value is not None and value.year and value.month and value.day:
            return date(value.year, value.month, value.day)
    days = compute_dates_between(event.rule, date(base_year, 1, 1), date(base_year, 12, 31))
    return days[0] if days else None


def _is_remembrance(event: EventDetails, day: date) -> bool:
    if event.kind is DateKind.BIRTHDAY:
        return event.person is not None and event.person.is_deceased_on(day)
    return event.kind is DateKind.REMEMBRANCE


def _is_observed(event: EventDetails, day: date, years: int | None) -> bool:
    if years is not None and years < 0:
        return False
    if event.kind is DateKind.REMEMBRANCE and years == 0:
        return False
    if _is_remembrance(event, day):
        return event.person is not None and event.person.remembrance_on
    if event.couple is not None:
        has_death = any(partner.is_deceased_on(day) for partner in event.couple.partners)
        return not (event.couple.is_divorced or has_death or (years or 0) > MAX_WEDDING_YEARS)
    return True
