from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.questions import QuestionStatus
from rowan.models.base import Base


class AskedQuestion(Base):
    """A skip or an answer. A question without a row is still suggested.

    One question can have several answers, because a private story closes it only for its readers.
    """

    __tablename__ = "asked_questions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id", ondelete="CASCADE"), index=True)
    question_id: Mapped[str]
    status: Mapped[QuestionStatus]
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), index=True
    )
