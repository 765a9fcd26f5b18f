"""Creating, changing, deleting and muting DateEvents."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_edit_permission
from rowan.domain.enums import DateKind, RelationType, RuleType
from rowan.domain.occurrences import PERSON_DATE_KINDS
from rowan.domain.rules import OneTimeRule, Rule
from rowan.errors import ConflictError, InvalidFieldError
from rowan.models.date_event import DateEvent, DateMute
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.schemas.dates import DateEventCreate, DateEventUpdate, PersonDateUpdate
from rowan.schemas.people import PersonUpdate
from rowan.schemas.rules import RuleFields
from rowan.services.birthdays import build_fixed_rule, build_person_event
from rowan.services.people import update_person
from rowan.services.person_event_deletion import has_deleted_link
from rowan.services.records import (
    build_record_values,
    find_replayed_record,
    get_deleted_record,
    get_record,
    require_current_version,
    require_record_ids,
)

_REQUIRED_FIELDS = ("kind", "title", "rule_type", "rule")


def create_date_event(session: Session, viewer: Viewer, payload: DateEventCreate) -> DateEvent:
    replayed_event = find_replayed_record(session, viewer, DateEvent, payload.id)
    if replayed_event is not None:
        return replayed_event

    event = DateEvent(**build_record_values(viewer, payload.id))
    event.rule = payload.rule.to_rule(payload.rule_type)
    _apply_values(session, viewer, event, dict(payload))
    session.add(event)
    return event


def update_date_event(
    session: Session, viewer: Viewer, event_id: UUID, changes: DateEventUpdate
) -> None:
    event = _get_editable_event(session, viewer, event_id)
    require_current_version(event, changes.version)
    values = {field: getattr(changes, field) for field in changes.model_fields_set}
    for field in _REQUIRED_FIELDS:
        if field in values and values[field] is None:
            raise InvalidFieldError(field, "required", f"{field} cannot be null.")

    rule_fields = changes.rule or RuleFields.model_validate(event.rule)
    event.rule = rule_fields.to_rule(changes.rule_type or event.rule_type)
    _apply_values(session, viewer, event, values)
    event.mark_updated(viewer.now)


def update_person_date(
    session: Session, viewer: Viewer, person_id: UUID, kind: DateKind, changes: PersonDateUpdate
) -> None:
    """Set the person's birth or death, then the rule and offsets of the event that follows it."""
    rule = _build_person_date_rule(changes)
    date_field = "birth" if kind is DateKind.BIRTHDAY else "death"
    person_changes = PersonUpdate.model_validate(
        {"version": changes.version, date_field: changes.date}
    )
    person = update_person(session, viewer, person_id, person_changes)

    event = session.scalar(
        select(DateEvent).where(DateEvent.person_id == person.id, DateEvent.kind == kind)
    )
    if rule is None:
        if event is not None:
            session.delete(event)
        return
    if event is None:
        event = build_person_event(person, kind, rule, viewer.now)
        session.add(event)
    else:
        event.rule = rule
        event.mark_updated(viewer.now)
    if changes.offsets_days is not None:
        event.offsets_days = changes.offsets_days


def delete_date_event(session: Session, viewer: Viewer, event_id: UUID) -> None:
    event = _get_editable_event(session, viewer, event_id)
    event.deleted_at = viewer.now


def restore_date_event(session: Session, viewer: Viewer, event_id: UUID) -> None:
    event = get_deleted_record(session, viewer, DateEvent, event_id)
    require_edit_permission(viewer, event)
    if event.is_deleted_with_person or has_deleted_link(session, event):
        raise ConflictError(
            "date_person_deleted", f"Restore the people of event_id={event.id} first."
        )
    event.deleted_at = None
    event.updated_at = viewer.now


def set_date_mute(session: Session, viewer: Viewer, event_id: UUID, *, is_muted: bool) -> None:
    event = get_record(session, viewer, DateEvent, event_id)
    session.execute(
        delete(DateMute).where(DateMute.event_id == event.id, DateMute.user_id == viewer.user.id)
    )
    if is_muted:
        session.add(DateMute(event_id=event.id, user_id=viewer.user.id))
    else:
        # Today's run may already have skipped this event.
        viewer.user.has_reminder_changes = True


def _get_editable_event(session: Session, viewer: Viewer, event_id: UUID) -> DateEvent:
    event = get_record(session, viewer, DateEvent, event_id)
    require_edit_permission(viewer, event)
    if event.kind in PERSON_DATE_KINDS:
        raise ConflictError(
            "date_follows_person", f"kind={event.kind} changes only through its person."
        )
    return event


def _build_person_date_rule(changes: PersonDateUpdate) -> Rule | None:
    if changes.rule_type is RuleType.FIXED:
        return build_fixed_rule(changes.date)
    if changes.rule is None:
        raise InvalidFieldError(
            "rule", "required", f"rule is required for rule_type={changes.rule_type}."
        )
    return changes.rule.to_rule(changes.rule_type)


def _apply_values(
    session: Session, viewer: Viewer, event: DateEvent, values: dict[str, Any]
) -> None:
    # Links are checked before they are set, because each check's query flushes the event.
    if values.get("person_id") not in (None, event.person_id):
        require_record_ids(session, viewer, Person, [values["person_id"]], field="person_id")
    if values.get("relation_id") not in (None, event.relation_id):
        _require_partner_relation(session, viewer, values["relation_id"])
    for field in values.keys() - {"id", "version", "rule_type", "rule"}:
        setattr(event, field, values[field])

    if event.start_time is None:
        event.time_zone = None
    elif event.time_zone is None:
        event.time_zone = viewer.user.time_zone
    _validate_event(event)


def _require_partner_relation(session: Session, viewer: Viewer, relation_id: UUID) -> None:
    require_record_ids(session, viewer, Relation, [relation_id], field="relation_id")
    if get_record(session, viewer, Relation, relation_id).type is not RelationType.PARTNER:
        raise InvalidFieldError("relation_id", "invalid", "relation_id must have type=partner.")


def _validate_event(event: DateEvent) -> None:
    if event.relation_id is not None and event.kind is not DateKind.ANNIVERSARY:
        raise InvalidFieldError("relation_id", "invalid", "relation_id requires kind=anniversary.")
    if event.duration_min is not None and event.start_time is None:
        raise InvalidFieldError("start_time", "required", "duration_min requires start_time.")
    if isinstance(event.rule, OneTimeRule) and (event.base_year or 0) > event.rule.date.year:
        raise InvalidFieldError("base_year", "invalid", "base_year is after rule.date.")
