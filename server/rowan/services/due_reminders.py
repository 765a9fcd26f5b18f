"""Finds the reminders that are due for a batch of users."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from rowan.domain.channels import ReminderChannel
from rowan.domain.occurrences import DEFAULT_OFFSETS_DAYS, MAX_OFFSET_DAYS
from rowan.domain.recurrence import compute_dates_between
from rowan.domain.send_time import get_due_offset
from rowan.models.date_event import DateEvent
from rowan.models.reminder_log import ReminderLog
from rowan.models.user import User
from rowan.services.member_occurrences import KinshipLabelCache, load_member_occurrences
from rowan.services.occurrences import find_rules_occurring_between
from rowan.services.reminder_wording import Reminder, build_reminder
from rowan.settings import Settings

LOOKAHEAD = timedelta(days=MAX_OFFSET_DAYS)


class ReminderKey(NamedTuple):
    """The primary key of a ReminderLog."""

    user_id: UUID
    occurrence_date: date
    event_id: UUID
    offset: int
    channel: ReminderChannel

    @classmethod
    def from_log(cls, log: ReminderLog) -> "ReminderKey":
        return cls(log.user_id, log.occurrence_date, log.event_id, log.offset, log.channel)


@dataclass(frozen=True, slots=True)
class DueMessage:
    """Everything that is due for one user on one channel."""

    user: User
    channel: ReminderChannel
    reminders: dict[ReminderKey, Reminder]


def list_enabled_channels(user: User, settings: Settings) -> list[ReminderChannel]:
    channels = []
    if user.email_on:
        channels.append(ReminderChannel.EMAIL)
    if user.telegram_chat_id is not None and settings.telegram_bot_token is not None:
        channels.append(ReminderChannel.TELEGRAM)
    return channels


def build_candidate_criterion(session: Session, send_date: date) -> ColumnElement[bool]:
    """Match a small superset of the DateEvents that have a reminder due on `send_date`."""
    upcoming_rules = find_rules_occurring_between(session, send_date, send_date + LOOKAHEAD)
    default_to_date = send_date + timedelta(days=max(DEFAULT_OFFSETS_DAYS))
    imminent_rules = [
        rule for rule in upcoming_rules if compute_dates_between(rule, send_date, default_to_date)
    ]
    # Most events are all-day with the default offsets, and matter only in their last days.
    return and_(
        DateEvent.rule.in_(upcoming_rules),
        or_(
            DateEvent.rule.in_(imminent_rules),
            DateEvent.offsets_days != list(DEFAULT_OFFSETS_DAYS),
            DateEvent.start_time.is_not(None),
        ),
    )


def load_due_messages(
    session: Session,
    settings: Settings,
    users: Sequence[User],
    send_date: date,
    candidate_criterion: ColumnElement[bool],
) -> list[DueMessage]:
    """Return the messages with items that are due on `send_date` and not yet settled."""
    items_by_user = load_member_occurrences(
        session, users, send_date, send_date + LOOKAHEAD, candidate_criterion
    )
    settled_keys = _load_settled_keys(session, [user.id for user in users], send_date)
    labels = KinshipLabelCache(session)

    messages = []
    for user in users:
        for channel in list_enabled_channels(user, settings):
            reminders = {}
            for item in items_by_user[user.id]:
                event, occurrence_date = item.occurrence.event, item.occurrence.date
                offset = get_due_offset(event.offsets_days, (occurrence_date - send_date).days)
                if offset is None:
                    continue
                key = ReminderKey(user.id, occurrence_date, event.id, offset, channel)
                if key not in settled_keys:
                    label = labels.get_label(item, user.locale)
                    reminders[key] = build_reminder(item, label, send_date, user.locale)
            if reminders:
                messages.append(DueMessage(user, channel, reminders))
    return messages


def _load_settled_keys(session: Session, user_ids: list[UUID], from_date: date) -> set[ReminderKey]:
    logs = session.scalars(
        select(ReminderLog).where(
            ReminderLog.user_id.in_(user_ids),
            ReminderLog.occurrence_date >= from_date,
            ReminderLog.is_settled(),
        )
    )
    return {ReminderKey.from_log(log) for log in logs}
