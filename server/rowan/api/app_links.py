from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from rowan.api.dependencies import Context
from rowan.api.page_locale import PageLocale
from rowan.services.app_links import build_deep_link
from rowan.services.rendering import render_template

router = APIRouter(include_in_schema=False)


@router.get("/open/{circle_id}/{path:path}", response_class=HTMLResponse)
def show_open_page(circle_id: UUID, path: str, context: Context, locale: PageLocale) -> str:
    """Reads no data, so it reveals nothing about the circle."""
    return render_template(
        "pages/open.html",
        locale,
        deep_link=build_deep_link(circle_id, f"/{path}"),
        app_store_url=context.settings.app_store_url,
        play_store_url=context.settings.play_store_url,
    )
