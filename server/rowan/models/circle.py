from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.enums import CircleType, Role
from rowan.models.base import Base
from rowan.models.reminder_changes import ReminderChangeFlag


class Circle(Base):
    __tablename__ = "circles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    type: Mapped[CircleType]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    country: Mapped[str | None] = mapped_column(String(2))
    region: Mapped[str | None]
    holidays_on: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class Membership(ReminderChangeFlag, Base):
    __tablename__ = "memberships"

    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    # Kept while the person is soft-deleted, so that a restore also restores the link.
    me_person_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("people.id", ondelete="SET NULL"), index=True
    )
    joined_at: Mapped[datetime]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    token: Mapped[str] = mapped_column(String(32), unique=True)
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)
    uses: Mapped[int] = mapped_column(default=0)
