from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.channels import ReminderChannel
from rowan.models.base import Base
from rowan.models.delivery import DeliveryState


class ReminderLog(DeliveryState, Base):
    """One item of a reminder message. The primary key enforces at-most-once delivery."""

    __tablename__ = "reminder_logs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    occurrence_date: Mapped[date] = mapped_column(primary_key=True, index=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("date_events.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    offset: Mapped[int] = mapped_column(primary_key=True)
    channel: Mapped[ReminderChannel] = mapped_column(primary_key=True)
