from collections.abc import Iterator
from datetime import date

from sqlalchemy.orm import Session

from dev.server.demo.demo_family import DemoFamily
from rowan.authorization import Viewer
from rowan.domain.enums import DateKind, RuleType
from rowan.schemas.dates import DateEventCreate
from rowan.schemas.rules import RuleFields
from rowan.services.date_events import create_date_event


def create_dates(session: Session, family: DemoFamily, owner: Viewer) -> None:
    for payload in _build_payloads(family, owner.today):
        create_date_event(session, owner, payload)


def _build_payloads(family: DemoFamily, today: date) -> Iterator[DateEventCreate]:
    for couple in family.couples:
        if couple.wedding is not None:
            wedding_date = couple.wedding.to_date(today)
            yield DateEventCreate(
                kind=DateKind.ANNIVERSARY,
                title=couple.wedding.title,
                rule_type=RuleType.FIXED,
                rule=RuleFields(month=wedding_date.month, day=wedding_date.day),
                base_year=wedding_date.year,
                relation_id=family.get_id(*couple.people),
            )
    for event in family.timed_events:
        yield DateEventCreate(
            kind=DateKind.EVENT,
            title=event.title,
            rule_type=RuleType.ONE_TIME,
            rule=RuleFields(date=event.to_date(today)),
            start_time=event.start_time,
            duration_min=event.duration_min,
        )
    yield from family.moving_dates
