"""Finds the issues that are due to be built, and the members who are due to receive them."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from rowan.domain.send_time import SEND_TIME, get_send_date
from rowan.models.circle import Membership
from rowan.models.newsletter import Newsletter, NewsletterDelivery
from rowan.models.user import User
from rowan.services.newsletters.building import format_month


def find_unbuilt_issues(session: Session, now: datetime) -> set[tuple[UUID, date]]:
    """Return (circle_id, first day of the month) of each missing issue that a member is due."""
    issues: set[tuple[UUID, date]] = set()
    for first_day, is_member_due in _list_due_criteria(session, now):
        is_built = exists().where(
            Newsletter.circle_id == Membership.circle_id,
            Newsletter.month == format_month(first_day),
        )
        circle_ids = session.scalars(
            select(Membership.circle_id)
            .join(User, User.id == Membership.user_id)
            .where(is_member_due, ~is_built)
        )
        issues.update((circle_id, first_day) for circle_id in circle_ids)
    return issues


def find_due_recipients(session: Session, now: datetime) -> dict[UUID, list[UUID]]:
    """Return {newsletter_id: user IDs} of subscribers with no delivery yet, or with a due retry."""
    is_handled = exists().where(
        NewsletterDelivery.newsletter_id == Newsletter.id,
        NewsletterDelivery.user_id == User.id,
        ~NewsletterDelivery.is_retry_due(now),
    )
    user_ids_by_newsletter = defaultdict(list)
    for first_day, is_member_due in _list_due_criteria(session, now):
        rows = session.execute(
            select(Newsletter.id, User.id)
            .select_from(User)
            .join(Membership, Membership.user_id == User.id)
            .join(Newsletter, Newsletter.circle_id == Membership.circle_id)
            .where(
                is_member_due,
                User.newsletter_on,
                Newsletter.month == format_month(first_day),
                ~Newsletter.is_empty,
                ~is_handled,
            )
        )
        for newsletter_id, user_id in rows:
            user_ids_by_newsletter[newsletter_id].append(user_id)
    return user_ids_by_newsletter


def _list_due_criteria(
    session: Session, now: datetime
) -> Iterator[tuple[date, ColumnElement[bool]]]:
    """Yield a month's first day, and a criterion on User and Membership, per due send time.

    An issue stays due until its month ends, which is how a run catches up after an outage.
    A member who joined after the send time waits for the next issue.
    """
    time_zones_by_send_time = defaultdict(list)
    for time_zone in session.scalars(select(User.time_zone).distinct()).all():
        send_date = get_send_date(now, time_zone)
        if send_date is not None:
            first_day = send_date.replace(day=1)
            send_time = datetime.combine(first_day, SEND_TIME, ZoneInfo(time_zone))
            time_zones_by_send_time[first_day, send_time].append(time_zone)

    for (first_day, send_time), time_zones in time_zones_by_send_time.items():
        yield first_day, and_(User.time_zone.in_(time_zones), Membership.joined_at <= send_time)
