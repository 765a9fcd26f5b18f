from datetime import date, time
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind
from rowan.domain.occurrences import (
    Couple,
    EventDetails,
    EventPerson,
    compute_next_occurrences,
    compute_occurrences,
)
from rowan.domain.rules import FixedRule, HebrewRule, IslamicRule, OneTimeRule

LONDON = ZoneInfo("Europe/London")
DEATH = DateValue.from_date(date(2020, 3, 1))
MAY_1 = FixedRule(5, 1)


def build_person(**fields):
    return EventPerson(uuid4(), "Rose", **fields)


def build_event(kind=DateKind.EVENT, rule=MAY_1, **fields):
    return EventDetails(uuid4(), uuid4(), kind, "Title", rule, **fields)


def build_birthday(birth_date, rule=None, **person_fields):
    return build_event(
        DateKind.BIRTHDAY,
        rule or FixedRule(birth_date.month, birth_date.day),
        base_year=birth_date.year,
        person=build_person(birth=DateValue.from_date(birth_date), **person_fields),
    )


def build_wedding_anniversary(base_year=1987, is_divorced=False, **partner_fields):
    couple = Couple((build_person(), build_person(**partner_fields)), is_divorced)
    return build_event(DateKind.ANNIVERSARY, base_year=base_year, couple=couple)


def compute_year(event, year=2027, time_zone=LONDON):
    return compute_occurrences([event], date(year, 1, 1), date(year, 12, 31), time_zone)


def test_birthday_counts_the_age():
    (occurrence,) = compute_year(build_birthday(date(1937, 1, 11)))

    assert (occurrence.date, occurrence.years) == (date(2027, 1, 11), 90)


def test_all_day_date_is_not_converted_to_the_viewer_time_zone():
    event = build_birthday(date(1990, 6, 10))

    (occurrence,) = compute_year(event, time_zone=ZoneInfo("America/Los_Angeles"))

    assert occurrence.date == date(2027, 6, 10)


@pytest.mark.parametrize(
    ("birth_date", "person_fields"),
    [
        (date(1935, 5, 1), {"death": DEATH}),
        (date(1935, 5, 1), {"is_marked_deceased": True}),
        (date(1900, 5, 1), {}),
    ],
)
def test_deceased_person_has_no_birthday(birth_date, person_fields):
    assert compute_year(build_birthday(birth_date, **person_fields)) == []


def test_remembered_person_has_a_remembrance_birthday():
    event = build_birthday(date(1935, 5, 1), death=DEATH, remembrance_on=True)

    (occurrence,) = compute_year(event)

    assert (occurrence.is_remembrance, occurrence.years) == (True, 92)


@pytest.mark.parametrize(
    ("remembrance_on", "year", "expected_count"),
    [(True, 2027, 1), (False, 2027, 0), (True, 2020, 0)],
)
def test_day_of_death_is_listed_in_later_years_with_remembrance_on(
    remembrance_on, year, expected_count
):
    person = build_person(death=DEATH, remembrance_on=remembrance_on)
    event = build_event(DateKind.REMEMBRANCE, FixedRule(3, 1), base_year=2020, person=person)

    assert len(compute_year(event, year)) == expected_count


def test_hebrew_birthday_counts_the_age_across_new_year():
    event = build_birthday(date(1990, 12, 27), HebrewRule(10, 10))

    first, second = compute_year(event, 2028)

    assert (first.date, first.years) == (date(2028, 1, 9), 37)
    assert (second.date, second.years) == (date(2028, 12, 28), 38)


def test_islamic_birthday_counts_hijri_years():
    # 1 Ramadan 1400, then 1 Ramadan 1446.
    event = build_birthday(date(1980, 7, 13), IslamicRule(9, 1))

    assert [occurrence.years for occurrence in compute_year(event, 2025)] == [46]


def test_wedding_anniversary_counts_its_years():
    assert [occurrence.years for occurrence in compute_year(build_wedding_anniversary())] == [40]


@pytest.mark.parametrize("fields", [{"is_divorced": True}, {"death": DEATH}, {"base_year": 1936}])
def test_wedding_anniversary_stops_after_divorce_death_or_90_years(fields):
    assert compute_year(build_wedding_anniversary(**fields)) == []


def test_event_does_not_occur_before_its_start_year():
    assert compute_year(build_event(base_year=2028)) == []


def test_next_occurrences_begin_in_a_distant_start_year():
    occurrences = compute_next_occurrences(build_event(base_year=2050), date(2027, 1, 1), 2, LONDON)

    assert [occurrence.date for occurrence in occurrences] == [date(2050, 5, 1), date(2051, 5, 1)]


def test_next_occurrences_skip_yesterday():
    occurrences = compute_next_occurrences(build_event(), date(2027, 5, 2), 2, LONDON)

    assert [occurrence.date for occurrence in occurrences] == [date(2028, 5, 1), date(2029, 5, 1)]


def test_timed_event_moves_to_the_day_and_time_of_the_viewer():
    event = build_event(
        rule=OneTimeRule(date(2027, 1, 23)), start_time=time(18), time_zone="Europe/London"
    )

    (occurrence,) = compute_occurrences(
        [event], date(2027, 1, 24), date(2027, 1, 24), ZoneInfo("Pacific/Auckland")
    )

    assert (occurrence.date, occurrence.start_time) == (date(2027, 1, 24), time(7))


def test_duration_is_elapsed_time_when_the_clocks_change():
    event = build_event(
        rule=OneTimeRule(date(2027, 10, 30)),
        start_time=time(23),
        duration_min=300,
        time_zone="Europe/London",
    )

    (occurrence,) = compute_year(event)

    assert occurrence.ends_at.isoformat() == "2027-10-31T03:00:00+00:00"
