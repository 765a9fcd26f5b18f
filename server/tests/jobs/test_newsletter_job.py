from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api_user import build_date
from tests.support.newsletters import (
    FEBRUARY_SEND_TIME,
    create_quiz_people,
    get_latest_issue,
    run_newsletter_job,
)
from tests.support.stories import create_story


@pytest.fixture
def rose(owner, circle_path):
    return owner.create_person(circle_path, "Rose", gender="female", birth=build_date(1937, 2, 11))


def list_recipients(smtp_sink):
    return sorted(message.to for message in smtp_sink.messages)


@pytest.mark.usefixtures("rose", "editor")
def test_job_run_twice_sends_one_email_per_member(context, smtp_sink):
    run_newsletter_job(context)
    run_newsletter_job(context)

    assert list_recipients(smtp_sink) == ["editor@example.com", "owner@example.com"]


@pytest.mark.usefixtures("rose", "editor")
def test_concurrent_runs_send_one_email_per_member(context, smtp_sink):
    with ThreadPoolExecutor() as executor:
        list(executor.map(run_newsletter_job, [context] * 3))

    assert list_recipients(smtp_sink) == ["editor@example.com", "owner@example.com"]


@pytest.mark.usefixtures("rose")
def test_nothing_is_sent_before_nine_on_the_first(context, smtp_sink):
    run_newsletter_job(context, FEBRUARY_SEND_TIME - timedelta(minutes=15))

    assert smtp_sink.messages == []


@pytest.mark.usefixtures("rose")
def test_each_member_receives_at_their_local_time(context, smtp_sink, add_member):
    add_member("kiri", time_zone="Pacific/Auckland")

    run_newsletter_job(context, datetime(2027, 1, 31, 20, 0, tzinfo=UTC))

    assert list_recipients(smtp_sink) == ["kiri@example.com"]


@pytest.mark.usefixtures("rose")
def test_first_run_after_an_outage_sends_the_issue(context, smtp_sink):
    run_newsletter_job(context, FEBRUARY_SEND_TIME + timedelta(days=4))

    assert [message.subject for message in smtp_sink.messages] == [
        "Smiths: your February newsletter"
    ]


@pytest.mark.usefixtures("rose")
def test_temporary_refusal_is_retried(context, smtp_sink, owner):
    smtp_sink.refusals[owner.email] = "450 Mailbox busy"
    run_newsletter_job(context)
    smtp_sink.refusals.clear()

    run_newsletter_job(context, FEBRUARY_SEND_TIME + timedelta(minutes=15))

    assert list_recipients(smtp_sink) == ["owner@example.com"]


@pytest.mark.usefixtures("rose")
def test_permanent_refusal_is_not_retried(context, smtp_sink, owner):
    smtp_sink.refusals[owner.email] = "550 No such user"
    run_newsletter_job(context)
    smtp_sink.refusals.clear()

    run_newsletter_job(context, FEBRUARY_SEND_TIME + timedelta(days=1))

    assert smtp_sink.messages == []


def test_circle_created_during_a_month_gets_no_issue_for_it(context, owner, circle_path):
    owner.create_person(circle_path, birth=build_date(1937, 1, 20))

    run_newsletter_job(context, context.clock.now())

    assert owner.get_json(f"{circle_path}/newsletters") == []


def test_empty_issue_is_neither_sent_nor_listed(context, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, birth=build_date(1937, 5, 20))

    run_newsletter_job(context)

    assert smtp_sink.messages == []
    assert owner.get_json(f"{circle_path}/newsletters") == []


def test_issue_emptied_before_delivery_is_not_sent(
    context, smtp_sink, owner, circle_path, add_member
):
    add_member("joe", time_zone="America/Los_Angeles")
    story = create_story(owner, circle_path)
    run_newsletter_job(context)
    owner.delete(f"{circle_path}/stories/{story['id']}").raise_for_status()

    run_newsletter_job(context, FEBRUARY_SEND_TIME + timedelta(hours=8))

    assert list_recipients(smtp_sink) == ["owner@example.com"]


@pytest.mark.usefixtures("rose")
def test_unsubscribed_member_gets_the_issue_only_in_the_archive(
    context, smtp_sink, owner, circle_path
):
    owner.patch("/me", json={"newsletter_on": False}).raise_for_status()

    run_newsletter_job(context)

    assert smtp_sink.messages == []
    assert get_latest_issue(owner, circle_path)["month"] == "2027-02"


@pytest.mark.usefixtures("rose")
def test_reminder_email_setting_does_not_affect_the_newsletter(context, smtp_sink, owner):
    owner.patch("/me", json={"email_on": False}).raise_for_status()

    run_newsletter_job(context)

    assert list_recipients(smtp_sink) == ["owner@example.com"]


def test_email_uses_the_language_and_kinship_label_of_its_reader(
    context, smtp_sink, circle_path, add_member, rose
):
    olga = add_member("olga", locale="ru")
    person = olga.create_person(circle_path, "Ольга", is_me=True)
    olga.post_json(
        f"{circle_path}/relations",
        from_person=rose["id"],
        to_person=person["id"],
        type="parent",
        qualifier="biological",
    )

    run_newsletter_job(context)

    [message] = smtp_sink.get_messages_to("olga@example.com")
    assert message.subject == "Smiths: газета за февраль"
    assert "(Четверг · мама)" in message.text


def test_markup_in_user_text_stays_text(context, smtp_sink, owner):
    circle_path = owner.create_circle("<b>x</b>")
    owner.create_person(circle_path, "<b>x</b>", birth=build_date(1937, 2, 11))
    create_story(owner, circle_path, title="<b>x</b>", body="{name} <b>x</b>")

    run_newsletter_job(context)

    [message] = smtp_sink.messages
    assert "<b>" not in message.html
    assert "&lt;b&gt;x&lt;/b&gt;</h3>" in message.html
    assert "<b>x</b>\n{name} <b>x</b>" in message.text.replace("\r\n", "\n")


@pytest.mark.usefixtures("rose")
def test_private_story_is_not_mailed_even_to_its_author(context, smtp_sink, owner, circle_path):
    create_story(owner, circle_path, title="MARKER", body="MARKER", visibility="private")

    run_newsletter_job(context)

    [message] = smtp_sink.messages
    assert "MARKER" not in message.text + message.html


def test_email_lists_the_quiz(context, smtp_sink, owner, circle_path):
    create_quiz_people(owner, circle_path)

    run_newsletter_job(context)

    [message] = smtp_sink.messages
    assert "Which of them was born first?" in message.text
    assert "Which of them was born first?" in message.html


def test_story_written_after_an_early_build_goes_into_the_next_issue(
    context, owner, circle_path, add_member
):
    add_member("kiri", time_zone="Pacific/Auckland")
    create_story(owner, circle_path, title="Before")
    run_newsletter_job(context, datetime(2027, 1, 31, 20, 0, tzinfo=UTC))
    context.clock.advance(hours=1)
    create_story(owner, circle_path, title="After")

    run_newsletter_job(context, datetime(2027, 3, 1, 9, 0, tzinfo=UTC))

    stories = get_latest_issue(owner, circle_path)["stories"]
    assert [story["title"] for story in stories] == ["After"]
