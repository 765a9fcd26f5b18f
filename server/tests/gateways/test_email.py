from dataclasses import replace

import pytest

from rowan.domain.enums import Locale
from rowan.gateways.email import EmailGateway, OutgoingEmail
from rowan.gateways.errors import (
    ChannelUnavailableError,
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from rowan.services.sign_in_email import build_sign_in_email

EMAIL = OutgoingEmail(to="ann@example.com", subject="Hello", text="Text", html="<p>HTML</p>")


def test_sign_in_email_has_the_code_in_both_parts(settings, smtp_sink):
    EmailGateway(settings).send_email(build_sign_in_email("ann@example.com", "042917", Locale.RU))

    [received] = smtp_sink.get_messages_to("ann@example.com")
    assert received.subject == "042917 — ваш код для входа в Rowan"
    assert "Ваш код для входа: 042917" in received.text
    assert "042917" in received.html


def test_long_unsubscribe_url_stays_on_one_unencoded_line(settings, smtp_sink):
    url = "https://rowan.example.com/unsubscribe/" + "a" * 200

    EmailGateway(settings).send_email(replace(EMAIL, unsubscribe_url=url))

    content = smtp_sink.messages[0].content.decode()
    assert f"\r\nList-Unsubscribe: <{url}>\r\n" in content
    assert "\r\nList-Unsubscribe-Post: List-Unsubscribe=One-Click\r\n" in content


def test_line_break_in_subject_adds_no_header(settings, smtp_sink):
    EmailGateway(settings).send_email(replace(EMAIL, subject="Picnic\r\nBcc: bob@example.com"))

    assert smtp_sink.messages[0].subject == "Picnic Bcc: bob@example.com"
    assert smtp_sink.messages[0].message["Bcc"] is None


def test_internationalized_address_is_delivered(settings, smtp_sink):
    EmailGateway(settings).send_email(replace(EMAIL, to="анна@example.com"))

    assert [email.to for email in smtp_sink.messages] == ["анна@example.com"]


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("450 Mailbox busy", TemporaryDeliveryError), ("550 User unknown", PermanentDeliveryError)],
)
def test_refusal_is_classified_by_reply_code(settings, smtp_sink, reply, expected_error):
    smtp_sink.refusals[EMAIL.to] = reply

    with pytest.raises(expected_error):
        EmailGateway(settings).send_email(EMAIL)


def test_connection_delivers_after_a_refusal(settings, smtp_sink):
    smtp_sink.refusals["gone@example.com"] = "550 User unknown"

    with EmailGateway(settings).open_connection() as connection:
        with pytest.raises(PermanentDeliveryError):
            connection.send_email(replace(EMAIL, to="gone@example.com"))
        connection.send_email(EMAIL)

    assert [email.to for email in smtp_sink.messages] == ["ann@example.com"]


def test_stopped_server_makes_the_channel_unavailable(settings, smtp_sink):
    smtp_sink.stop()

    with pytest.raises(ChannelUnavailableError):
        EmailGateway(settings).send_email(EMAIL)


def test_timeout_after_hand_over_is_an_unknown_outcome(settings, smtp_sink):
    smtp_sink.is_stalling = True

    with pytest.raises(UnknownOutcomeError):
        EmailGateway(settings, timeout_seconds=2).send_email(EMAIL)


def test_nothing_is_sent_in_plain_text_when_starttls_is_required(settings, smtp_sink):
    gateway = EmailGateway(settings.model_copy(update={"smtp_security": "starttls"}))

    with pytest.raises(ChannelUnavailableError):
        gateway.send_email(EMAIL)

    assert smtp_sink.messages == []
