"""Keeps a person's birthday DateEvent in step with Person.birth, its only source."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.enums import DateKind, DatePrecision, RuleType
from rowan.models.date_event import DateEvent
from rowan.models.person import Person


def sync_person_events(session: Session, person: Person, now: datetime) -> None:
    event = session.scalar(
        select(DateEvent).where(
            DateEvent.person_id == person.id, DateEvent.kind == DateKind.BIRTHDAY
        )
    )
    birth = person.birth
    if birth is None or birth.precision != DatePrecision.DAY:
        if event is not None:
            session.delete(event)
        return

    if event is None:
        event = DateEvent(
            circle_id=person.circle_id,
            created_by=person.created_by,
            created_at=now,
            person_id=person.id,
            kind=DateKind.BIRTHDAY,
            rule_type=RuleType.FIXED,
        )
        session.add(event)
    event.title = person.first_name
    event.base_year = birth.year
    event.updated_at = now
    if event.rule_type == RuleType.FIXED:
        event.rule = {"month": birth.month, "day": birth.day}
