from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser
from rowan.schemas.users import UserRead, UserUpdate
from rowan.services import users

router = APIRouter(tags=["me"])


@router.get("/me")
def get_me(user: CurrentUser, context: Context) -> UserRead:
    return users.serialize_user(user, context.settings)


@router.patch("/me")
def update_me(changes: UserUpdate, user: CurrentUser, context: Context) -> UserRead:
    users.update_user(user, changes)
    return users.serialize_user(user, context.settings)
