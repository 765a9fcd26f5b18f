"""Merges a duplicate into the person who stays. The duplicate goes to Recently deleted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session, aliased

from rowan.authorization import Viewer, require_edit_permission
from rowan.domain.enums import DateKind, RelationType
from rowan.domain.imports.matching import find_merged_values
from rowan.domain.imports.records import compute_uid_source_key
from rowan.domain.occurrences import DEFAULT_OFFSETS_DAYS, PERSON_DATE_KINDS
from rowan.domain.relation_rules import RelationChecker, RelationLink, RelationViolation
from rowan.domain.rules import LunarRule
from rowan.errors import ConflictError, InvalidFieldError
from rowan.models.circle import Membership
from rowan.models.date_event import DateEvent
from rowan.models.imports import PersonSource
from rowan.models.person import Person
from rowan.models.question import AskedQuestion
from rowan.models.relation import Relation
from rowan.models.story import StoryPerson
from rowan.services.birthdays import sync_person_events
from rowan.services.imports.snapshot import get_person_fields
from rowan.services.kinship import load_relation_links
from rowan.services.person_deletion import soft_delete_people
from rowan.services.records import get_record, require_record_ids

# Tags and questions move unread, so that private and deleted stories keep their person too.
_ALL_ROWS = {"include_private": True, "include_deleted": True}


def merge_people(session: Session, viewer: Viewer, person_id: UUID, duplicate_id: UUID) -> int:
    """Return the number of the duplicate's relations that the relation rules kept from moving."""
    person = get_record(session, viewer, Person, person_id)
    if duplicate_id == person_id:
        raise InvalidFieldError("duplicate_id", "invalid", "duplicate_id equals person_id.")
    require_record_ids(session, viewer, Person, [duplicate_id], field="duplicate_id")
    duplicate = get_record(session, viewer, Person, duplicate_id)
    require_edit_permission(viewer, person)
    require_edit_permission(viewer, duplicate)

    _move_me_link(session, person, duplicate)
    _merge_fields(viewer, person, duplicate)
    _move_events(session, viewer, person, duplicate)
    skipped_relation_count = _move_relations(session, viewer, person, duplicate)
    _move_references(session, person, duplicate)
    soft_delete_people(session, [duplicate.id], viewer.now)
    return skipped_relation_count


def _move_me_link(session: Session, person: Person, duplicate: Person) -> None:
    memberships = session.scalars(
        select(Membership).where(Membership.me_person_id.in_([person.id, duplicate.id]))
    ).all()
    if len({membership.me_person_id for membership in memberships}) > 1:
        raise ConflictError("merge_two_members", "Each person is the me_person of another member.")
    for membership in memberships:
        membership.me_person_id = person.id


def _merge_fields(viewer: Viewer, person: Person, duplicate: Person) -> None:
    values = find_merged_values(get_person_fields(person), get_person_fields(duplicate))
    for name, value in values.items():
        setattr(person, name, value)
    person.remembrance_on = person.remembrance_on or duplicate.remembrance_on
    person.is_placeholder = person.is_placeholder and duplicate.is_placeholder
    if person.photo_id is None:
        person.photo_id, duplicate.photo_id = duplicate.photo_id, None
    person.mark_updated(viewer.now)


def _move_events(session: Session, viewer: Viewer, person: Person, duplicate: Person) -> None:
    """A birthday moves only to a person who has none; its rule and mutes then move with it."""
    own_events = _load_person_events(session, person)
    for kind, event in _load_person_events(session, duplicate).items():
        if kind in own_events:
            _merge_event_settings(own_events[kind], event, viewer.now)
        else:
            # The right to edit a birthday follows its person.
            event.created_by = person.created_by
    session.execute(
        update(DateEvent)
        .where(DateEvent.person_id == duplicate.id, DateEvent.kind.not_in(list(own_events)))
        .values(person_id=person.id, updated_at=viewer.now)
        .execution_options(include_deleted=True)
    )
    sync_person_events(session, person, viewer.now)
    # A restored duplicate needs a birthday of its own again.
    sync_person_events(session, duplicate, viewer.now)


