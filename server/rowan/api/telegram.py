from http import HTTPStatus

from fastapi import APIRouter

from rowan.api.dependencies import Context, CurrentUser, DetachedUser
from rowan.schemas.reminders import TelegramLink
from rowan.services import telegram

router = APIRouter(tags=["telegram"])


@router.post("/me/telegram-link")
def create_telegram_link(user: DetachedUser, context: Context) -> TelegramLink:
    return TelegramLink(url=telegram.create_link_url(context, user.id))


@router.delete("/me/telegram-link", status_code=HTTPStatus.NO_CONTENT)
def delete_telegram_link(user: CurrentUser) -> None:
    telegram.set_user_chat(user, None)
