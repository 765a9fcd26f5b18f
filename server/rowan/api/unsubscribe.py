"""RFC 8058 unsubscribe pages. GET changes nothing, because mail scanners follow links."""

from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from rowan.api.dependencies import Context
from rowan.api.page_locale import PageLocale
from rowan.domain.enums import Locale
from rowan.services.rendering import render_template
from rowan.services.unsubscribe import UnsubscribeTopic, find_token_user, unsubscribe_user

router = APIRouter(prefix="/unsubscribe", include_in_schema=False)


def _render_page(locale: Locale, text_key: str, *, has_form: bool = False) -> str:
    return render_template("pages/unsubscribe.html", locale, text_key=text_key, has_form=has_form)


def _build_invalid_link_response(locale: Locale) -> HTMLResponse:
    return HTMLResponse(_render_page(locale, "unsubscribe.invalid"), HTTPStatus.NOT_FOUND)


@router.get("/{topic}/{token}")
def show_unsubscribe_page(
    topic: UnsubscribeTopic, token: str, context: Context, page_locale: PageLocale
) -> HTMLResponse:
    with context.database.begin_read() as session:
        user = find_token_user(session, context.settings, topic, token)
    if user is None:
        return _build_invalid_link_response(page_locale)
    return HTMLResponse(_render_page(user.locale, f"unsubscribe.{topic}.question", has_form=True))


@router.post("/{topic}/{token}")
def confirm_unsubscribe(
    topic: UnsubscribeTopic, token: str, context: Context, page_locale: PageLocale
) -> HTMLResponse:
    with context.database.begin_write() as session:
        user = find_token_user(session, context.settings, topic, token)
        if user is None:
            return _build_invalid_link_response(page_locale)
        unsubscribe_user(user, topic)
    return HTMLResponse(_render_page(user.locale, f"unsubscribe.{topic}.done"))
