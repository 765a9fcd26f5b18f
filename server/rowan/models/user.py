from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.enums import Locale
from rowan.models.base import Base
from rowan.models.reminder_changes import ReminderChangeFlag


class User(ReminderChangeFlag, Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # None until profile setup is complete.
    display_name: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    country: Mapped[str | None] = mapped_column(String(2))
    time_zone: Mapped[str] = mapped_column(default="UTC", index=True)
    email_on: Mapped[bool] = mapped_column(default=True)
    newsletter_on: Mapped[bool] = mapped_column(default=True)
    telegram_chat_id: Mapped[int | None] = mapped_column(BigInteger, index=True)
    telegram_link_token: Mapped[str | None] = mapped_column(unique=True)
    telegram_link_expires_at: Mapped[datetime | None]
    # The last local date for which every due reminder was settled.
    reminders_checked_on: Mapped[date | None]
    test_reminder_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """An e-mailed code. Rows outlive their code, because the rate limits count them."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    locale: Mapped[Locale]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
