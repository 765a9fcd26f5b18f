"""Selects the users whose reminders a run evaluates.

A user is checked once per local date, from 09:00, and again after their profile, a membership or a
DateEvent in one of their circles changes. A run's cost therefore follows what is due, not the
number of stored dates.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, union, update
from sqlalchemy.orm import Session

from rowan.domain.send_time import get_send_date
from rowan.models.circle import Membership
from rowan.models.date_event import DateEvent
from rowan.models.reminder_log import ReminderLog
from rowan.models.user import User

REMINDER_LOG_RETENTION = timedelta(days=60)


def reset_checks_after_changes(session: Session) -> None:
    """Consume the change flags, and make every affected user unchecked."""
    changed_circle_ids = select(DateEvent.circle_id).where(DateEvent.has_reminder_changes)
    affected_user_ids = union(
        select(Membership.user_id).where(Membership.circle_id.in_(changed_circle_ids)),
        select(Membership.user_id).where(Membership.has_reminder_changes),
        select(User.id).where(User.has_reminder_changes),
    )
    session.execute(
        update(User)
        .where(User.id.in_(affected_user_ids))
        .values(reminders_checked_on=None, has_reminder_changes=False)
        .execution_options(synchronize_session=False)
    )
    for model in (DateEvent, Membership):
        session.execute(
            update(model)
            .where(model.has_reminder_changes)
            .values(has_reminder_changes=False)
            .execution_options(synchronize_session=False, include_deleted=True)
        )


def find_unchecked_user_ids(session: Session, now: datetime) -> dict[date, Sequence[UUID]]:
    """Group by local date the unchecked users for whom it is 09:00 or later."""
    time_zones_by_date: defaultdict[date, list[str]] = defaultdict(list)
    for time_zone in session.scalars(select(User.time_zone).distinct()):
        send_date = get_send_date(now, time_zone)
        if send_date is not None:
            time_zones_by_date[send_date].append(time_zone)

    # Members of one circle become adjacent, so that a batch loads the circle's events once.
    first_circle_id = (
        select(func.min(Membership.circle_id))
        .where(Membership.user_id == User.id)
        .scalar_subquery()
    )
    user_ids_by_date = {
        send_date: session.scalars(
            select(User.id)
            .where(User.time_zone.in_(time_zones))
            .where(User.reminders_checked_on.is_distinct_from(send_date))
            .order_by(first_circle_id)
        ).all()
        for send_date, time_zones in time_zones_by_date.items()
    }
    return {send_date: user_ids for send_date, user_ids in user_ids_by_date.items() if user_ids}


def mark_users_checked(session: Session, user_ids: Sequence[UUID], send_date: date) -> None:
    session.execute(
        update(User)
        .where(User.id.in_(user_ids))
        # Assigning the flag to itself keeps this update from counting as a change.
        .values(reminders_checked_on=send_date, has_reminder_changes=User.has_reminder_changes)
        .execution_options(synchronize_session=False)
    )


def delete_old_reminder_logs(session: Session, now: datetime) -> None:
    cutoff_date = now.date() - REMINDER_LOG_RETENTION
    session.execute(delete(ReminderLog).where(ReminderLog.occurrence_date < cutoff_date))
