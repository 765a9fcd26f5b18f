import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, require_owner
from rowan.domain.enums import Role
from rowan.domain.limits import MAX_MEMBERS_PER_CIRCLE
from rowan.errors import GoneError, NotFoundError, UnprocessableError
from rowan.models.circle import Circle, Invite, Membership
from rowan.models.user import User
from rowan.schemas.invites import InvitePreview, InviteRead
from rowan.settings import Settings

INVITE_LIFETIME = timedelta(days=14)
# 32 hexadecimal digits: messengers cut a link at a trailing "-" or "_".
_TOKEN_BYTE_COUNT = 16


def list_open_invites(session: Session, viewer: Viewer) -> list[Invite]:
    require_owner(viewer)
    statement = (
        select(Invite)
        .where(
            Invite.circle_id == viewer.circle.id, ~Invite.revoked, Invite.expires_at > viewer.now
        )
        .order_by(Invite.expires_at.desc())
    )
    return list(session.scalars(statement))


def create_invite(session: Session, viewer: Viewer) -> Invite:
    require_owner(viewer)
    invite = Invite(
        circle_id=viewer.circle.id,
        token=secrets.token_hex(_TOKEN_BYTE_COUNT),
        created_by=viewer.user.id,
        expires_at=viewer.now + INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    return invite


def revoke_invite(session: Session, viewer: Viewer, invite_id: UUID) -> None:
    require_owner(viewer)
    invite = session.get(Invite, invite_id)
    if invite is None or invite.circle_id != viewer.circle.id:
        raise NotFoundError("Invite")
    invite.revoked = True


def revoke_all_invites(session: Session, viewer: Viewer) -> None:
    require_owner(viewer)
    session.execute(update(Invite).where(Invite.circle_id == viewer.circle.id).values(revoked=True))


def preview_invite(session: Session, user: User, token: str, now: datetime) -> InvitePreview:
    invite, is_member = _get_usable_invite(session, user, token, now)
    circle = session.get_one(Circle, invite.circle_id)
    return InvitePreview(
        circle_id=circle.id,
        circle_name=circle.name,
        circle_type=circle.type,
        inviter_name=session.scalar(select(User.display_name).where(User.id == invite.created_by)),
        is_member=is_member,
    )


def accept_invite(session: Session, user: User, token: str, now: datetime) -> UUID:
    """Return the circle's ID. An existing member keeps their role and counts as no use."""
    invite, is_member = _get_usable_invite(session, user, token, now)
    if is_member:
        return invite.circle_id

    member_count = session.execute(
        select(func.count()).where(Membership.circle_id == invite.circle_id)
    ).scalar_one()
    if member_count >= MAX_MEMBERS_PER_CIRCLE:
        raise UnprocessableError(
            "too_many_members", f"A circle holds at most {MAX_MEMBERS_PER_CIRCLE} members."
        )
    session.add(
        Membership(
            circle_id=invite.circle_id, user_id=user.id, role=Role.CONTRIBUTOR, joined_at=now
        )
    )
    invite.uses += 1
    return invite.circle_id


def serialize_invite(invite: Invite, settings: Settings) -> InviteRead:
    return InviteRead(
        id=invite.id,
        token=invite.token,
        url=settings.build_public_url(f"/join/{invite.token}"),
        expires_at=invite.expires_at,
        uses=invite.uses,
    )


def _get_usable_invite(
    session: Session, user: User, token: str, now: datetime
) -> tuple[Invite, bool]:
    """Return the invite and whether `user` is a member. For a member, an old link still works."""
    invite = session.scalar(select(Invite).where(Invite.token == token))
    if invite is None:
        raise NotFoundError("Invite", code="invite_invalid")
    is_member = session.get(Membership, (invite.circle_id, user.id)) is not None
    if not is_member and (invite.revoked or invite.expires_at <= now):
        raise GoneError("invite_invalid", "The invite is revoked or expired.")
    return invite, is_member
