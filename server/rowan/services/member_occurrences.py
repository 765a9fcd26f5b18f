"""The occurrences that users are reminded of, across all their circles."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from rowan.domain.enums import DateKind, Locale
from rowan.domain.kinship import FamilyGraph, compute_labels
from rowan.domain.occurrences import (
    PERSON_DATE_KINDS,
    EventDetails,
    Occurrence,
    compute_occurrences,
)
from rowan.models.circle import Circle, Membership
from rowan.models.date_event import DateEvent, DateMute
from rowan.models.user import User
from rowan.services.kinship import load_family_graph
from rowan.services.occurrences import load_events


@dataclass(frozen=True, slots=True)
class MemberOccurrence:
    """An occurrence in the member's time zone, with their position in its circle."""

    occurrence: Occurrence
    circle_name: str
    me_person_id: UUID | None


def load_member_occurrences(
    session: Session,
    users: Sequence[User],
    from_date: date,
    to_date: date,
    *event_criteria: ColumnElement[bool],
) -> dict[UUID, list[MemberOccurrence]]:
    """Return each user's occurrences by date, without muted events and their own birthday."""
    time_zones = {user.id: ZoneInfo(user.time_zone) for user in users}
    memberships = session.execute(
        select(Membership.user_id, Membership.circle_id, Membership.me_person_id, Circle.name)
        .join(Circle, Circle.id == Membership.circle_id)
        .where(Membership.user_id.in_(time_zones))
    ).all()
    mutes = select(DateMute.user_id, DateMute.event_id).where(DateMute.user_id.in_(time_zones))
    muted_pairs = {(user_id, event_id) for user_id, event_id in session.execute(mutes)}
    circle_ids = {membership.circle_id for membership in memberships}
    events_by_circle: defaultdict[UUID, list[EventDetails]] = defaultdict(list)
    for event in load_events(session, DateEvent.circle_id.in_(circle_ids), *event_criteria):
        events_by_circle[event.circle_id].append(event)

    items_by_user: dict[UUID, list[MemberOccurrence]] = {user.id: [] for user in users}
    for user_id, circle_id, me_person_id, circle_name in memberships:
        events = [
            event
            for event in events_by_circle[circle_id]
            if (user_id, event.id) not in muted_pairs and not _is_birthday_of(event, me_person_id)
        ]
        items_by_user[user_id] += [
            MemberOccurrence(occurrence, circle_name, me_person_id)
            for occurrence in compute_occurrences(events, from_date, to_date, time_zones[user_id])
        ]
    for items in items_by_user.values():
        items.sort(key=lambda item: item.occurrence.date)
    return items_by_user


def _is_birthday_of(event: EventDetails, person_id: UUID | None) -> bool:
    is_birthday = event.kind is DateKind.BIRTHDAY
    return is_birthday and event.person is not None and event.person.id == person_id


class KinshipLabelCache:
    """Loads a circle's graph, and computes a member's labels, at most once and only on demand."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._graphs: dict[UUID, FamilyGraph] = {}
        self._labels: dict[tuple[UUID, Locale], dict[UUID, str]] = {}

    def get_label(self, item: MemberOccurrence, locale: Locale) -> str | None:
        """Return what the event's person is to the member, if they are related."""
        event = item.occurrence.event
        if item.me_person_id is None or event.person is None or event.kind not in PERSON_DATE_KINDS:
            return None
        if event.circle_id not in self._graphs:
            self._graphs[event.circle_id] = load_family_graph(self._session, event.circle_id)
        key = (item.me_person_id, locale)
        if key not in self._labels:
            self._labels[key] = compute_labels(self._graphs[event.circle_id], *key)
        return self._labels[key].get(event.person.id)
