"""The Telegram Bot API. This is the only module that reads the bot token."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from time import sleep

import httpx
from pydantic import BaseModel, Field, JsonValue, TypeAdapter, ValidationError

from rowan.gateways.errors import (
    ChannelUnavailableError,
    DeliveryError,
    PermanentDeliveryError,
    UnknownOutcomeError,
)
from rowan.settings import Settings

DEFAULT_TIMEOUT_SECONDS = 10.0
# In UTF-16 code units.
MAX_MESSAGE_LENGTH = 4096
# A longer retry_after is left to the caller's retry schedule.
MAX_RATE_LIMIT_WAIT_SECONDS = 5

# At level INFO httpx logs each request URL, which contains the bot token.
logging.getLogger("httpx").setLevel(logging.WARNING)


class ChatLostError(PermanentDeliveryError):
    """The user blocked the bot or deleted the chat."""


class FloodControlError(ChannelUnavailableError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Bot API replied with status 429, retry_after={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class TelegramChat(BaseModel):
    id: int
    type: str


class TelegramSender(BaseModel):
    language_code: str = "en"


class TelegramMessage(BaseModel):
    chat: TelegramChat
    sender: TelegramSender = Field(default=TelegramSender(), alias="from")
    text: str = ""


class TelegramUpdate(BaseModel):
    update_id: int
    message: TelegramMessage | None = None


class _ResponseParameters(BaseModel):
    retry_after: int = 1


class _ResponseBody(BaseModel):
    ok: bool
    result: JsonValue = None
    description: str = ""
    parameters: _ResponseParameters = _ResponseParameters()


class _Bot(BaseModel):
    username: str


def get_message_length(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def _classify_failure(status_code: int, body: _ResponseBody) -> DeliveryError:
    description = f"Bot API replied with status {status_code}: {body.description}"
    if status_code == HTTPStatus.FORBIDDEN or "chat not found" in body.description:
        return ChatLostError(description)
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return FloodControlError(body.parameters.retry_after)
    if status_code == HTTPStatus.BAD_REQUEST:
        return PermanentDeliveryError(description)
    # A revoked token (401, 404), a second poller (409) or an outage (5xx).
    return ChannelUnavailableError(description)


class TelegramGateway:
    """Thread-safe. Every API method raises a DeliveryError subclass on failure."""

    def __init__(
        self, settings: Settings, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        token = settings.telegram_bot_token
        self.is_configured = token is not None
        api_url = str(settings.telegram_api_url).rstrip("/")
        self._bot_url = f"{api_url}/bot{token.get_secret_value() if token else ''}"
        self._timeout_seconds = timeout_seconds
        self._client = httpx.Client()
        self._bot_username: str | None = None

    def get_bot_username(self) -> str:
        if self._bot_username is None:
            self._bot_username = _Bot.model_validate(self._call_method("getMe", {})).username
        return self._bot_username

    def send_message(self, chat_id: int, text: str) -> None:
        """Send `text`, at most MAX_MESSAGE_LENGTH long, without markup parsing."""
        parameters: dict[str, JsonValue] = {
            "chat_id": chat_id,
            "text": text,
            "link_preview_options": {"is_disabled": True},
        }
        try:
            self._call_method("sendMessage", parameters)
        except FloodControlError as error:
            if error.retry_after_seconds > MAX_RATE_LIMIT_WAIT_SECONDS:
                raise
            sleep(error.retry_after_seconds)
            self._call_method("sendMessage", parameters)

    def get_updates(self, offset: int, poll_seconds: int) -> list[TelegramUpdate]:
        """Confirm the updates before `offset` and wait up to `poll_seconds` for later ones."""
        result = self._call_method(
            "getUpdates",
            {"offset": offset, "timeout": poll_seconds, "allowed_updates": ["message"]},
            poll_seconds,
        )
        return TypeAdapter(list[TelegramUpdate]).validate_python(result)

    def _call_method(
        self, method: str, parameters: Mapping[str, JsonValue], poll_seconds: int = 0
    ) -> JsonValue:
        if not self.is_configured:
            raise ChannelUnavailableError("telegram_bot_token is not set")
        # `from None` keeps the request URL, and so the token, out of tracebacks.
        try:
            response = self._client.post(
                f"{self._bot_url}/{method}",
                json=parameters,
                timeout=self._timeout_seconds + poll_seconds,
            )
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise ChannelUnavailableError(f"{method} failed with {type(error).__name__}") from None
        except httpx.HTTPError as error:
            raise UnknownOutcomeError(f"{method} failed with {type(error).__name__}") from None
        try:
            body = _ResponseBody.model_validate_json(response.content)
        except ValidationError:
            # A proxy's error page does not show whether the request was processed.
            description = f"{method} returned status {response.status_code} and no Bot API body"
            raise UnknownOutcomeError(description) from None
        if not body.ok:
            raise _classify_failure(response.status_code, body)
        return body.result
