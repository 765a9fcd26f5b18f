"""The web page behind an invite link. Messengers do not link custom URL schemes."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from rowan.api.dependencies import Context
from rowan.api.page_locale import PageLocale
from rowan.services.rendering import render_template

router = APIRouter(include_in_schema=False)


@router.get("/join/{token}", response_class=HTMLResponse)
def show_join_page(token: str, context: Context, locale: PageLocale) -> str:
    """The page never reads the invite, so link previews learn nothing about the circle."""
    return render_template(
        "pages/join.html",
        locale,
        token=token,
        invite_url=context.settings.build_public_url(f"/join/{token}"),
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
