"""Membership and roles. Row rules for private stories are in rowan.visibility."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.enums import Role
from rowan.errors import ForbiddenError, NotFoundError
from rowan.models.circle import Circle, Membership
from rowan.models.circle_record import CircleRecord
from rowan.models.user import User


@dataclass(frozen=True)
class Viewer:
    """A user acting in one circle, at the time of the request."""

    user: User
    circle: Circle
    membership: Membership
    now: datetime

    @property
    def today(self) -> date:
        return self.now.astimezone(ZoneInfo(self.user.time_zone)).date()


def require_membership(session: Session, user: User, circle_id: UUID, now: datetime) -> Viewer:
    """Raise the same 404 for a missing circle and for one that `user` does not belong to."""
    row = session.execute(
        select(Circle, Membership)
        .join(Membership, Membership.circle_id == Circle.id)
        .where(Circle.id == circle_id, Membership.user_id == user.id)
    ).one_or_none()
    if row is None:
        raise NotFoundError("Circle", code="circle_not_found")
    circle, membership = row
    return Viewer(user=user, circle=circle, membership=membership, now=now)


def require_owner(viewer: Viewer) -> None:
    if viewer.membership.role != Role.OWNER:
        raise ForbiddenError("owner_only", "This action requires role=owner.")


def can_edit_record(viewer: Viewer, created_by: UUID | None) -> bool:
    """The one edit rule: owners and editors change any record, contributors only their own."""
    return viewer.membership.role != Role.CONTRIBUTOR or created_by == viewer.user.id


def require_edit_permission(viewer: Viewer, record: CircleRecord) -> None:
    if not can_edit_record(viewer, record.created_by):
        raise ForbiddenError(
            "not_record_creator", "role=contributor can change only records that it created."
        )
