from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.models.base import Base


class Photo(Base):
    """A story's photo, a portrait (see Person.photo_id), or an upload attached to neither."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    width: Mapped[int]
    height: Mapped[int]
    story_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stories.id", ondelete="CASCADE"), index=True
    )
    # The index among the story's photos.
    position: Mapped[int] = mapped_column(default=0)
    is_portrait: Mapped[bool] = mapped_column(default=False)
