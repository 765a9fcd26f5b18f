"""Sign-in with an e-mailed code."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from rowan.context import AppContext
from rowan.errors import InvalidFieldError, RateLimitedError, UnavailableError
from rowan.gateways.errors import DeliveryError, PermanentDeliveryError, TemporaryDeliveryError
from rowan.models.user import SignInCode
from rowan.schemas.users import SignInCodeRequest, SignInCodeVerification, SignInResult
from rowan.services.sessions import create_session_token
from rowan.services.sign_in_email import build_sign_in_email
from rowan.services.users import get_or_create_user, serialize_user
from rowan.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
RESEND_INTERVAL = timedelta(seconds=30)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_EMAIL = 5
MAX_CODES_PER_CLIENT = 60


def send_code(context: AppContext, payload: SignInCodeRequest, client_address: str) -> None:
    now = context.clock.now()
    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = SignInCode(
        email=payload.email,
        client_address=client_address,
        locale=payload.locale,
        code_hash=pbkdf2_sha256.hash(_sign_code(context.settings, code)),
        created_at=now,
    )
    with context.database.begin_write() as session:
        is_same_email = SignInCode.email == payload.email
        is_same_client = SignInCode.client_address == client_address
        _enforce_rate_limit(session, is_same_email, 1, RESEND_INTERVAL, now)
        _enforce_rate_limit(session, is_same_email, MAX_CODES_PER_EMAIL, RATE_LIMIT_WINDOW, now)
        _enforce_rate_limit(session, is_same_client, MAX_CODES_PER_CLIENT, RATE_LIMIT_WINDOW, now)
        session.add(stored_code)

    try:
        context.email_gateway.send_email(build_sign_in_email(payload.email, code, payload.locale))
    except PermanentDeliveryError as error:
        raise InvalidFieldError(
            "email", "email_rejected", "The mail server rejected this address."
        ) from error
    except DeliveryError as error:
        if isinstance(error, TemporaryDeliveryError):
            _discard_unsent_code(context, stored_code)
        raise UnavailableError("email_unavailable", "The mail server is unavailable.") from error


def verify_code(context: AppContext, payload: SignInCodeVerification) -> SignInResult:
    now = context.clock.now()
    with context.database.begin_write() as session:
        stored_code = _get_active_code(session, payload.email, now)
        stored_code.attempt_count += 1
        if pbkdf2_sha256.verify(_sign_code(context.settings, payload.code), stored_code.code_hash):
            stored_code.is_used = True
            user = get_or_create_user(session, payload.email, stored_code.locale, now)
            token = create_session_token(session, context.settings, user, now)
            return SignInResult(token=token, user=serialize_user(user, context.settings))
    # Raised after the commit, so that the failed attempt is counted.
    raise InvalidFieldError("code", "code_wrong", "The code does not match.")


def delete_expired_codes(session: Session, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.created_at <= now - RATE_LIMIT_WINDOW))


def _sign_code(settings: Settings, code: str) -> bytes:
    """Key the code with the server secret: six digits alone are quickly enumerated."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), code.encode(), "sha256")


def _enforce_rate_limit(
    session: Session, scope: ColumnElement[bool], max_count: int, window: timedelta, now: datetime
) -> None:
    request_times = session.scalars(
        select(SignInCode.created_at)
        .where(scope, SignInCode.created_at > now - window)
        .order_by(SignInCode.created_at)
    ).all()
    if len(request_times) >= max_count:
        retry_after = request_times[-max_count] + window - now
        raise RateLimitedError(math.ceil(retry_after.total_seconds()))


def _discard_unsent_code(context: AppContext, stored_code: SignInCode) -> None:
    """Keep a mail outage from using up the rate limit. A code already guessed at still counts."""
    with context.database.begin_write() as session:
        session.execute(
            delete(SignInCode).where(SignInCode.id == stored_code.id, SignInCode.attempt_count == 0)
        )


def _get_active_code(session: Session, email: str, now: datetime) -> SignInCode:
    stored_code = session.scalar(
        select(SignInCode).where(SignInCode.email == email).order_by(SignInCode.id.desc()).limit(1)
    )
    if stored_code is None or stored_code.is_used or now >= stored_code.created_at + CODE_LIFETIME:
        raise InvalidFieldError("code", "code_expired", "The code has expired or was used.")
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise InvalidFieldError(
            "code", "too_many_attempts", f"A code allows {MAX_ATTEMPTS_PER_CODE} attempts."
        )
    return stored_code
