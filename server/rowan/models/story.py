from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.date_value import DateValue
from rowan.domain.enums import StoryKind, StoryVisibility
from rowan.domain.search_text import normalize_search_text
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord, build_deleted_records_index


def build_search_text(title: str, body: str) -> str:
    return normalize_search_text(f"{title} {body}")


def _build_initial_search_text(context: DefaultExecutionContext) -> str:
    # SQLAlchemy documents this method for column defaults, but does not annotate it.
    values = context.get_current_parameters()  # type: ignore[no-untyped-call]
    return build_search_text(values["title"], values["body"])


class Story(CircleRecord, Base):
    """created_by is the author; the API names it author_id."""

    __tablename__ = "stories"
    __table_args__ = (
        # The last three columns let the row rules filter a count without reading the long rows.
        Index(
            "ix_stories_feed_order",
            "circle_id",
            "created_at",
            "id",
            "deleted_at",
            "visibility",
            "created_by",
        ),
        build_deleted_records_index(__tablename__),
    )

    title: Mapped[str]
    kind: Mapped[StoryKind]
    happened: Mapped[DateValue | None]
    visibility: Mapped[StoryVisibility]
    # SQLite's LIKE and lower() fold only ASCII, so search reads this normalized copy.
    # Long columns come last, because SQLite reads through every column before a requested one.
    search_text: Mapped[str] = mapped_column(
        Text, default=_build_initial_search_text, deferred=True, sort_order=1
    )
    body: Mapped[str] = mapped_column(Text, sort_order=2)


class StoryPerson(Base):
    __tablename__ = "story_people"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class StoryViewer(Base):
    """A reader of a private story, other than its author."""

    __tablename__ = "story_viewers"

    story_id: Mapped[UUID] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
