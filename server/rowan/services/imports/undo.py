"""Reverts a committed import, except for what members have edited or referenced since."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.domain.imports.records import PersonFields
from rowan.domain.occurrences import PERSON_DATE_KINDS
from rowan.errors import ConflictError
from rowan.models.circle import Membership
from rowan.models.date_event import DateEvent
from rowan.models.imports import PersonSource
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.models.story import Story, StoryPerson
from rowan.schemas.imports import ImportUndoResult
from rowan.services.birthdays import sync_people_events
from rowan.services.imports.storage import ImportChanges, get_import, import_changes_adapter
from rowan.services.person_deletion import soft_delete_people

# SQLite binds at most 32,766 parameters, and a statement may use each ID twice.
_BATCH_SIZE = 10_000


class _RelationState(NamedTuple):
    id: UUID
    person_ids: tuple[UUID, UUID]
    # Created by the import, and not edited since.
    is_unchanged: bool


def undo_import(session: Session, viewer: Viewer, import_id: UUID) -> ImportUndoResult:
    record = get_import(session, viewer, import_id)
    if record.committed_at is None:
        raise ConflictError("import_not_committed", f"import_id={import_id} is only a preview.")
    if record.undone_at is not None:
        raise ConflictError("import_undone", f"import_id={import_id} was undone.")
    changes = import_changes_adapter.validate_json(record.payload_json)

    relations = _load_relation_states(session, viewer, changes)
    removed_ids, result = _find_removable_people(session, viewer, changes, relations)
    for batch in _split_into_batches(list(removed_ids)):
        soft_delete_people(session, batch, viewer.now)
    _delete_relations_of_existing_people(session, changes, relations, viewer.now)
    _clear_filled_fields(session, viewer, changes)
    session.execute(
        delete(PersonSource).where(
            PersonSource.person_id.in_(changes.linked_source_keys),
            PersonSource.source_key.in_(changes.linked_source_keys.values()),
        )
    )
    record.undone_at = viewer.now
    return result


def _split_into_batches(ids: Sequence[UUID]) -> list[Sequence[UUID]]:
    return [ids[start : start + _BATCH_SIZE] for start in range(0, len(ids), _BATCH_SIZE)]


def _load_relation_states(
    session: Session, viewer: Viewer, changes: ImportChanges
) -> list[_RelationState]:
    edited_ids = set(
        session.scalars(
            select(DateEvent.relation_id).where(
                DateEvent.circle_id == viewer.circle.id,
                (DateEvent.version > 1) | (DateEvent.created_at > changes.committed_at),
            )
        )
    )
    unchanged_ids = changes.relation_ids - edited_ids
    rows = session.execute(
        select(Relation.id, Relation.from_person, Relation.to_person, Relation.version).where(
            Relation.circle_id == viewer.circle.id
        )
    )
    return [
        _RelationState(relation_id, (from_id, to_id), relation_id in unchanged_ids and version == 1)
        for relation_id, from_id, to_id, version in rows
    ]


def _find_used_person_ids(
    session: Session, viewer: Viewer, relations: list[_RelationState]
) -> set[UUID | None]:
    circle_id = viewer.circle.id
    is_edited_person = (Person.version > 1) | Person.photo_id.is_not(None)
    is_members_event = (DateEvent.version > 1) | DateEvent.kind.not_in(PERSON_DATE_KINDS)
    statements = (
        select(Person.id).where(Person.circle_id == circle_id, is_edited_person),
        select(Membership.me_person_id).where(Membership.circle_id == circle_id),
        select(DateEvent.person_id).where(DateEvent.circle_id == circle_id, is_members_event),
        # Only readable stories count: a person kept for a private one would reveal it.
        select(StoryPerson.person_id).join(Story).where(Story.circle_id == circle_id),
    )
    used_ids = {person_id for statement in statements for person_id in session.scalars(statement)}
    for relation in relations:
        if not relation.is_unchanged:
            used_ids.update(relation.person_ids)
    return used_ids


def _find_removable_people(
    session: Session, viewer: Viewer, changes: ImportChanges, relations: list[_RelationState]
) -> tuple[set[UUID], ImportUndoResult]:
    rows = session.execute(
        select(Person.id, Person.is_placeholder).where(Person.circle_id == viewer.circle.id)
    ).all()
    imported_ids = {row.id for row in rows} & changes.person_ids
    placeholder_ids = {row.id for row in rows if row.is_placeholder}
    kept_ids = imported_ids & _find_used_person_ids(session, viewer, relations)

    # A placeholder stays while it links two people who stay.
    kept_child_counts = Counter(
        relation.person_ids[0] for relation in relations if relation.person_ids[1] in kept_ids
    )
    kept_ids |= {parent_id for parent_id in placeholder_ids if kept_child_counts[parent_id] > 1}
    removed_ids = imported_ids - kept_ids
    return removed_ids, ImportUndoResult(
        removed_person_count=len(removed_ids - placeholder_ids),
        kept_person_count=len(kept_ids - placeholder_ids),
    )


def _delete_relations_of_existing_people(
    session: Session, changes: ImportChanges, relations: list[_RelationState], now: datetime
) -> None:
    """As when a member removes a relation, its anniversary goes to Recently deleted."""
    relation_ids = [
        relation.id
        for relation in relations
        if relation.is_unchanged and changes.person_ids.isdisjoint(relation.person_ids)
    ]
    for batch in _split_into_batches(relation_ids):
        session.execute(
            update(DateEvent)
            .where(DateEvent.relation_id.in_(batch))
            .values(deleted_at=now, updated_at=now)
        )
        session.execute(delete(Relation).where(Relation.id.in_(batch)))


def _clear_filled_fields(session: Session, viewer: Viewer, changes: ImportChanges) -> None:
    empty_fields = PersonFields(first_name="")
    people = session.scalars(select(Person).where(Person.id.in_(changes.filled_fields))).all()
    for person in people:
        filled_fields = changes.filled_fields[person.id]
        if person.version == filled_fields.version and can_edit_record(viewer, person.created_by):
            person.mark_updated(viewer.now)
            for name in filled_fields.field_names:
                setattr(person, name, getattr(empty_fields, name))
    sync_people_events(session, people, viewer.now)
