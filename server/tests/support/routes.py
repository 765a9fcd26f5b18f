"""Circle routes from the OpenAPI document, so that tests cover a new route automatically."""

from rowan.main import create_api

CIRCLE_PREFIX = "/circles/{circle_id}"
CIRCLE_ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith(CIRCLE_PREFIX)
]
