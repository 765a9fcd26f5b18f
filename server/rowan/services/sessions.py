"""Bearer tokens. A token is a signed reference to a UserSession row."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from rowan.errors import UnauthorizedError
from rowan.models.user import User, UserSession
from rowan.settings import Settings

SESSION_LIFETIME = timedelta(days=730)


class TokenClaims:
    """The verified contents of a token. Construction raises UnauthorizedError for a bad one."""

    def __init__(self, settings: Settings, token: str) -> None:
        try:
            # Expiry is checked against the injected clock, in get_session_user.
            claims = jwt.decode(
                token,
                _load_signing_key(settings),
                options={"require": ["exp", "sub", "jti"], "verify_exp": False},
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError from error
        self.user_id = UUID(claims["sub"])
        self.session_id = UUID(claims["jti"])


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")


def create_session_token(session: Session, settings: Settings, user: User, now: datetime) -> str:
    user_session = UserSession(id=uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    claims = {"sub": str(user.id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, _load_signing_key(settings))


def get_session_user(session: Session, claims: TokenClaims, now: datetime) -> User:
    user = session.scalar(
        select(User)
        .join(UserSession, UserSession.user_id == User.id)
        .where(UserSession.id == claims.session_id, UserSession.expires_at > now)
    )
    if user is None:
        raise UnauthorizedError
    return user


def revoke_session(session: Session, claims: TokenClaims) -> None:
    session.execute(delete(UserSession).where(UserSession.id == claims.session_id))


def delete_expired_sessions(session: Session, now: datetime) -> None:
    session.execute(delete(UserSession).where(UserSession.expires_at <= now))
