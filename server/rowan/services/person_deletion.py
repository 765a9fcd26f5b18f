"""Soft deletion of a person together with their dates and relations."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.services.people import require_people_capacity
from rowan.services.person_event_deletion import restore_person_events, soft_delete_person_events
from rowan.services.records import get_deleted_record, get_record
from rowan.services.relation_restore import restore_person_relations


def delete_person(session: Session, viewer: Viewer, person_id: UUID) -> None:
    person = get_record(session, viewer, Person, person_id)
    require_edit_permission(viewer, person)
    soft_delete_people(session, [person.id], viewer.now)


def soft_delete_people(session: Session, person_ids: Collection[UUID], now: datetime) -> None:
    """The row rules skip relations that are already deleted."""
    session.execute(update(Person).where(Person.id.in_(person_ids)).values(deleted_at=now))
    soft_delete_person_events(session, person_ids, now)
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
    skipped_relation_count = restore_person_relations(session, person)
    restore_person_events(session, person.id, viewer.now)
    return skipped_relation_count
