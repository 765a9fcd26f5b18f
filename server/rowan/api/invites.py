from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser, CurrentViewer, DbSession, Now
from rowan.schemas.circles import CircleRead
from rowan.schemas.invites import InvitePreview, InviteRead
from rowan.services import circles, invites

router = APIRouter(tags=["invites"])


@router.get("/circles/{circle_id}/invites")
def list_invites(session: DbSession, viewer: CurrentViewer, context: Context) -> list[InviteRead]:
    """List the invites that are neither revoked nor expired, newest first."""
    open_invites = invites.list_open_invites(session, viewer)
    return [invites.serialize_invite(invite, context.settings) for invite in open_invites]


@router.post("/circles/{circle_id}/invites", status_code=HTTPStatus.CREATED)
def create_invite(session: DbSession, viewer: CurrentViewer, context: Context) -> InviteRead:
    return invites.serialize_invite(invites.create_invite(session, viewer), context.settings)


@router.delete("/circles/{circle_id}/invites", status_code=HTTPStatus.NO_CONTENT)
def revoke_all_invites(session: DbSession, viewer: CurrentViewer) -> None:
    invites.revoke_all_invites(session, viewer)


@router.delete("/circles/{circle_id}/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(invite_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    invites.revoke_invite(session, viewer, invite_id)


@router.get("/invites/{token}")
def preview_invite(token: str, session: DbSession, user: CurrentUser, now: Now) -> InvitePreview:
    return invites.preview_invite(session, user, token, now)


@router.post("/invites/{token}/accept")
def accept_invite(token: str, session: DbSession, user: CurrentUser, now: Now) -> CircleRead:
    circle_id = invites.accept_invite(session, user, token, now)
    return circles.get_circle(session, user, circle_id)
