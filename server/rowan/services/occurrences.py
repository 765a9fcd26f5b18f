"""Loads events for rowan.domain.occurrences, from any number of circles at once."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Bundle, Session, aliased

from rowan.domain.enums import DatePrecision, RelationQualifier
from rowan.domain.occurrences import Couple, EventDetails, EventPerson, pad_date_range
from rowan.domain.recurrence import compute_dates_between
from rowan.domain.rules import Rule
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.relation import Relation


def _bundle_person_columns(name: str, person: type[Person]) -> Bundle[Any]:
    """Select the fields of EventPerson, in its order."""
    return Bundle(
        name,
        person.id,
        # An imported person may have only a last name.
        func.coalesce(func.nullif(person.first_name, ""), person.last_name, "").label("first_name"),
        person.gender,
        person.birth,
        person.death,
        person.is_deceased,
        person.remembrance_on,
    )


# Built once, because aliasing and bundling cost more than running a small circle's query.
_first_partner, _second_partner = aliased(Person), aliased(Person)
_EVENTS_STATEMENT = select(
    DateEvent.id,
    DateEvent.circle_id,
    DateEvent.kind,
    DateEvent.title,
    DateEvent.rule,
    DateEvent.offsets_days,
    DateEvent.base_year,
    DateEvent.year_precision,
    DateEvent.start_time,
    DateEvent.duration_min,
    DateEvent.time_zone,
    _bundle_person_columns("person", Person),
).outerjoin(Person, Person.id == DateEvent.person_id)
_COUPLES_STATEMENT = (
    select(
        DateEvent.id,
        Relation.qualifier,
        _bundle_person_columns("first_partner", _first_partner),
        _bundle_person_columns("second_partner", _second_partner),
    )
    .join(Relation, Relation.id == DateEvent.relation_id)
    .join(_first_partner, _first_partner.id == Relation.from_person)
    .join(_second_partner, _second_partner.id == Relation.to_person)
    # An anniversary is deleted with either partner, so the row rules would only add cost.
    .execution_options(include_deleted=True)
)


def find_rules_occurring_between(
    session: Session, from_date: date, to_date: date, *criteria: ColumnElement[bool]
) -> list[Rule]:
    """Return the stored rules that can occur in the range in some time zone.

    Events outnumber distinct rules by far, so callers filter on these before loading events.
    """
    padded_from_date, padded_to_date = pad_date_range(from_date, to_date)
    rules = session.scalars(select(DateEvent.rule).where(*criteria).distinct())
    return [rule for rule in rules if compute_dates_between(rule, padded_from_date, padded_to_date)]


def load_events_between(
    session: Session, from_date: date, to_date: date, *criteria: ColumnElement[bool]
) -> list[EventDetails]:
    """Load the events that match `criteria` and whose rule can occur in the range."""
    rules = find_rules_occurring_between(session, from_date, to_date, *criteria)
    return load_events(session, DateEvent.rule.in_(rules), *criteria)


def load_events(session: Session, *criteria: ColumnElement[bool]) -> list[EventDetails]:
    """Load the DateEvents that match `criteria`, in two statements."""
    couples = _load_couples(session, criteria)
    rows = session.execute(_EVENTS_STATEMENT.where(*criteria))
    return [
        EventDetails(
            id=row.id,
            circle_id=row.circle_id,
            kind=row.kind,
            title=row.title,
            rule=row.rule,
            offsets_days=tuple(row.offsets_days),
            base_year=row.base_year,
            is_base_year_approximate=row.year_precision is DatePrecision.APPROX_YEAR,
            start_time=row.start_time,
            duration_min=row.duration_min,
            time_zone=row.time_zone,
            person=EventPerson(*row.person) if row.person.id else None,
            couple=couples.get(row.id),
        )
        for row in rows
    ]


def _load_couples(
    session: Session, criteria: tuple[ColumnElement[bool], ...]
) -> dict[UUID, Couple]:
    rows = session.execute(_COUPLES_STATEMENT.where(*criteria))
    return {
        row.id: Couple(
            partners=(EventPerson(*row.first_partner), EventPerson(*row.second_partner)),
            is_divorced=row.qualifier is RelationQualifier.DIVORCED,
        )
        for row in rows
    }
