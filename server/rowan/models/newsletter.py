from datetime import date, datetime
from typing import Any, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rowan.models.base import Base
from rowan.models.delivery import DeliveryState


class NewsletterContent(TypedDict):
    birthday_event_ids: list[str]
    story_ids: list[str]


class Newsletter(Base):
    """One circle's issue for one month. It holds only IDs and is rendered per reader."""

    __tablename__ = "newsletters"
    __table_args__ = (UniqueConstraint("circle_id", "month"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(ForeignKey("circles.id", ondelete="CASCADE"))
    # YYYY-MM
    month: Mapped[str] = mapped_column(String(7))
    content: Mapped[NewsletterContent] = mapped_column(JSON)
    # The fields of each domain.quiz.QuizQuestion.
    quiz: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    # An empty issue is neither sent nor listed. Its row keeps later runs from building it again.
    is_empty: Mapped[bool]
    created_at: Mapped[datetime]

    @property
    def first_day(self) -> date:
        return date.fromisoformat(f"{self.month}-01")


class NewsletterDelivery(DeliveryState, Base):
    __tablename__ = "newsletter_deliveries"

    newsletter_id: Mapped[UUID] = mapped_column(
        ForeignKey("newsletters.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class QuizAnswer(Base):
    __tablename__ = "quiz_answers"

    newsletter_id: Mapped[UUID] = mapped_column(
        ForeignKey("newsletters.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    question_index: Mapped[int] = mapped_column(primary_key=True)
    option_index: Mapped[int]
