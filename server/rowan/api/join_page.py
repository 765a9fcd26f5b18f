"""The web page behind an invite link. Messengers do not link custom URL schemes."""

from typing import Annotated

from babel import negotiate_locale
from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from rowan.api.dependencies import Context
from rowan.domain.enums import Locale
from rowan.services.rendering import render_template

router = APIRouter(include_in_schema=False)


def negotiate_page_locale(accept_language: str) -> Locale:
    """Browsers list languages in order of preference, so the q weights are not needed."""
    languages = [item.partition(";")[0].strip() for item in accept_language.split(",")]
    language = negotiate_locale(languages, list(Locale), sep="-", aliases={})
    return Locale(language.lower()) if language else Locale.EN


@router.get("/join/{token}", response_class=HTMLResponse)
def show_join_page(
    token: str, context: Context, accept_language: Annotated[str, Header()] = ""
) -> str:
    """The page never reads the invite, so link previews learn nothing about the circle."""
    return render_template(
        "pages/join.html",
        negotiate_page_locale(accept_language),
        token=token,
        invite_url=context.settings.build_public_url(f"/join/{token}"),
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
