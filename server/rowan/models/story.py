from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.date_value import DateValue
from rowan.domain.enums import StoryKind, StoryVisibility
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord


class Story(CircleRecord, Base):
    """created_by is the author; the API names it author_id."""

    __tablename__ = "stories"

    title: Mapped[str]
    body: Mapped[str] = mapped_column(Text)
    kind: Mapped[StoryKind]
    happened: Mapped[DateValue | None]
    visibility: Mapped[StoryVisibility]


class StoryPerson(Base):
    __tablename__ = "story_people"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class StoryViewer(Base):
    __tablename__ = "story_viewers"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
