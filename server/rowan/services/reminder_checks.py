"""Selects the users whose reminders a run evaluates.

A user is checked once per local date, from 09:00, and again after their profile, a membership or a
DateEvent in one of their circles changes. A run's cost therefore follows what is due, not the
number of stored dates.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    and_,
    delete,
    exists,
    func,
    or_,
    select,
    union,
    update,
)
from sqlalchemy.orm import Session

from rowan.domain.send_time import get_send_date
from rowan.models.circle import Membership
from rowan.models.date_event import DateEvent
from rowan.models.reminder_log import ReminderLog
from rowan.models.user import User

REMINDER_LOG_RETENTION = timedelta(days=60)

# An idle run executes only these two statements.
_SELECT_HAS_CHANGES = select(
    or_(*(exists().where(model.has_reminder_changes) for model in (User, Membership, DateEvent)))
).execution_options(include_deleted=True, include_private=True)
_SELECT_CHECK_STATES = (
    select(User.time_zone, User.reminders_checked_on)
    .distinct()
    .execution_options(include_deleted=True, include_private=True)
)


def has_changes(session: Session) -> bool:
    return bool(session.scalar(_SELECT_HAS_CHANGES))


def find_changed_circle_ids(session: Session) -> Sequence[UUID]:
    statement = union(
        select(DateEvent.circle_id).where(DateEvent.has_reminder_changes),
        select(Membership.circle_id).where(Membership.has_reminder_changes),
    )
    return session.scalars(statement.execution_options(include_deleted=True)).all()


def reset_circle_checks(session: Session, circle_ids: Sequence[UUID]) -> None:
    """Make the circles' members unchecked, and clear the change flags in those circles."""
    member_ids = select(Membership.user_id).where(Membership.circle_id.in_(circle_ids))
    reset_user_checks(session, User.id.in_(member_ids))
    for model in (DateEvent, Membership):
        session.execute(
            update(model)
            .where(model.circle_id.in_(circle_ids), model.has_reminder_changes)
            .values(has_reminder_changes=False)
            .execution_options(synchronize_session=False, include_deleted=True)
        )


def reset_user_checks(session: Session, criterion: ColumnExpressionArgument[bool]) -> None:
    session.execute(
        update(User)
        .where(criterion)
        .values(reminders_checked_on=None, has_reminder_changes=False)
        .execution_options(synchronize_session=False)
    )


def find_unchecked_time_zones(session: Session, now: datetime) -> dict[date, set[str]]:
    """Group by local date the zones where it is 09:00 or later and a user is unchecked."""
    time_zones_by_date: defaultdict[date, set[str]] = defaultdict(set)
    for time_zone, checked_on in session.execute(_SELECT_CHECK_STATES):
        send_date = get_send_date(now, time_zone)
        if send_date is not None and send_date != checked_on:
            time_zones_by_date[send_date].add(time_zone)
    return time_zones_by_date


def is_unchecked(time_zones: set[str], send_date: date) -> ColumnElement[bool]:
    return and_(
        User.time_zone.in_(time_zones), User.reminders_checked_on.is_distinct_from(send_date)
    )


def is_member_with_event(event_criterion: ColumnElement[bool]) -> ColumnElement[bool]:
    """The user belongs to a circle with a DateEvent that matches `event_criterion`."""
    circle_ids = select(DateEvent.circle_id).where(event_criterion)
    return User.id.in_(select(Membership.user_id).where(Membership.circle_id.in_(circle_ids)))


def list_user_ids(session: Session, *criteria: ColumnElement[bool]) -> Sequence[UUID]:
    """Members of one circle are adjacent, so that a batch loads the circle's events once."""
    first_circle_id = select(func.min(Membership.circle_id)).where(Membership.user_id == User.id)
    statement = select(User.id).where(*criteria).order_by(first_circle_id.scalar_subquery())
    return session.scalars(statement).all()


def mark_users_checked(session: Session, send_date: date, *criteria: ColumnElement[bool]) -> None:
    session.execute(
        update(User)
        .where(*criteria)
        # Assigning the flag to itself keeps this update from counting as a change.
        .values(reminders_checked_on=send_date, has_reminder_changes=User.has_reminder_changes)
        .execution_options(synchronize_session=False)
    )


def delete_old_reminder_logs(session: Session, now: datetime) -> None:
    cutoff_date = now.date() - REMINDER_LOG_RETENTION
    session.execute(delete(ReminderLog).where(ReminderLog.occurrence_date < cutoff_date))
