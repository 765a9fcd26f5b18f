"""Shortcuts for tests of the reminder job."""

from urllib.parse import parse_qs, urlparse

from pydantic import HttpUrl, SecretStr
from sqlalchemy import select

from dev.server.fake_telegram import BOT_TOKEN
from rowan.jobs.telegram_updates import process_updates
from rowan.models.reminder_log import ReminderLog
from tests.support.api_user import build_date

# The clock fixture starts on 2027-01-11.
BIRTH_IN_THREE_DAYS = build_date(1937, 1, 14)


def list_subjects(smtp_sink, user):
    return [email.subject for email in smtp_sink.get_messages_to(user.email)]


def list_log_states(context):
    """Return (channel, status, attempts) of every ReminderLog row, sorted."""
    with context.database.begin_read() as session:
        logs = session.scalars(select(ReminderLog))
        return sorted((log.channel.value, log.status.value, log.attempts) for log in logs)


def configure_telegram(settings, fake_telegram):
    settings.telegram_api_url = HttpUrl(fake_telegram.url)
    settings.telegram_bot_token = SecretStr(BOT_TOKEN)
    return settings


def create_link_token(user):
    url = user.post_json("/me/telegram-link")["url"]
    return parse_qs(urlparse(url).query)["start"][0]


class TelegramChats:
    """Writes to the bot as a Telegram user, and lets the server process the message."""

    def __init__(self, context, fake_telegram):
        self._context = context
        self._fake_telegram = fake_telegram
        self._offset = 0

    def send_text(self, chat_id, text, **options):
        self._fake_telegram.send_user_message(chat_id, text, **options)
        self._offset = process_updates(self._context, self._offset, poll_seconds=0)

    def connect_user(self, user, chat_id):
        self.send_text(chat_id, f"/start {create_link_token(user)}")
        self._fake_telegram.messages.clear()
