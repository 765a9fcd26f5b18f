"""The test reminder, which shows a user that their channels work."""

import logging
import math
from datetime import timedelta
from uuid import UUID

from rowan.context import AppContext
from rowan.domain.channels import ReminderChannel
from rowan.errors import RateLimitedError
from rowan.gateways.errors import DeliveryError
from rowan.models.user import User
from rowan.schemas.reminders import ChannelResult
from rowan.services.due_reminders import list_enabled_channels
from rowan.services.rendering import render_email
from rowan.services.telegram import send_chat_message
from rowan.translation import translate

TEST_REMINDER_INTERVAL = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def send_test_reminder(context: AppContext, user_id: UUID) -> list[ChannelResult]:
    """Try each enabled channel once. No ReminderLog row is written."""
    user = _consume_rate_limit(context, user_id)
    results = []
    for channel in list_enabled_channels(user, context.settings):
        try:
            _send_on_channel(context, user, channel)
        except DeliveryError as error:
            logger.warning("Test reminder failed on channel=%s: %s", channel, error)
            results.append(ChannelResult(channel=channel, is_sent=False))
        else:
            results.append(ChannelResult(channel=channel, is_sent=True))
    return results


def _consume_rate_limit(context: AppContext, user_id: UUID) -> User:
    now = context.clock.now()
    with context.database.begin_write() as session:
        user = session.get_one(User, user_id)
        if user.test_reminder_requested_at is not None:
            wait_time = user.test_reminder_requested_at + TEST_REMINDER_INTERVAL - now
            if wait_time > timedelta(0):
                raise RateLimitedError(math.ceil(wait_time.total_seconds()))
        user.test_reminder_requested_at = now
    return user


def _send_on_channel(context: AppContext, user: User, channel: ReminderChannel) -> None:
    title = translate(user.locale, "reminders.test.title")
    body = translate(user.locale, "reminders.test.body")
    if channel is ReminderChannel.TELEGRAM:
        send_chat_message(context, user, f"🔔 {title}\n{body}")
    else:
        email = render_email("test_reminder", user.locale, to=user.email, subject=title, body=body)
        context.email_gateway.send_email(email)
