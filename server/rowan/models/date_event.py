from datetime import time
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.enums import DateKind, DatePrecision, RuleType
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord

DEFAULT_OFFSETS_DAYS = (3, 0)


class DateEvent(CircleRecord, Base):
    __tablename__ = "date_events"

    person_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), index=True
    )
    relation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("relations.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[DateKind]
    title: Mapped[str]
    rule_type: Mapped[RuleType]
    rule: Mapped[dict[str, Any]] = mapped_column(JSON)
    start_time: Mapped[time | None]
    duration_min: Mapped[int | None]
    # The zone of start_time: the creator's.
    time_zone: Mapped[str | None]
    year_precision: Mapped[DatePrecision] = mapped_column(default=DatePrecision.YEAR)
    base_year: Mapped[int | None]
    offsets_days: Mapped[list[int]] = mapped_column(
        JSON, default=lambda: list(DEFAULT_OFFSETS_DAYS)
    )
    # Such an event is restored with its person and is not listed in Recently deleted.
    is_deleted_with_person: Mapped[bool] = mapped_column(default=False)


class DateMute(Base):
    __tablename__ = "date_mutes"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("date_events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
