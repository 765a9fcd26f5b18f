"""Receives the bot's messages by long polling, which needs no public address."""

import logging

from rowan.context import AppContext
from rowan.gateways.errors import DeliveryError
from rowan.gateways.telegram import TelegramMessage
from rowan.services.telegram import handle_chat_message

POLL_SECONDS = 25
FAILURE_PAUSE_SECONDS = 10

logger = logging.getLogger(__name__)


def poll_telegram(context: AppContext) -> None:
    """Process updates until shutdown."""
    offset = 0
    while not context.shutdown_requested.is_set():
        try:
            offset = process_updates(context, offset, POLL_SECONDS)
        except Exception as error:
            # Nothing restarts this thread, so it outlives every failure.
            is_expected = isinstance(error, DeliveryError)
            logger.warning("Telegram polling failed: %s", error, exc_info=not is_expected)
            context.shutdown_requested.wait(FAILURE_PAUSE_SECONDS)


def process_updates(context: AppContext, offset: int, poll_seconds: int) -> int:
    """Process the updates from `offset` on, and return the offset for the next call."""
    for update in context.telegram_gateway.get_updates(offset, poll_seconds):
        # Reminders sent to a group would be read by people outside the circle.
        if update.message is not None and update.message.chat.type == "private":
            _answer_message(context, update.message)
        offset = update.update_id + 1
    return offset


def _answer_message(context: AppContext, message: TelegramMessage) -> None:
    with context.database.begin_write() as session:
        reply = handle_chat_message(session, message, context.clock.now())
    try:
        context.telegram_gateway.send_message(message.chat.id, reply)
    except DeliveryError as error:
        logger.warning("Telegram reply failed: %s", error)
