"""Soft deletion of a person together with their dates and relations."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.services.people import require_people_capacity
from rowan.services.records import get_deleted_record, get_record
from rowan.services.relation_restore import restore_person_relations


def delete_person(session: Session, viewer: Viewer, person_id: UUID) -> None:
    person = get_record(session, viewer, Person, person_id)
    require_edit_permission(viewer, person)
    soft_delete_people(session, [person.id], viewer.now)


def soft_delete_people(session: Session, person_ids: Collection[UUID], now: datetime) -> None:
    """The row rules skip dates and relations that are already deleted."""
    session.execute(update(Person).where(Person.id.in_(person_ids)).values(deleted_at=now))
    session.execute(
        update(DateEvent)
        .where(DateEvent.person_id.in_(person_ids))
        .values(deleted_at=now, updated_at=now, is_deleted_with_person=True)
    )
    session.execute(
        update(Relation)
        .where(or_(Relation.from_person.in_(person_ids), Relation.to_person.in_(person_ids)))
        .values(deleted_at=now)
    )


def restore_person(session: Session, viewer: Viewer, person_id: UUID) -> int:
    """Return the number of relations that the relation rules kept from being restored."""
    person = get_deleted_record(session, viewer, Person, person_id)
    require_edit_permission(viewer, person)
    require_people_capacity(session, viewer, added_count=1)
    person.deleted_at = None
    session.execute(
        update(DateEvent)
        .where(DateEvent.person_id == person.id, DateEvent.is_deleted_with_person)
        .values(deleted_at=None, updated_at=viewer.now, is_deleted_with_person=False)
        .execution_options(include_deleted=True)
    )
    return restore_person_relations(session, person)
