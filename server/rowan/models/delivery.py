from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import Mapped, mapped_column


class DeliveryStatus(StrEnum):
    # Committed before the message is handed over.
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class DeliveryState:
    """Columns of a row that services.delivery claims. Its primary key must identify the item."""

    status: Mapped[DeliveryStatus] = mapped_column(index=True)
    attempts: Mapped[int] = mapped_column(default=0)
    claimed_at: Mapped[datetime]
    # Set only on a failed row that will be retried.
    next_attempt_at: Mapped[datetime | None] = mapped_column()

    @classmethod
    def is_retry_due(cls, now: datetime) -> ColumnElement[bool]:
        # The null check keeps the negation of this criterion true for rows with no retry.
        return and_(cls.next_attempt_at.is_not(None), cls.next_attempt_at <= now)

    @classmethod
    def is_settled(cls) -> ColumnElement[bool]:
        """The item was sent, or failed with no retry left."""
        return and_(cls.status != DeliveryStatus.PENDING, cls.next_attempt_at.is_(None))
