"""Occurrences and events as one member sees them: worded, labelled and with their mutes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.database import Database, fetch_dictionaries
from rowan.domain.enums import DateKind, Locale
from rowan.domain.occurrences import (
    EventDetails,
    Occurrence,
    compute_next_occurrences,
    compute_occurrences,
)
from rowan.domain.rules import Rule
from rowan.errors import InvalidFieldError, NotFoundError
from rowan.models.date_event import DateEvent, DateMute
from rowan.models.relation import Relation
from rowan.schemas.dates import DateEventRead, OccurrenceRead
from rowan.schemas.rules import RuleFields
from rowan.services.holidays import load_public_holidays
from rowan.services.kinship import get_kinship_labels
from rowan.services.occurrence_wording import describe_occurrence
from rowan.services.occurrences import load_events, load_events_between
from rowan.translation import translate

MAX_RANGE_DAYS = 1830
DETAIL_OCCURRENCE_COUNT = 3

# What DateEventRead needs besides EventDetails.
_RECORD_COLUMNS = (
    DateEvent.id,
    DateEvent.version,
    DateEvent.created_by,
    DateEvent.person_id,
    DateEvent.relation_id,
    DateEvent.year_precision,
)


@dataclass(frozen=True)
class _OccurrenceSerializer:
    locale: Locale
    kinship_labels: dict[UUID, str]
    muted_event_ids: set[UUID]

    def serialize(self, occurrence: Occurrence) -> OccurrenceRead:
        event = occurrence.event
        text = describe_occurrence(occurrence, self.locale)
        return OccurrenceRead(
            event_id=event.id,
            date=occurrence.date,
            label=text.label,
            detail=text.detail,
            kind=event.kind,
            is_remembrance=occurrence.is_remembrance,
            person_id=event.person.id if event.person else None,
            kinship_label=self.kinship_labels.get(event.person.id) if event.person else None,
            years=occurrence.years,
            start_time=occurrence.start_time,
            ends_at=occurrence.ends_at,
            is_muted=event.id in self.muted_event_ids,
        )


def list_occurrences(
    database: Database, session: Session, viewer: Viewer, from_date: date, to_date: date
) -> list[OccurrenceRead]:
    if not 0 <= (to_date - from_date).days <= MAX_RANGE_DAYS:
        raise InvalidFieldError(
            "to_date", "invalid", f"to_date must be 0 to {MAX_RANGE_DAYS} days after from_date."
        )
    in_circle = DateEvent.circle_id == viewer.circle.id
    events = load_events_between(session, from_date, to_date, in_circle)
    serializer = _load_serializer(session, viewer, events)
    occurrences = compute_occurrences(events, from_date, to_date, ZoneInfo(viewer.user.time_zone))
    items = [serializer.serialize(occurrence) for occurrence in occurrences]

    if viewer.circle.holidays_on:
        detail = translate(viewer.user.locale, "dates.public_holiday")
        items += [
            OccurrenceRead(
                event_id=None, date=day, label=name, detail=detail, kind=DateKind.HOLIDAY
            )
            for day, name in load_public_holidays(database, session, viewer, from_date, to_date)
        ]
    # The sort is stable, so a day's own dates stay ahead of its public holidays.
    return sorted(items, key=lambda item: item.date)


def list_date_events(
    session: Session, viewer: Viewer, kinds: Sequence[DateKind] = (), person_id: UUID | None = None
) -> list[DateEventRead]:
    """Order by next occurrence, with the events that have none last."""
    criteria: list[ColumnElement[bool]] = []
    if kinds:
        criteria.append(DateEvent.kind.in_(kinds))
    if person_id is not None:
        criteria.append(_build_person_criterion(person_id))
    events = _load_event_views(session, viewer, criteria, occurrence_count=1)
    return sorted(events, key=_get_next_date)


def get_date_event(session: Session, viewer: Viewer, event_id: UUID) -> DateEventRead:
    events = _load_event_views(session, viewer, [DateEvent.id == event_id], DETAIL_OCCURRENCE_COUNT)
    if not events:
        raise NotFoundError("DateEvent")
    return events[0]


def _build_person_criterion(person_id: UUID) -> ColumnElement[bool]:
    """Match the person's own events and the anniversaries of their partnerships."""
    relation_ids = select(Relation.id).where(
        or_(Relation.from_person == person_id, Relation.to_person == person_id)
    )
    return or_(DateEvent.person_id == person_id, DateEvent.relation_id.in_(relation_ids))


def _get_next_date(event: DateEventRead) -> date:
    return event.next_occurrences[0].date if event.next_occurrences else date.max


def _load_event_views(
    session: Session, viewer: Viewer, criteria: list[ColumnElement[bool]], occurrence_count: int
) -> list[DateEventRead]:
    criteria = [DateEvent.circle_id == viewer.circle.id, *criteria]
    events = load_events(session, *criteria)
    events_by_id = {event.id: event for event in events}
    serializer = _load_serializer(session, viewer, events)
    today = viewer.today
    time_zone = ZoneInfo(viewer.user.time_zone)

    views = []
    statement = select(*_RECORD_COLUMNS).where(*criteria).order_by(DateEvent.title)
    for record in fetch_dictionaries(session, statement):
        event = events_by_id[record["id"]]
        occurrences = compute_next_occurrences(event, today, occurrence_count, time_zone)
        views.append(
            DateEventRead(
                **record,
                kind=event.kind,
                title=event.title,
                rule_type=event.rule.rule_type,
                rule=_serialize_rule(event.rule),
                start_time=event.start_time,
                duration_min=event.duration_min,
                time_zone=event.time_zone,
                base_year=event.base_year,
                offsets_days=list(event.offsets_days),
                can_edit=can_edit_record(viewer, record["created_by"]),
                is_muted=event.id in serializer.muted_event_ids,
                next_occurrences=[serializer.serialize(occurrence) for occurrence in occurrences],
            )
        )
    return views


# Any number of events share a few hundred rules.
@lru_cache(maxsize=1024)
def _serialize_rule(rule: Rule) -> RuleFields:
    return RuleFields.model_validate(rule)


def _load_serializer(
    session: Session, viewer: Viewer, events: list[EventDetails]
) -> _OccurrenceSerializer:
    person_ids = {event.person.id for event in events if event.person is not None}
    muted_event_ids = session.scalars(
        select(DateMute.event_id).where(DateMute.user_id == viewer.user.id)
    )
    return _OccurrenceSerializer(
        locale=viewer.user.locale,
        muted_event_ids=set(muted_event_ids),
        kinship_labels=get_kinship_labels(session, viewer, person_ids),
    )
