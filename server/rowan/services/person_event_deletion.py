"""Deletes and restores a person's own dates, and their anniversaries, together with the person."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_, select, update
from sqlalchemy.orm import Session

from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.relation import Relation


def _select_relation_ids(person_ids: Collection[UUID]) -> Select[UUID]:
    return select(Relation.id).where(
        or_(Relation.from_person.in_(person_ids), Relation.to_person.in_(person_ids))
    )


def soft_delete_person_events(
    session: Session, person_ids: Collection[UUID], now: datetime
) -> None:
    """An anniversary must not outlive its relation, which decides whether it has stopped."""
    # One that was deleted with the other partner now stays restorable as long as this partner.
    is_restored_with_person = or_(DateEvent.deleted_at.is_(None), DateEvent.is_deleted_with_person)
    for criterion in (
        DateEvent.person_id.in_(person_ids),
        DateEvent.relation_id.in_(_select_relation_ids(person_ids)),
    ):
        session.execute(
            update(DateEvent)
            .where(criterion, is_restored_with_person)
            .values(deleted_at=now, updated_at=now, is_deleted_with_person=True)
            .execution_options(include_deleted=True)
        )


def restore_person_events(session: Session, person_id: UUID, now: datetime) -> None:
    """Call after restoring the person and their relations."""
    events = session.scalars(
        select(DateEvent)
        .where(
            DateEvent.is_deleted_with_person,
            or_(
                DateEvent.person_id == person_id,
                DateEvent.relation_id.in_(_select_relation_ids([person_id])),
            ),
        )
        .execution_options(include_deleted=True)
    ).all()
    for event in events:
        if not has_deleted_link(session, event):
            event.deleted_at = None
            event.updated_at = now
            event.is_deleted_with_person = False


def has_deleted_link(session: Session, event: DateEvent) -> bool:
    """Return True if the event's person or couple is deleted. The row rules hide such rows."""
    links = ((Person, event.person_id), (Relation, event.relation_id))
    return any(
        record_id is not None
        and session.scalar(select(model.id).where(model.id == record_id)) is None
        for model, record_id in links
    )
