"""A loopback stand-in for the Telegram Bot API, with the real API's error bodies.

Its page at / sends a message as a user and shows the bot's messages.
"""

import threading
from pathlib import Path
from typing import Annotated

from fastapi import FastAPI, Form
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jinja2 import Template
from pydantic import BaseModel, JsonValue

from dev.server.loopback_server import LoopbackServer

BOT_TOKEN = "123456:fake-bot-token"
# Not a valid Telegram username, so a development link cannot reach a real bot.
BOT_USERNAME = "rowan-fake-bot"
MAX_MESSAGE_LENGTH = 4096
# Shorter than a real long poll, so that shutdown is quick.
MAX_POLL_SECONDS = 1

_page_source = Path(__file__).with_name("fake_telegram.html").read_text(encoding="utf-8")
_page: Template = Template(_page_source, autoescape=True)


class BotMessage(BaseModel):
    chat_id: int
    text: str


class _MethodParameters(BaseModel):
    chat_id: int = 0
    text: str = ""
    offset: int = 0
    timeout: int = 0


def _build_result(result: JsonValue) -> JSONResponse:
    return JSONResponse({"ok": True, "result": result})


def _build_error(status_code: int, description: str, **fields: JsonValue) -> JSONResponse:
    body = {"ok": False, "error_code": status_code, "description": description, **fields}
    return JSONResponse(body, status_code)


class FakeTelegram(LoopbackServer):
    """Set telegram_api_url to `url` and telegram_bot_token to BOT_TOKEN."""

    def __init__(self, port: int | None = None) -> None:
        self.messages: list[BotMessage] = []
        self.blocked_chat_ids: set[int] = set()
        self.unknown_chat_ids: set[int] = set()
        # Each sendMessage call consumes one entry and answers 429 with it as retry_after.
        self.pending_rate_limits: list[int] = []
        self._updates: list[JsonValue] = []
        self._update_added = threading.Condition()
        app = FastAPI(openapi_url=None)
        app.post("/bot{token}/{method}")(self._call_method)
        app.get("/")(self._show_page)
        app.get("/messages")(self.get_texts_to)
        app.post("/user-messages")(self._submit_user_message)
        super().__init__(app, port)

    def get_texts_to(self, chat_id: int) -> list[str]:
        """Return the bot's messages to `chat_id`, oldest first."""
        return [message.text for message in self.messages if message.chat_id == chat_id]

    def send_user_message(
        self, chat_id: int, text: str, chat_type: str = "private", language_code: str = "en"
    ) -> None:
        with self._update_added:
            message: JsonValue = {
                "from": {"id": chat_id, "is_bot": False, "language_code": language_code},
                "chat": {"id": chat_id, "type": chat_type},
                "text": text,
            }
            self._updates.append({"update_id": len(self._updates), "message": message})
            self._update_added.notify_all()

    def _call_method(self, token: str, method: str, parameters: _MethodParameters) -> JSONResponse:
        if token != BOT_TOKEN:
            return _build_error(401, "Unauthorized")
        match method:
            case "getMe":
                return _build_result({"id": 123456, "is_bot": True, "username": BOT_USERNAME})
            case "getUpdates":
                return self._get_updates(parameters.offset, parameters.timeout)
            case "sendMessage":
                return self._send_message(parameters.chat_id, parameters.text)
        return _build_error(404, "Not Found")

    def _get_updates(self, offset: int, timeout: int) -> JSONResponse:
        with self._update_added:
            self._update_added.wait_for(
                lambda: len(self._updates) > offset, min(timeout, MAX_POLL_SECONDS)
            )
            return _build_result(self._updates[offset:])

    def _send_message(self, chat_id: int, text: str) -> JSONResponse:
        if self.pending_rate_limits:
            retry_after = self.pending_rate_limits.pop(0)
            description = f"Too Many Requests: retry after {retry_after}"
            return _build_error(429, description, parameters={"retry_after": retry_after})
        if chat_id in self.blocked_chat_ids:
            return _build_error(403, "Forbidden: bot was blocked by the user")
        if chat_id in self.unknown_chat_ids:
            return _build_error(400, "Bad Request: chat not found")
        if len(text.encode("utf-16-le")) // 2 > MAX_MESSAGE_LENGTH:
            return _build_error(400, "Bad Request: message is too long")
        self.messages.append(BotMessage(chat_id=chat_id, text=text))
        return _build_result({"message_id": len(self.messages), "text": text})

    def _show_page(self, start: str = "") -> HTMLResponse:
        return HTMLResponse(_page.render(start=start, messages=self.messages[::-1]))

    def _submit_user_message(
        self, chat_id: Annotated[int, Form()], text: Annotated[str, Form()]
    ) -> RedirectResponse:
        self.send_user_message(chat_id, text)
        return RedirectResponse("/", status_code=303)
