from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.domain.enums import Role
from rowan.schemas.members import MemberRead, MemberUpdate, OwnershipTransfer
from rowan.services import members

router = APIRouter(prefix="/circles/{circle_id}", tags=["members"])


@router.get("/members")
def list_members(session: DbSession, viewer: CurrentViewer) -> list[MemberRead]:
    return members.list_members(session, viewer.circle.id)


@router.patch("/members/{user_id}")
def update_member(
    user_id: UUID, changes: MemberUpdate, session: DbSession, viewer: CurrentViewer
) -> MemberRead:
    return members.set_member_role(session, viewer, user_id, Role(changes.role))


@router.delete("/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(user_id: UUID, session: DbSession, viewer: CurrentViewer) -> None:
    """Remove a member; with the viewer's own user_id, leave the circle."""
    members.remove_member(session, viewer, user_id)


@router.put("/owner", status_code=HTTPStatus.NO_CONTENT)
def transfer_ownership(
    payload: OwnershipTransfer, session: DbSession, viewer: CurrentViewer
) -> None:
    members.transfer_ownership(session, viewer, payload.user_id)
