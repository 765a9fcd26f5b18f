"""Signed unsubscribe links, which work without a session and never expire."""

import hmac
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Session

from rowan.models.user import User
from rowan.settings import Settings


class UnsubscribeTopic(StrEnum):
    REMINDERS = "reminders"
    NEWSLETTER = "newsletter"


def _build_token(settings: Settings, user_id: UUID, topic: UnsubscribeTopic) -> str:
    key = settings.secret_key.get_secret_value().encode()
    signature = hmac.digest(key, f"unsubscribe:{topic}:{user_id}".encode(), "sha256")[:16]
    return f"{user_id.hex}.{signature.hex()}"


def build_unsubscribe_url(settings: Settings, user_id: UUID, topic: UnsubscribeTopic) -> str:
    token = _build_token(settings, user_id, topic)
    return settings.build_public_url(f"/unsubscribe/{topic}/{token}")


def find_token_user(
    session: Session, settings: Settings, topic: UnsubscribeTopic, token: str
) -> User | None:
    """Return None if `token` was not signed for `topic`, or if its user no longer exists."""
    try:
        user_id = UUID(token.partition(".")[0])
    except ValueError:
        return None
    if not hmac.compare_digest(token.encode(), _build_token(settings, user_id, topic).encode()):
        return None
    return session.get(User, user_id)


def unsubscribe_user(user: User, topic: UnsubscribeTopic) -> None:
    if topic is UnsubscribeTopic.REMINDERS:
        user.email_on = False
    else:
        user.newsletter_on = False