def _load_person_events(session: Session, person: Person) -> dict[DateKind, DateEvent]:
    events = session.scalars(
        select(DateEvent).where(
            DateEvent.person_id == person.id, DateEvent.kind.in_(PERSON_DATE_KINDS)
        )
    )
    return {event.kind: event for event in events}


def _merge_event_settings(kept: DateEvent, duplicate: DateEvent, now: datetime) -> None:
    """A calendar or reminder days that a member chose replace the defaults."""
    if isinstance(duplicate.rule, LunarRule) and not isinstance(kept.rule, LunarRule):
        kept.rule = duplicate.rule
        kept.mark_updated(now)
    default_offsets = list(DEFAULT_OFFSETS_DAYS)
    if kept.offsets_days == default_offsets and duplicate.offsets_days != default_offsets:
        kept.offsets_days = duplicate.offsets_days
        kept.mark_updated(now)


def _move_relations(session: Session, viewer: Viewer, person: Person, duplicate: Person) -> int:
    checker = RelationChecker(
        link
        for link in load_relation_links(session, viewer.circle.id)
        if duplicate.id not in (link.from_person, link.to_person)
    )
    own_relations = {
        _get_relation_key(_get_link(relation)): relation
        for relation in _load_relations(session, person)
    }
    skipped_count = 0
    for relation in _load_relations(session, duplicate):
        link = _get_link(relation)._replace(
            from_person=person.id if relation.from_person == duplicate.id else relation.from_person,
            to_person=person.id if relation.to_person == duplicate.id else relation.to_person,
        )
        violation = checker.add_if_valid(link)
        if violation is None:
            relation.from_person, relation.to_person = link.from_person, link.to_person
            relation.mark_updated(viewer.now)
        elif violation is RelationViolation.DUPLICATE:
            own_relation = own_relations[_get_relation_key(link)]
            _merge_equal_relations(session, own_relation, relation, viewer.now)
        else:
            skipped_count += 1
    return skipped_count


def _load_relations(session: Session, person: Person) -> list[Relation]:
    is_involved = or_(Relation.from_person == person.id, Relation.to_person == person.id)
    return list(session.scalars(select(Relation).where(is_involved).order_by(Relation.created_at)))


def _get_link(relation: Relation) -> RelationLink:
    return RelationLink(relation.from_person, relation.to_person, relation.type, relation.qualifier)


def _get_relation_key(link: RelationLink) -> frozenset[UUID] | tuple[UUID, UUID]:
    person_ids = (link.from_person, link.to_person)
    return frozenset(person_ids) if link.type is RelationType.PARTNER else person_ids


def _merge_equal_relations(
    session: Session, kept: Relation, duplicate: Relation, now: datetime
) -> None:
    kept.twin_group = kept.twin_group or duplicate.twin_group
    if kept.type is not RelationType.PARTNER:
        return
    events = session.scalars(
        select(DateEvent).where(DateEvent.relation_id.in_([kept.id, duplicate.id]))
    ).all()
    kept_rules = [event.rule for event in events if event.relation_id == kept.id]
    for event in events:
        if event.rule not in kept_rules:
            event.relation_id = kept.id
        elif event.relation_id == duplicate.id:
            event.deleted_at = now


def _move_references(session: Session, person: Person, duplicate: Person) -> None:
    own_tag = aliased(StoryPerson)
    tagged_story_ids = select(own_tag.story_id).where(own_tag.person_id == person.id)
    session.execute(
        delete(StoryPerson)
        .where(StoryPerson.person_id == duplicate.id, StoryPerson.story_id.in_(tagged_story_ids))
        .execution_options(**_ALL_ROWS)
    )
    for model in (StoryPerson, AskedQuestion, PersonSource):
        session.execute(
            update(model)
            .where(model.person_id == duplicate.id)
            .values(person_id=person.id)
            .execution_options(**_ALL_ROWS)
        )
    # An earlier GEDCOM export names the duplicate by its ID.
    source_key = compute_uid_source_key(duplicate.id.hex)
    session.add(PersonSource(person_id=person.id, source_key=source_key))
