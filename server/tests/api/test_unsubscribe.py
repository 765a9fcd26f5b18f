from uuid import UUID

import pytest

from rowan.services.unsubscribe import UnsubscribeTopic, build_unsubscribe_url


@pytest.fixture
def build_url(settings):
    return lambda user, topic: build_unsubscribe_url(
        settings, UUID(user.id), UnsubscribeTopic(topic)
    )


def get_subscriptions(user):
    profile = user.get_json("/me")
    return profile["email_on"], profile["newsletter_on"]


@pytest.mark.parametrize(
    ("topic", "expected"), [("reminders", (False, True)), ("newsletter", (True, False))]
)
def test_one_click_post_turns_off_only_its_topic(client, owner, build_url, topic, expected):
    response = client.post(build_url(owner, topic), data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert get_subscriptions(owner) == expected


def test_get_asks_for_confirmation_and_changes_nothing(client, create_user, build_url):
    anna = create_user("anna", locale="ru")

    response = client.get(build_url(anna, "reminders"))

    assert "Отключить напоминания по почте?" in response.text
    assert get_subscriptions(anna) == (True, True)


def test_token_of_another_topic_is_refused(client, owner, build_url):
    response = client.post(build_url(owner, "newsletter").replace("newsletter", "reminders"))

    assert response.status_code == 404
    assert get_subscriptions(owner) == (True, True)


def test_token_with_another_user_id_is_refused(client, owner, editor, build_url):
    url = build_url(owner, "reminders").replace(UUID(owner.id).hex, UUID(editor.id).hex)

    assert client.post(url).status_code == 404
    assert get_subscriptions(editor) == (True, True)


def test_malformed_token_gets_a_page_in_the_browser_language(client):
    response = client.get("/unsubscribe/reminders/ошибка", headers={"Accept-Language": "ru-RU"})

    assert response.status_code == 404
    assert "Эта ссылка не работает" in response.text
