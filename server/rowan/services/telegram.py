"""Links Telegram chats to users, and sends to linked chats."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.context import AppContext
from rowan.domain.enums import Locale
from rowan.errors import ConflictError, UnavailableError
from rowan.gateways.errors import DeliveryError
from rowan.gateways.telegram import ChatLostError, TelegramMessage
from rowan.models.user import User
from rowan.translation import translate

LINK_TOKEN_LIFETIME = timedelta(minutes=15)


def create_link_url(context: AppContext, user_id: UUID) -> str:
    """Return the bot's deep link with a new one-time token, which replaces any earlier one."""
    if not context.telegram_gateway.is_configured:
        raise ConflictError("telegram_not_configured", "ROWAN_TELEGRAM_BOT_TOKEN is not set.")
    try:
        bot_username = context.telegram_gateway.get_bot_username()
    except DeliveryError as error:
        raise UnavailableError("telegram_unavailable", "The Bot API is unavailable.") from error
    token = secrets.token_urlsafe(24)
    with context.database.begin_write() as session:
        user = session.get_one(User, user_id)
        user.telegram_link_token = token
        user.telegram_link_expires_at = context.clock.now() + LINK_TOKEN_LIFETIME
    return f"https://t.me/{bot_username}?start={token}"


def set_user_chat(user: User, chat_id: int | None) -> None:
    """Link `chat_id`, or unlink with None. Either ends the open link token."""
    user.telegram_chat_id = chat_id
    user.telegram_link_token = None
    user.telegram_link_expires_at = None


def send_chat_message(context: AppContext, user: User, text: str) -> None:
    """Raise a DeliveryError subclass on failure. A lost chat is unlinked first."""
    chat_id = user.telegram_chat_id
    if chat_id is None:
        raise ChatLostError("telegram_chat_id is not set")
    try:
        context.telegram_gateway.send_message(chat_id, text)
    except ChatLostError:
        with context.database.begin_write() as session:
            _unlink_chat(session, chat_id)
        raise


def handle_chat_message(session: Session, message: TelegramMessage, now: datetime) -> str:
    """Apply a /start or /stop command from a private chat, and return the bot's reply."""
    command, _, token = message.text.strip().partition(" ")
    locale = Locale.RU if message.sender.language_code.startswith("ru") else Locale.EN
    if command == "/stop":
        _unlink_chat(session, message.chat.id)
        return translate(locale, "telegram.stopped")
    if command != "/start" or not token:
        return translate(locale, "telegram.help")

    user = session.scalar(
        select(User).where(User.telegram_link_token == token, User.telegram_link_expires_at > now)
    )
    if user is None:
        return translate(locale, "telegram.link_expired")
    set_user_chat(user, message.chat.id)
    return translate(user.locale, "telegram.connected")


def _unlink_chat(session: Session, chat_id: int) -> None:
    # Several accounts can share one chat.
    for user in session.scalars(select(User).where(User.telegram_chat_id == chat_id)):
        user.telegram_chat_id = None
