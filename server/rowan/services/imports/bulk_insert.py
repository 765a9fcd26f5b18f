"""Inserts an import's new records as plain rows: ORM objects triple the time under the lock."""

from collections.abc import Iterable
from itertools import islice
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.domain.enums import DateKind
from rowan.domain.imports.plan import CircleSnapshot, ImportPlan
from rowan.domain.imports.progress import RowCounter
from rowan.domain.imports.records import PERSON_FIELD_NAMES, PersonFields
from rowan.domain.limits import MAX_NAME_LENGTH
from rowan.models.base import Base
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.services.birthdays import build_derived_values, build_fixed_rule
from rowan.services.records import build_record_values

Row = dict[str, Any]

# Bounds the memory that rows and their bound parameters take.
_ROWS_PER_STATEMENT = 5_000


def count_max_rows(plan: ImportPlan) -> int:
    """Assume a source for every record and a birthday for every new person."""
    person_row_count = len(plan.person_ids) + 2 * len(plan.new_people) + len(plan.placeholder_ids)
    return person_row_count + len(plan.links) + len(plan.weddings)


def insert_rows(
    session: Session, model: type[Base], rows: Iterable[Row], counter: RowCounter
) -> None:
    statement = insert(Base.metadata.tables[model.__tablename__])
    iterator = iter(rows)
    while batch := list(islice(iterator, _ROWS_PER_STATEMENT)):
        session.execute(statement, batch)
        counter.written_row_count += len(batch)


def insert_people(session: Session, viewer: Viewer, plan: ImportPlan, counter: RowCounter) -> None:
    people = plan.new_people | dict.fromkeys(plan.placeholder_ids, PersonFields())
    person_rows = (
        build_record_values(viewer, person_id)
        | {name: getattr(fields, name) for name in PERSON_FIELD_NAMES}
        | {"first_name": fields.first_name or ""}
        | {"is_placeholder": person_id not in plan.new_people}
        for person_id, fields in people.items()
    )
    insert_rows(session, Person, person_rows, counter)

    birthday_rows = (
        build_record_values(viewer)
        | build_derived_values(fields.first_name or "", fields.birth)
        | {"kind": DateKind.BIRTHDAY, "person_id": person_id, "rule": rule}
        for person_id, fields in people.items()
        if (rule := build_fixed_rule(fields.birth))
    )
    insert_rows(session, DateEvent, birthday_rows, counter)


def insert_relations(
    session: Session, viewer: Viewer, plan: ImportPlan, circle: CircleSnapshot, counter: RowCounter
) -> set[UUID]:
    """Insert relations and their anniversaries, and return the IDs of the relations."""
    relation_ids = {link: uuid4() for link in plan.links}
    relation_rows = (
        build_record_values(viewer, relation_id) | link._asdict()
        for link, relation_id in relation_ids.items()
    )
    insert_rows(session, Relation, relation_rows, counter)

    people = {**circle.people, **plan.new_people}
    anniversary_rows = (
        build_record_values(viewer)
        | {
            "kind": DateKind.ANNIVERSARY,
            "relation_id": relation_ids[link],
            "title": _format_couple_title(people[link.from_person], people[link.to_person]),
            "rule": build_fixed_rule(wedding),
            "base_year": wedding.year,
        }
        for link, wedding in plan.weddings.items()
    )
    insert_rows(session, DateEvent, anniversary_rows, counter)
    return set(relation_ids.values())


def _format_couple_title(*partners: PersonFields) -> str:
    names = [partner.first_name or partner.last_name or "?" for partner in partners]
    return " & ".join(names)[:MAX_NAME_LENGTH]
