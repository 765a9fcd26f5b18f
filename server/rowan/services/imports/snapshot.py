"""Reads a circle into the plain values that matching, planning and the export work on."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.domain.imports.plan import CircleSnapshot
from rowan.domain.imports.records import PERSON_FIELD_NAMES, PersonFields, compute_uid_source_key
from rowan.models.imports import PersonSource
from rowan.models.person import Person
from rowan.services.kinship import load_relation_links

_FIELD_COLUMNS = [getattr(Person, name) for name in PERSON_FIELD_NAMES]


def get_person_fields(person: Person) -> PersonFields:
    return PersonFields(*(getattr(person, name) for name in PERSON_FIELD_NAMES))


def load_circle_snapshot(session: Session, viewer: Viewer) -> CircleSnapshot:
    rows = session.execute(
        select(Person.id, Person.created_by, *_FIELD_COLUMNS)
        .where(Person.circle_id == viewer.circle.id, Person.is_placeholder.is_(False))
        .order_by(Person.created_at)
    )
    people: dict[UUID, PersonFields] = {}
    editable_person_ids: set[UUID] = set()
    for person_id, created_by, *values in rows:
        people[person_id] = PersonFields(*values)
        if can_edit_record(viewer, created_by):
            editable_person_ids.add(person_id)

    return CircleSnapshot(
        people=people,
        editable_person_ids=editable_person_ids,
        links=load_relation_links(session, viewer.circle.id),
        person_ids_by_source_key={
            **_load_source_keys(session, viewer),
            **{compute_uid_source_key(person_id.hex): person_id for person_id in people},
        },
    )


def _load_source_keys(session: Session, viewer: Viewer) -> dict[str, UUID]:
    rows = session.execute(
        select(PersonSource.source_key, Person.id)
        .join(Person, Person.id == PersonSource.person_id)
        .where(Person.circle_id == viewer.circle.id)
        .order_by(PersonSource.id)
    )
    return dict(rows.all())
