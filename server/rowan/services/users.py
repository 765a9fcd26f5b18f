from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.enums import Locale
from rowan.models.user import User
from rowan.schemas.users import UserRead, UserUpdate
from rowan.settings import Settings


def get_or_create_user(session: Session, email: str, locale: Locale, now: datetime) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, locale=locale, created_at=now)
        session.add(user)
        session.flush()
    return user


def update_user(user: User, changes: UserUpdate) -> None:
    for field, value in changes.model_dump(exclude_none=True).items():
        setattr(user, field, value)


def serialize_user(user: User, settings: Settings) -> UserRead:
    is_telegram_available = settings.telegram_bot_token is not None
    return UserRead(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        locale=user.locale,
        country=user.country,
        time_zone=user.time_zone,
        email_on=user.email_on,
        newsletter_on=user.newsletter_on,
        is_telegram_available=is_telegram_available,
        is_telegram_connected=is_telegram_available and user.telegram_chat_id is not None,
    )
