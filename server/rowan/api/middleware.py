"""ASGI middleware: access log, revalidation and the body-limit error."""

import hashlib
import logging
import time
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rowan.api.error_handlers import build_error_response
from rowan.domain.limits import MEGABYTE

access_logger = logging.getLogger("rowan.access")


class HttpMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handle = self.handle_request if scope["type"] == "http" else self.app
        await handle(scope, receive, send)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        raise NotImplementedError


class AccessLogMiddleware(HttpMiddleware):
    """Logs the route template instead of the path, because paths carry invite tokens."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                route = scope.get("route")
                access_logger.info(
                    "%s %s %d %.0f ms",
                    scope["method"],
                    route.path if route else "(unmatched)",
                    message["status"],
                    (time.perf_counter() - start_time) * 1000,
                )
            await send(message)

        await self.app(scope, receive, send_and_log)


class RevalidationMiddleware(HttpMiddleware):
    """Adds an ETag to JSON GET responses, and answers 304 when If-None-Match equals it.

    Responses default to no-store, so that no proxy or platform cache keeps a private story.
    The app revalidates its own cache, which it clears at sign-out.
    """

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_message: Message | None = None
        body = bytearray()

        async def send_with_etag(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers["X-Content-Type-Options"] = "nosniff"
                is_json = headers.get("Content-Type") == "application/json"
                if scope["method"] == "GET" and message["status"] == HTTPStatus.OK and is_json:
                    start_message = message
                    return
            if start_message is None:
                await send(message)
                return
            body.extend(message["body"])
            if not message.get("more_body"):
                await _send_revalidated(scope, send, start_message, bytes(body))

        await self.app(scope, receive, send_with_etag)


async def _send_revalidated(scope: Scope, send: Send, start_message: Message, body: bytes) -> None:
    headers = MutableHeaders(scope=start_message)
    # Weak, because compression changes the bytes after this point.
    headers["ETag"] = f'W/"{hashlib.blake2b(body, digest_size=16).hexdigest()}"'
    if Headers(scope=scope).get("If-None-Match") == headers["ETag"]:
        start_message["status"] = HTTPStatus.NOT_MODIFIED.value
        del headers["Content-Length"]
        body = b""
    await send(start_message)
    await send({"type": "http.response.body", "body": body})


class BodyLimitErrorMiddleware(HttpMiddleware):
    """Replaces Starlette's plain-text 413 with an ErrorResponse that names the limit."""

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_error_shape(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                response = build_error_response(
                    message["status"], "body_too_large", f"The body exceeds {megabytes} MB."
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_error_shape)
