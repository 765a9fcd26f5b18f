"""A loopback SMTP server that records messages instead of relaying them."""

import asyncio
import socket
import threading
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from functools import cached_property
from typing import Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

LOOPBACK_HOST = "127.0.0.1"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return int(server.getsockname()[1])


@dataclass(frozen=True)
class ReceivedEmail:
    to: str
    content: bytes

    @cached_property
    def message(self) -> EmailMessage:
        return message_from_bytes(self.content, policy=policy.default)

    @property
    def subject(self) -> str:
        return str(self.message["Subject"])

    @property
    def text(self) -> str:
        return self._get_body("plain")

    @property
    def html(self) -> str:
        return self._get_body("html")

    def _get_body(self, subtype: str) -> str:
        body = self.message.get_body((subtype,))
        return "" if body is None else str(body.get_content()).replace("\r\n", "\n")


class SmtpSink:
    """Use as a context manager. `stop` simulates an outage, and `start` ends it."""

    def __init__(
        self, port: int | None = None, on_message: Callable[[ReceivedEmail], None] | None = None
    ) -> None:
        self.host = LOOPBACK_HOST
        self.port = port or find_free_port()
        self.on_message = on_message
        self.messages: list[ReceivedEmail] = []
        # Maps an address to its RCPT reply, such as "550 5.1.1 User unknown".
        self.refusals: dict[str, str] = {}
        # While set, a message is recorded and DATA gets no reply.
        self.is_stalling = False
        self.message_received = threading.Event()
        self._controller: Controller | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()

    def start(self) -> None:
        self._controller = Controller(
            self, hostname=self.host, port=self.port, server_hostname="localhost", ready_timeout=30
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def get_messages_to(self, address: str) -> list[ReceivedEmail]:
        """Return the messages to `address`, oldest first."""
        return [email for email in self.messages if email.to.lower() == address.lower()]

    async def handle_RCPT(  # noqa: N802 (aiosmtpd defines the hook's name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802 (aiosmtpd defines the hook's name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        email = ReceivedEmail(envelope.rcpt_tos[0], envelope.original_content or b"")
        self.messages.append(email)
        self.message_received.set()
        if self.on_message is not None:
            self.on_message(email)
        if self.is_stalling:
            # aiosmtpd cancels the handler when the client disconnects.
            await asyncio.Future()
        return "250 OK"
