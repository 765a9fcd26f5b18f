from collections.abc import Sequence
from datetime import date, datetime
from time import sleep
from uuid import UUID

from sqlalchemy import ColumnElement, select

from rowan.context import AppContext
from rowan.database import Database
from rowan.domain.channels import ReminderChannel
from rowan.gateways.email import EmailConnection
from rowan.models.reminder_log import ReminderLog
from rowan.models.user import User
from rowan.services import reminder_checks
from rowan.services.delivery import Dispatcher, fail_stale_deliveries
from rowan.services.due_reminders import (
    DueMessage,
    ReminderKey,
    build_candidate_criterion,
    load_due_messages,
)
from rowan.services.reminder_messages import (
    build_reminder_email,
    build_telegram_text,
    split_for_telegram,
)
from rowan.services.telegram import send_chat_message

# Small enough that a batch's data is at most seconds old when its last message is sent.
USER_BATCH_SIZE = 200
# Bounds how long the write lock is held after a bulk load.
CIRCLE_BATCH_SIZE = 200
# SQLite does not queue writers: a waiting request retries every 100 ms, and needs a gap that long.
WRITER_GAP_SECONDS = 0.1


def send_reminders(context: AppContext) -> None:
    """Send the reminders that are due and unsent. Safe beside another run."""
    now = context.clock.now()
    time_zones_by_date = _find_time_zones_to_check(context, now)
    if not time_zones_by_date:
        return

    with context.database.begin_write() as session:
        fail_stale_deliveries(session, ReminderLog, now)
    with context.email_gateway.open_connection() as email_connection:
        run = _ReminderRun(context, email_connection)
        for send_date, time_zones in time_zones_by_date.items():
            run.remind_users(time_zones, send_date)


def _find_time_zones_to_check(context: AppContext, now: datetime) -> dict[date, set[str]]:
    """Take the write lock only if something has changed since the last run."""
    with context.database.begin_read() as session:
        if not reminder_checks.has_changes(session):
            return reminder_checks.find_unchecked_time_zones(session, now)
    _reset_checks_after_changes(context.database)
    with context.database.begin_read() as session:
        return reminder_checks.find_unchecked_time_zones(session, now)


def _reset_checks_after_changes(database: Database) -> None:
    with database.begin_read() as session:
        circle_ids = reminder_checks.find_changed_circle_ids(session)
    for start in range(0, len(circle_ids), CIRCLE_BATCH_SIZE):
        if start > 0:
            sleep(WRITER_GAP_SECONDS)
        batch_ids = circle_ids[start : start + CIRCLE_BATCH_SIZE]
        with database.begin_write() as session:
            reminder_checks.reset_circle_checks(session, batch_ids)
    with database.begin_write() as session:
        reminder_checks.reset_user_checks(session, User.has_reminder_changes)


class _ReminderRun:
    def __init__(self, context: AppContext, email_connection: EmailConnection) -> None:
        self._context = context
        self._email_connection = email_connection
        self._dispatchers = {channel: Dispatcher(context) for channel in ReminderChannel}

    def remind_users(self, time_zones: set[str], send_date: date) -> None:
        database = self._context.database
        is_unchecked = reminder_checks.is_unchecked(time_zones, send_date)
        with database.begin_read() as session:
            is_candidate = build_candidate_criterion(session, send_date)
        with database.begin_write() as session:
            has_candidate = reminder_checks.is_member_with_event(is_candidate)
            reminder_checks.mark_users_checked(session, send_date, is_unchecked, ~has_candidate)
        with database.begin_read() as session:
            user_ids = reminder_checks.list_user_ids(session, is_unchecked)

        for start in range(0, len(user_ids), USER_BATCH_SIZE):
            if self._context.shutdown_requested.is_set():
                return
            self._remind_batch(user_ids[start : start + USER_BATCH_SIZE], send_date, is_candidate)

    def _remind_batch(
        self, user_ids: Sequence[UUID], send_date: date, is_candidate: ColumnElement[bool]
    ) -> None:
        context = self._context
        with context.database.begin_read() as session:
            users = session.scalars(select(User).where(User.id.in_(user_ids))).all()
            messages = load_due_messages(session, context.settings, users, send_date, is_candidate)

        # A user with an unsettled item stays unchecked, so the next run retries it.
        unsettled_user_ids = set()
        for message in messages:
            for keys in _split_message(message):
                if not self._deliver_items(message, keys):
                    unsettled_user_ids.add(message.user.id)

        settled_user_ids = [user_id for user_id in user_ids if user_id not in unsettled_user_ids]
        with context.database.begin_write() as session:
            reminder_checks.mark_users_checked(session, send_date, User.id.in_(settled_user_ids))

    def _deliver_items(self, message: DueMessage, keys: list[ReminderKey]) -> bool:
        logs = [ReminderLog(**key._asdict()) for key in keys]
        return self._dispatchers[message.channel].deliver(
            logs, lambda claimed_logs: self._send_items(message, claimed_logs)
        )

    def _send_items(self, message: DueMessage, logs: list[ReminderLog]) -> None:
        reminders = [message.reminders[ReminderKey.from_log(log)] for log in logs]
        if message.channel is ReminderChannel.TELEGRAM:
            send_chat_message(self._context, message.user, build_telegram_text(reminders))
        else:
            email = build_reminder_email(self._context.settings, message.user, reminders)
            self._email_connection.send_email(email)


def _split_message(message: DueMessage) -> list[list[ReminderKey]]:
    """Each part is claimed on its own, so that a retry repeats no delivered part."""
    if message.channel is ReminderChannel.TELEGRAM:
        return split_for_telegram(message.reminders)
    return [list(message.reminders)]
