"""The notifications that the app schedules on the device."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.occurrences import MAX_OFFSET_DAYS
from rowan.domain.send_time import SEND_TIME
from rowan.models.circle import Membership
from rowan.models.date_event import DateEvent
from rowan.models.user import User
from rowan.schemas.reminders import ScheduledReminder
from rowan.services.member_occurrences import KinshipLabelCache, load_member_occurrences
from rowan.services.occurrences import find_rules_occurring_between
from rowan.services.reminder_wording import build_reminder

SCHEDULE_DURATION = timedelta(days=30)
# iOS keeps at most 64 pending notifications.
MAX_SCHEDULED_REMINDERS = 60


def build_reminder_schedule(session: Session, user: User, now: datetime) -> list[ScheduledReminder]:
    """Return the user's next reminders, earliest first, each worded for its own send time."""
    time_zone = ZoneInfo(user.time_zone)
    today = now.astimezone(time_zone).date()
    to_date = today + SCHEDULE_DURATION + timedelta(days=MAX_OFFSET_DAYS)

    circle_ids = select(Membership.circle_id).where(Membership.user_id == user.id)
    rules = find_rules_occurring_between(
        session, today, to_date, DateEvent.circle_id.in_(circle_ids)
    )
    items = load_member_occurrences(session, [user], today, to_date, DateEvent.rule.in_(rules))

    entries = []
    for item in items[user.id]:
        for offset in item.occurrence.event.offsets_days:
            send_date = item.occurrence.date - timedelta(days=offset)
            send_at = datetime.combine(send_date, SEND_TIME, time_zone)
            if now < send_at <= now + SCHEDULE_DURATION:
                entries.append((send_at, item))
    entries.sort(key=lambda entry: entry[0])

    labels = KinshipLabelCache(session)
    schedule = []
    for send_at, item in entries[:MAX_SCHEDULED_REMINDERS]:
        label = labels.get_label(item, user.locale)
        reminder = build_reminder(item, label, send_at.date(), user.locale)
        schedule.append(
            ScheduledReminder(
                circle_id=item.occurrence.event.circle_id,
                event_id=item.occurrence.event.id,
                send_at=send_at.astimezone(UTC),
                title=reminder.headline,
                body=reminder.detail,
            )
        )
    return schedule
