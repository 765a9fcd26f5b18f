"""Keeps a person's birthday and remembrance DateEvents in step with Person.birth and .death."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind, DatePrecision
from rowan.domain.occurrences import PERSON_DATE_KINDS
from rowan.domain.recurrence import derive_rule
from rowan.domain.rules import FixedRule, LunarRule, Rule
from rowan.models.date_event import DateEvent
from rowan.models.person import Person


def sync_person_events(session: Session, person: Person, now: datetime) -> None:
    sync_people_events(session, [person], now)


def sync_people_events(session: Session, people: Sequence[Person], now: datetime) -> None:
    """Use one SELECT and batched writes. `people` must be stored, but may be transient objects."""
    events = session.scalars(
        select(DateEvent).where(
            DateEvent.person_id.in_([person.id for person in people]),
            DateEvent.kind.in_(PERSON_DATE_KINDS),
        )
    )
    events_by_key = {(event.person_id, event.kind): event for event in events}
    for person in people:
        for kind in PERSON_DATE_KINDS:
            event = events_by_key.get((person.id, kind))
            if event is not None:
                _update_event(session, event, person, now)
                continue
            rule = build_fixed_rule(get_person_date(person, kind))
            if rule is not None and (kind is DateKind.BIRTHDAY or person.remembrance_on):
                session.add(build_person_event(person, kind, rule, now))


def get_person_date(person: Person, kind: DateKind) -> DateValue | None:
    return person.birth if kind is DateKind.BIRTHDAY else person.death


def build_fixed_rule(value: DateValue | None) -> FixedRule | None:
    if value is None or value.month is None or value.day is None:
        return None
    return FixedRule(value.month, value.day)


def build_derived_values(first_name: str, value: DateValue | None) -> dict[str, Any]:
    """Return the DateEvent columns that follow a person, except `rule`. Bulk inserts use it too."""
    is_approximate = value is not None and value.precision is DatePrecision.APPROX_YEAR
    return {
        "title": first_name,
        "source_date": value,
        "base_year": value.year if value else None,
        "year_precision": DatePrecision.APPROX_YEAR if is_approximate else DatePrecision.YEAR,
    }


def build_person_event(person: Person, kind: DateKind, rule: Rule, now: datetime) -> DateEvent:
    return DateEvent(
        circle_id=person.circle_id,
        created_by=person.created_by,
        created_at=now,
        updated_at=now,
        person_id=person.id,
        kind=kind,
        rule=rule,
        **build_derived_values(person.first_name, get_person_date(person, kind)),
    )


def _update_event(session: Session, event: DateEvent, person: Person, now: datetime) -> None:
    # Person.is_deceased and .remembrance_on decide what is due without changing the event.
    event.has_reminder_changes = True
    value = get_person_date(person, event.kind)
    if value == event.source_date and person.first_name == event.title:
        return
    if value != event.source_date:
        rule = _derive_updated_rule(event.rule, value)
        if rule is None:
            session.delete(event)
            return
        event.rule = rule
    for column, column_value in build_derived_values(person.first_name, value).items():
        setattr(event, column, column_value)
    event.mark_updated(now)


def _derive_updated_rule(rule: Rule, value: DateValue | None) -> Rule | None:
    """A lunar rule follows a corrected full date, and outlives a date that is only partly known."""
    if value is None:
        return None
    if not isinstance(rule, LunarRule):
        return build_fixed_rule(value)
    if value.year and value.month and value.day:
        return derive_rule(rule.rule_type, date(value.year, value.month, value.day)) or rule
    return rule
