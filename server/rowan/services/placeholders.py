"""Placeholder parents, which link siblings whose parents are unknown."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.services.people import require_people_capacity
from rowan.services.records import build_record_values

MIN_PLACEHOLDER_CHILDREN = 2


def find_placeholder_ids(session: Session, circle_id: UUID) -> set[UUID]:
    statement = select(Person.id).where(Person.circle_id == circle_id, Person.is_placeholder)
    return set(session.scalars(statement))


def create_placeholder(session: Session, viewer: Viewer) -> UUID:
    require_people_capacity(session, viewer, added_count=1)
    placeholder = Person(**build_record_values(viewer), first_name="", is_placeholder=True)
    session.add(placeholder)
    session.flush()
    return placeholder.id


def replace_placeholder(session: Session, placeholder_id: UUID, parent_id: UUID) -> None:
    """Delete the placeholder. Its soft-deleted children will be restored under `parent_id`."""
    session.execute(
        update(Relation)
        .where(Relation.from_person == placeholder_id, Relation.deleted_at.is_not(None))
        .values(from_person=parent_id)
        .execution_options(include_deleted=True)
    )
    _delete_placeholder(session, placeholder_id)


def delete_placeholder_if_unused(session: Session, person_id: UUID) -> None:
    # A soft-deleted child counts, since restoring it needs the placeholder.
    child_count = session.execute(
        select(func.count(Relation.id))
        .where(Relation.from_person == person_id)
        .execution_options(include_deleted=True)
    ).scalar_one()
    if child_count < MIN_PLACEHOLDER_CHILDREN:
        _delete_placeholder(session, person_id)


def _delete_placeholder(session: Session, person_id: UUID) -> None:
    """Delete the placeholder with its relations. Any other person is left alone."""
    session.execute(delete(Person).where(Person.id == person_id, Person.is_placeholder))
