import json
from dataclasses import asdict
from datetime import date, time
from functools import lru_cache
from uuid import UUID

from sqlalchemy import JSON, Dialect, ForeignKey, Index, Text, TypeDecorator
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DateKind, DatePrecision, RuleType
from rowan.domain.occurrences import DEFAULT_OFFSETS_DAYS
from rowan.domain.rules import Rule, build_rule
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord, build_deleted_records_index
from rowan.models.reminder_changes import ReminderChangeFlag


class RuleJson(TypeDecorator[Rule]):
    """Stores rule_type with the rule's fields. Equal rules have equal text, so SQL can compare."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: Rule | None, dialect: Dialect) -> str | None:
        return None if value is None else _format_rule(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> Rule | None:
        return None if value is None else _parse_rule(value)


# Rules are immutable, and any number of dates share a few hundred of them.
@lru_cache(maxsize=8192)
def _format_rule(rule: Rule) -> str:
    fields = {"rule_type": rule.rule_type, **asdict(rule)}
    return json.dumps(fields, default=date.isoformat, separators=(",", ":"), sort_keys=True)


@lru_cache(maxsize=8192)
def _parse_rule(text: str) -> Rule:
    fields = json.loads(text)
    if "date" in fields:
        fields["date"] = date.fromisoformat(fields["date"])
    return build_rule(RuleType(fields.pop("rule_type")), fields)


class DateEvent(ReminderChangeFlag, CircleRecord, Base):
    __tablename__ = "date_events"
    __table_args__ = (
        # Covers the query for the distinct rules of all circles.
        Index(None, "rule", "deleted_at"),
        build_deleted_records_index(__tablename__),
    )

    person_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), index=True
    )
    relation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("relations.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[DateKind]
    title: Mapped[str]
    rule: Mapped[Rule] = mapped_column(RuleJson)
    start_time: Mapped[time | None]
    duration_min: Mapped[int | None]
    # The zone of start_time: that of the member who first set it.
    time_zone: Mapped[str | None]
    year_precision: Mapped[DatePrecision] = mapped_column(default=DatePrecision.YEAR)
    base_year: Mapped[int | None]
    offsets_days: Mapped[list[int]] = mapped_column(
        JSON, default=lambda: list(DEFAULT_OFFSETS_DAYS)
    )
    # The Person.birth or Person.death that this event was last derived from.
    source_date: Mapped[DateValue | None]
    # Such an event is restored with its person and is not listed in Recently deleted.
    is_deleted_with_person: Mapped[bool] = mapped_column(default=False)

    @property
    def rule_type(self) -> RuleType:
        return self.rule.rule_type


class DateMute(Base):
    __tablename__ = "date_mutes"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("date_events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
