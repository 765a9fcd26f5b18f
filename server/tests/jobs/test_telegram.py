"""Linking and delivery, over HTTP against the fake Bot API."""

import logging

import pytest

from dev.server.fake_telegram import BOT_TOKEN
from rowan.jobs.reminders import send_reminders
from tests.support.reminders import (
    BIRTH_IN_THREE_DAYS,
    TelegramChats,
    configure_telegram,
    create_link_token,
    list_log_states,
)

CHAT_ID = 7_000_000_001
REMINDER_TEXT = "🎂 Rose turns 90 in 3 days\nBirthday · Thursday 14 January · Smiths"


@pytest.fixture
def settings(settings, fake_telegram):
    return configure_telegram(settings, fake_telegram)


@pytest.fixture
def chats(context, fake_telegram):
    return TelegramChats(context, fake_telegram)


def is_connected(user):
    return user.get_json("/me")["is_telegram_connected"]


class TestLinking:
    def test_link_opens_the_bot(self, owner):
        url = owner.post_json("/me/telegram-link")["url"]

        assert url.startswith("https://t.me/rowan-fake-bot?start=")

    def test_start_connects_and_confirms_in_the_users_language(
        self, create_user, chats, fake_telegram
    ):
        anna = create_user("anna", locale="ru")

        chats.send_text(CHAT_ID, f"/start {create_link_token(anna)}")

        assert is_connected(anna)
        assert fake_telegram.get_texts_to(CHAT_ID)[0].startswith("Готово!")

    def test_token_works_once(self, owner, chats, fake_telegram):
        token = create_link_token(owner)
        chats.send_text(CHAT_ID, f"/start {token}")

        chats.send_text(2, f"/start {token}")

        assert fake_telegram.get_texts_to(2)[0].startswith("This link has expired")

    def test_token_expires_after_15_minutes(self, owner, clock, chats):
        token = create_link_token(owner)
        clock.advance(minutes=15)

        chats.send_text(CHAT_ID, f"/start {token}")

        assert not is_connected(owner)

    def test_group_chat_is_ignored(self, owner, chats, fake_telegram):
        chats.send_text(-100, f"/start {create_link_token(owner)}", chat_type="group")

        assert not is_connected(owner)
        assert fake_telegram.messages == []

    def test_other_text_gets_instructions(self, chats, fake_telegram):
        chats.send_text(CHAT_ID, "/start", language_code="ru")

        assert fake_telegram.get_texts_to(CHAT_ID)[0].startswith("Я присылаю напоминания")

    def test_stop_disconnects(self, owner, chats):
        chats.connect_user(owner, CHAT_ID)

        chats.send_text(CHAT_ID, "/stop")

        assert not is_connected(owner)

    def test_user_disconnects_in_the_app(self, owner, chats):
        chats.connect_user(owner, CHAT_ID)

        owner.delete("/me/telegram-link")

        assert not is_connected(owner)

    def test_link_request_reports_an_outage(self, owner, fake_telegram):
        fake_telegram.stop()

        response = owner.post("/me/telegram-link")

        assert (response.status_code, response.json()["code"]) == (503, "telegram_unavailable")


class TestDelivery:
    @pytest.fixture(autouse=True)
    def _connect_owner(self, owner, circle_path, chats):
        chats.connect_user(owner, CHAT_ID)
        owner.create_person(circle_path, "Rose", birth=BIRTH_IN_THREE_DAYS)

    def test_each_channel_gets_the_reminder_once(self, context, fake_telegram):
        send_reminders(context)
        send_reminders(context)

        assert fake_telegram.get_texts_to(CHAT_ID) == [REMINDER_TEXT]
        assert list_log_states(context) == [("email", "sent", 1), ("telegram", "sent", 1)]

    @pytest.mark.parametrize("lost_chats", ["blocked_chat_ids", "unknown_chat_ids"])
    def test_lost_chat_is_disconnected(self, context, owner, fake_telegram, lost_chats):
        getattr(fake_telegram, lost_chats).add(CHAT_ID)

        send_reminders(context)

        assert not is_connected(owner)
        assert list_log_states(context) == [("email", "sent", 1), ("telegram", "failed", 1)]

    def test_outage_delays_only_telegram(self, context, clock, fake_telegram):
        fake_telegram.stop()
        send_reminders(context)
        fake_telegram.start()

        clock.advance(minutes=15)
        send_reminders(context)

        assert fake_telegram.get_texts_to(CHAT_ID) == [REMINDER_TEXT]
        assert list_log_states(context) == [("email", "sent", 1), ("telegram", "sent", 2)]

    def test_smtp_outage_does_not_stop_telegram(self, context, smtp_sink, fake_telegram):
        smtp_sink.stop()

        send_reminders(context)

        assert fake_telegram.get_texts_to(CHAT_ID) == [REMINDER_TEXT]

    def test_short_retry_after_is_awaited_within_the_run(self, context, fake_telegram, monkeypatch):
        waits = []
        monkeypatch.setattr("rowan.gateways.telegram.sleep", waits.append)
        fake_telegram.pending_rate_limits.append(3)

        send_reminders(context)

        assert waits == [3]
        assert fake_telegram.get_texts_to(CHAT_ID) == [REMINDER_TEXT]

    def test_long_retry_after_pauses_the_channel_until_the_next_run(
        self, context, clock, editor, chats, fake_telegram
    ):
        chats.connect_user(editor, 2)
        fake_telegram.pending_rate_limits.append(300)

        send_reminders(context)
        assert fake_telegram.messages == []

        clock.advance(minutes=15)
        send_reminders(context)
        assert sorted(message.chat_id for message in fake_telegram.messages) == [2, CHAT_ID]

    def test_long_message_is_split_between_items(self, context, owner, circle_path, fake_telegram):
        for index in range(20):
            owner.create_person(circle_path, f"{'🌳' * 90} {index}", birth=BIRTH_IN_THREE_DAYS)

        send_reminders(context)

        texts = fake_telegram.get_texts_to(CHAT_ID)
        assert len(texts) == 2
        assert "".join(texts).count("turns 90") == 21

    def test_logs_never_contain_the_bot_token(self, context, fake_telegram, caplog):
        caplog.set_level(logging.INFO)
        fake_telegram.blocked_chat_ids.add(CHAT_ID)

        send_reminders(context)

        assert "bot was blocked" in caplog.text
        assert BOT_TOKEN not in caplog.text

    def test_test_reminder_reports_each_channel(self, owner, smtp_sink, fake_telegram):
        smtp_sink.stop()

        results = owner.post_json("/me/test-reminder")

        assert results == [
            {"channel": "email", "is_sent": False},
            {"channel": "telegram", "is_sent": True},
        ]
        assert fake_telegram.get_texts_to(CHAT_ID)[0].startswith("🔔 Your reminders work")
