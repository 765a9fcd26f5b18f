"""Links from a message to a screen. Mail clients and messengers link only http and https URLs."""

from urllib.parse import urlencode
from uuid import UUID

from rowan.settings import Settings


def build_app_link(settings: Settings, circle_id: UUID, path: str) -> str:
    """Return the URL of a page that opens the app at `path`, such as /story/<id>, in the circle."""
    return settings.build_public_url(f"/open/{circle_id}{path}")


def build_deep_link(circle_id: UUID, path: str) -> str:
    return "rowan://open?" + urlencode({"circleId": circle_id, "path": path})
