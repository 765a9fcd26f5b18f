"""Each kind of date reaches each channel once. The clock starts on 2027-01-11 at 12:00 UTC."""

from datetime import UTC, date, datetime, timedelta

import pytest

from rowan.jobs.reminders import send_reminders
from tests.support.api_user import build_date
from tests.support.dates import create_event
from tests.support.reminders import TelegramChats, configure_telegram, list_subjects

CHAT_ID = 1001
EVENT_CASES = {
    "easter": (
        {"rule_type": "easter_offset", "rule": {"church": "orthodox", "offset_days": 0}},
        date(2027, 5, 2),
    ),
    "last_sunday_of_may": (
        {"rule_type": "nth_weekday", "rule": {"month": 5, "weekday": 7, "n": -1}},
        date(2027, 5, 30),
    ),
    "anniversary": ({"kind": "anniversary", "base_year": 1987}, date(2027, 5, 1)),
    "timed_event": (
        {"rule_type": "one_time", "rule": {"date": "2027-02-06"}, "start_time": "13:00"},
        date(2027, 2, 6),
    ),
}


@pytest.fixture
def settings(settings, fake_telegram):
    return configure_telegram(settings, fake_telegram)


@pytest.fixture
def collect_headlines(context, clock, smtp_sink, fake_telegram, owner):
    """Run the job twice a day around `day`, and return each channel's headlines."""
    TelegramChats(context, fake_telegram).connect_user(owner, CHAT_ID)

    def collect(day):
        clock.current_time = datetime(day.year, day.month, day.day, 10, tzinfo=UTC)
        clock.advance(days=-5)
        schedule = owner.get_json("/me/reminder-schedule")
        while clock.now().date() <= day + timedelta(days=1):
            send_reminders(context)
            clock.advance(hours=12)
        texts = fake_telegram.get_texts_to(CHAT_ID)
        return {
            "email": list_subjects(smtp_sink, owner),
            # The first line is an emoji, a space and the headline.
            "telegram": [text.splitlines()[0].partition(" ")[2] for text in texts],
            "phone": [reminder["title"] for reminder in schedule],
        }

    return collect


@pytest.mark.parametrize(("fields", "day"), EVENT_CASES.values(), ids=EVENT_CASES)
def test_event_reaches_each_channel_once(collect_headlines, owner, circle_path, fields, day):
    create_event(owner, circle_path, title="Picnic", **fields)

    headlines = collect_headlines(day)

    expected = ["In 3 days: Picnic", "Today: Picnic"]
    assert headlines == {"email": expected, "telegram": expected, "phone": expected}


def test_lunar_birthday_reaches_each_channel_once(collect_headlines, owner, circle_path):
    rose = owner.create_person(circle_path, "Rose")
    owner.put(
        f"{circle_path}/people/{rose['id']}/dates/birthday",
        json={
            "date": build_date(1990, 3, 11),
            "rule_type": "hebrew",
            "rule": {"month": 13, "day": 14},
        },
    ).raise_for_status()

    headlines = collect_headlines(date(2027, 3, 23))

    expected = ["Rose turns 37 in 3 days", "Rose turns 37 today"]
    assert headlines == {"email": expected, "telegram": expected, "phone": expected}


def test_unmuting_sends_the_reminder_of_the_same_day(context, smtp_sink, owner, circle_path):
    event = create_event(owner, circle_path, rule={"month": 1, "day": 11})
    mute_path = f"{circle_path}/dates/{event['id']}/mute"
    owner.put(mute_path).raise_for_status()
    send_reminders(context)

    owner.delete(mute_path).raise_for_status()
    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Today: Picnic"]


def test_undoing_a_divorce_sends_the_reminder_of_the_same_day(
    context, smtp_sink, owner, circle_path
):
    relation = owner.post_json(
        f"{circle_path}/relations",
        from_person=owner.create_person(circle_path, "Helen")["id"],
        to_person=owner.create_person(circle_path, "David")["id"],
        type="partner",
        qualifier="divorced",
    )
    rule = {"month": 1, "day": 11}
    create_event(owner, circle_path, kind="anniversary", relation_id=relation["id"], rule=rule)
    send_reminders(context)

    path = f"{circle_path}/relations/{relation['id']}"
    owner.patch(path, json={"qualifier": "married"}).raise_for_status()
    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Today: Picnic"]
