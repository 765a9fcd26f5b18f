"""Sends e-mail over SMTP, with a synchronous interface."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email import policy
from email.charset import BASE64, Charset
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid
from uuid import uuid4

import aiosmtplib
from pydantic import NameEmail

from rowan.gateways.errors import (
    ChannelUnavailableError,
    DeliveryError,
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from rowan.settings import Settings

# Shorter than the app's 15 s request timeout, so that sign-in can report the failure.
DEFAULT_TIMEOUT_SECONDS = 10.0

# With the default line length of 78, a long List-Unsubscribe URL is encoded and stops working.
_ASCII_POLICY = policy.compat32.clone(linesep="\r\n", max_line_length=998)
_UTF8_POLICY = policy.SMTPUTF8.clone(max_line_length=998)
# The default also tries quoted-printable, at a cost that is quadratic in the subject's length.
_SUBJECT_CHARSET = Charset("utf-8")
_SUBJECT_CHARSET.header_encoding = BASE64


@dataclass(frozen=True, slots=True)
class OutgoingEmail:
    to: str
    subject: str
    text: str
    html: str
    # Adds the RFC 8058 one-click headers.
    unsubscribe_url: str | None = None


def _serialize_email(email: OutgoingEmail, sender: NameEmail) -> bytes:
    # EmailMessage parses every header that it is given, which is several times slower.
    message = MIMEMultipart("alternative", boundary=uuid4().hex)
    message.attach(MIMEText(email.text, "plain", "utf-8"))
    message.attach(MIMEText(email.html, "html", "utf-8"))
    message["From"] = formataddr((sender.name, sender.email))
    message["To"] = email.to
    # Subjects contain users' text, and a header cannot contain a line break.
    subject = " ".join(email.subject.split())
    message["Subject"] = Header(subject, _SUBJECT_CHARSET, header_name="Subject").encode()
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    if email.unsubscribe_url is not None:
        message["List-Unsubscribe"] = f"<{email.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message.as_bytes(policy=_ASCII_POLICY if email.to.isascii() else _UTF8_POLICY)


def _classify_refusal(error: aiosmtplib.SMTPResponseException) -> DeliveryError:
    # The reply text is omitted because it can quote the recipient's address.
    description = f"SMTP server replied with code {error.code}"
    if error.code >= 500:
        return PermanentDeliveryError(description)
    return TemporaryDeliveryError(description)


class EmailConnection:
    """An SMTP connection that opens on first use and reopens after a failure."""

    def __init__(self, client: aiosmtplib.SMTP, runner: asyncio.Runner, sender: NameEmail) -> None:
        self._client = client
        self._runner = runner
        self._sender = sender

    def send_email(self, email: OutgoingEmail) -> None:
        """Raise a DeliveryError subclass unless the server accepts `email`."""
        try:
            self._runner.run(self._run_transaction(email))
        except DeliveryError:
            # Discards the unfinished envelope.
            self.close()
            raise

    def close(self) -> None:
        if self._client.is_connected:
            # Every message already has its outcome, so a failed QUIT changes nothing.
            with suppress(aiosmtplib.SMTPException, OSError):
                self._runner.run(self._client.quit(timeout=1))
        self._client.close()

    async def _run_transaction(self, email: OutgoingEmail) -> None:
        content = _serialize_email(email, self._sender)
        if not self._client.is_connected:
            await self._connect()
        await self._send_envelope(email.to)
        await self._send_content(content)

    async def _connect(self) -> None:
        try:
            await self._client.connect()
        except (aiosmtplib.SMTPException, OSError) as error:
            description = f"SMTP connection failed with {type(error).__name__}"
            raise ChannelUnavailableError(description) from error

    async def _send_envelope(self, recipient: str) -> None:
        options = [] if recipient.isascii() else ["SMTPUTF8"]
        try:
            await self._client.mail(self._sender.email, options=options)
            await self._client.rcpt(recipient, encoding="utf-8")
        except aiosmtplib.SMTPResponseException as error:
            raise _classify_refusal(error) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            description = f"SMTP envelope failed with {type(error).__name__}"
            raise TemporaryDeliveryError(description) from error

    async def _send_content(self, content: bytes) -> None:
        try:
            await self._client.data(content)
        except aiosmtplib.SMTPResponseException as error:
            raise _classify_refusal(error) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            description = f"SMTP DATA failed with {type(error).__name__}"
            raise UnknownOutcomeError(description) from error


class EmailGateway:
    """Thread-safe. Its methods block, so they cannot be called from a running event loop."""

    def __init__(
        self, settings: Settings, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    def send_email(self, email: OutgoingEmail) -> None:
        """Send `email` on its own connection, or raise a DeliveryError subclass."""
        with self.open_connection() as connection:
            connection.send_email(email)

    @contextmanager
    def open_connection(self) -> Iterator[EmailConnection]:
        """Yield one connection for a batch of messages."""
        settings = self._settings
        password = settings.smtp_password
        client = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=self._timeout_seconds,
        )
        with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
            connection = EmailConnection(client, runner, settings.email_from)
            try:
                yield connection
            finally:
                connection.close()
