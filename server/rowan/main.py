import asyncio

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute

from rowan.api.error_handlers import register_error_handlers
from rowan.api.middleware import (
    AccessLogMiddleware,
    BodyLimitErrorMiddleware,
    RevalidationMiddleware,
)
from rowan.api.router import router
from rowan.context import AppContext
from rowan.domain.limits import MAX_BODY_BYTES

# More than one, so that an export does not block every other read.
MAX_CONCURRENT_READS = 4


def _get_operation_id(route: APIRoute) -> str:
    return route.name


def create_api() -> FastAPI:
    """Create the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Rowan",
        version="1",
        generate_unique_id_function=_get_operation_id,
        # The documentation pages load scripts from a third-party CDN.
        docs=None,
    )
    app.include_router(router, max_body_size=MAX_BODY_BYTES)
    register_error_handlers(app)
    # Innermost first.
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RevalidationMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=1)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.write_queue = asyncio.Lock()
    app.state.read_queue = asyncio.Semaphore(MAX_CONCURRENT_READS)
    return app
