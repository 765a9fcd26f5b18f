from http import HTTPStatus

from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser, DbSession, Now
from rowan.schemas.export import UserExport
from rowan.schemas.users import UserRead, UserUpdate
from rowan.services import account_deletion, export, users

router = APIRouter(tags=["me"])


@router.get("/me")
def get_me(user: CurrentUser, context: Context) -> UserRead:
    return users.serialize_user(user, context.settings)


@router.patch("/me")
def update_me(changes: UserUpdate, user: CurrentUser, context: Context) -> UserRead:
    users.update_user(user, changes)
    return users.serialize_user(user, context.settings)


@router.get("/me/export")
def export_my_data(session: DbSession, user: CurrentUser, now: Now) -> UserExport:
    return export.build_export(session, user, now)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(session: DbSession, user: CurrentUser, context: Context) -> None:
    """Answer 409 while the user owns a circle."""
    account_deletion.delete_account(session, context.photo_storage, user)
