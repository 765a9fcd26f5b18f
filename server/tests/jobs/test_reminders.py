"""Who is reminded of what, and when. The clock starts on 2027-01-11 at 12:00 UTC."""

from datetime import UTC, datetime

import pytest

from rowan.jobs.reminders import send_reminders
from rowan.services.reminder_checks import delete_old_reminder_logs
from tests.support.api_user import build_date
from tests.support.dates import create_event
from tests.support.reminders import BIRTH_IN_THREE_DAYS, list_log_states, list_subjects


@pytest.fixture
def run_at(context, clock):
    def run(*date_and_time):
        clock.current_time = datetime(*date_and_time, tzinfo=UTC)
        send_reminders(context)

    return run


@pytest.fixture
def rose(owner, circle_path):
    return owner.create_person(circle_path, "Rose", birth=BIRTH_IN_THREE_DAYS, gender="female")


def create_picnic(user, circle_path, day="2027-01-14", **fields):
    return create_event(user, circle_path, rule_type="one_time", rule={"date": day}, **fields)


def test_acceptance_check_9_two_runs_send_exactly_one_email(context, smtp_sink, owner, rose):
    send_reminders(context)
    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 in 3 days"]
    assert list_log_states(context) == [("email", "sent", 1)]


def test_reminders_go_out_three_days_ahead_and_on_the_day(run_at, smtp_sink, owner, rose):
    for day in range(11, 17):
        run_at(2027, 1, day, 12)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 in 3 days", "Rose turns 90 today"]


def test_auckland_user_is_reminded_at_nine_local_time(run_at, smtp_sink, create_user):
    kiri = create_user("kiri", time_zone="Pacific/Auckland")
    kiri.create_person(kiri.create_circle(), "Rose", birth=build_date(1937, 6, 24))
    run_at(2027, 6, 20, 21)
    smtp_sink.messages.clear()

    run_at(2027, 6, 23, 20, 45)
    assert list_subjects(smtp_sink, kiri) == []

    run_at(2027, 6, 23, 21)
    assert list_subjects(smtp_sink, kiri) == ["Rose turns 90 today"]


def test_day_of_clock_change_has_one_message_at_nine(run_at, clock, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, "Rose", birth=build_date(1937, 10, 31))
    send_times = []
    smtp_sink.on_message = lambda _email: send_times.append(clock.now())

    for quarter_hour in range(96):
        run_at(2027, 10, 31, quarter_hour // 4, quarter_hour % 4 * 15)

    assert send_times == [datetime(2027, 10, 31, 9, tzinfo=UTC)]


def test_date_added_after_the_morning_run_is_sent_that_day(run_at, smtp_sink, owner, circle_path):
    run_at(2027, 1, 11, 13, 45)
    owner.create_person(circle_path, "Leo", birth=build_date(2020, 1, 11))

    run_at(2027, 1, 11, 14)

    assert list_subjects(smtp_sink, owner) == ["Leo turns 7 today"]


def test_birthday_corrected_after_the_run_is_sent_that_day(context, smtp_sink, owner, circle_path):
    person = owner.create_person(circle_path, "Rose", birth=build_date(1937, 11, 14))
    send_reminders(context)
    owner.patch(f"{circle_path}/people/{person['id']}", json={"birth": BIRTH_IN_THREE_DAYS})

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 in 3 days"]


def test_user_who_joins_after_the_run_is_reminded_that_day(
    context, smtp_sink, owner, circle_path, rose, create_user
):
    ben = create_user("ben")
    send_reminders(context)
    ben.post_json(f"/invites/{owner.post_json(f'{circle_path}/invites')['token']}/accept")

    send_reminders(context)

    assert list_subjects(smtp_sink, ben) == ["Rose turns 90 in 3 days"]


def test_user_with_no_channel_gets_nothing_until_turning_one_on(context, smtp_sink, owner, rose):
    owner.patch("/me", json={"email_on": False})
    send_reminders(context)
    assert smtp_sink.messages == []

    owner.patch("/me", json={"email_on": True})
    send_reminders(context)
    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 in 3 days"]


def test_missed_reminder_is_worded_for_the_real_days_left(run_at, smtp_sink, owner, rose):
    run_at(2027, 1, 13, 12)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 tomorrow"]


def test_only_the_latest_missed_offset_is_sent(run_at, context, smtp_sink, owner, rose):
    run_at(2027, 1, 14, 12)

    assert list_subjects(smtp_sink, owner) == ["Rose turns 90 today"]
    assert list_log_states(context) == [("email", "sent", 1)]


def test_nothing_is_sent_after_the_occurrence(run_at, smtp_sink, rose):
    run_at(2027, 1, 15, 12)

    assert smtp_sink.messages == []


def test_longest_offset_is_sent(context, smtp_sink, owner, circle_path):
    create_picnic(owner, circle_path, "2027-02-10", offsets_days=[30])

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["In 30 days: Picnic"]


def test_every_member_is_reminded(context, smtp_sink, owner, contributor, rose):
    send_reminders(context)

    assert sorted(email.to for email in smtp_sink.messages) == [contributor.email, owner.email]


def test_member_is_not_reminded_of_their_own_birthday(
    context, smtp_sink, owner, contributor, circle_path, rose
):
    contributor.put(f"{circle_path}/me", json={"person_id": rose["id"]})

    send_reminders(context)

    assert [email.to for email in smtp_sink.messages] == [owner.email]


def test_mute_applies_only_to_the_member_who_set_it(
    context, smtp_sink, owner, contributor, circle_path
):
    contributor.put(f"{circle_path}/dates/{create_picnic(owner, circle_path)['id']}/mute")

    send_reminders(context)

    assert [email.to for email in smtp_sink.messages] == [owner.email]


def test_removed_member_is_not_reminded(context, smtp_sink, owner, contributor, circle_path, rose):
    owner.delete(f"{circle_path}/members/{contributor.id}")

    send_reminders(context)

    assert [email.to for email in smtp_sink.messages] == [owner.email]


def test_deleted_person_causes_no_reminder(context, smtp_sink, owner, circle_path, rose):
    owner.delete(f"{circle_path}/people/{rose['id']}")

    send_reminders(context)

    assert smtp_sink.messages == []


def test_person_who_died_gets_no_congratulation(context, smtp_sink, owner, circle_path):
    death = build_date(2020, precision="year")
    owner.create_person(circle_path, birth=BIRTH_IN_THREE_DAYS, death=death)

    send_reminders(context)

    assert smtp_sink.messages == []


def test_approximate_birth_year_causes_no_reminder(run_at, smtp_sink, owner, circle_path):
    owner.create_person(circle_path, birth=build_date(1934, precision="approx_year"))

    run_at(2028, 1, 1, 12)

    assert smtp_sink.messages == []


def create_couple_with_anniversary(owner, circle_path, qualifier):
    helen, david = (owner.create_person(circle_path, name) for name in ("Helen", "David"))
    relation = owner.post_json(
        f"{circle_path}/relations",
        from_person=helen["id"],
        to_person=david["id"],
        type="partner",
        qualifier=qualifier,
    )
    create_event(
        owner,
        circle_path,
        kind="anniversary",
        title="Wedding",
        rule={"month": 1, "day": 14},
        relation_id=relation["id"],
    )
    return relation


@pytest.mark.parametrize(
    ("qualifier", "expected"), [("married", ["In 3 days: Wedding"]), ("divorced", [])]
)
def test_anniversary_is_reminded_unless_divorced(
    context, smtp_sink, owner, circle_path, qualifier, expected
):
    create_couple_with_anniversary(owner, circle_path, qualifier)

    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == expected


def test_undoing_a_divorce_sends_the_reminder_due_today(context, smtp_sink, owner, circle_path):
    relation = create_couple_with_anniversary(owner, circle_path, "divorced")
    send_reminders(context)

    owner.patch(f"{circle_path}/relations/{relation['id']}", json={"qualifier": "married"})
    send_reminders(context)

    assert list_subjects(smtp_sink, owner) == ["In 3 days: Wedding"]


def test_dates_of_all_circles_share_one_message(context, smtp_sink, owner, rose):
    create_picnic(owner, owner.create_circle("Office", "work"), "2027-01-11")

    send_reminders(context)

    [email] = smtp_sink.messages
    assert email.subject == "Today: Picnic, and 1 more date"
    assert "Rose turns 90 in 3 days\nBirthday · Thursday 14 January · Smiths" in email.text
    assert list_log_states(context) == [("email", "sent", 1)] * 2


def test_run_with_nothing_new_reads_no_events(context, record_statements, rose):
    send_reminders(context)

    with record_statements() as statements:
        send_reminders(context)

    assert [statement for statement in statements if "date_events.rule" in statement] == []


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(63, 1), (64, 0)])
def test_logs_are_kept_for_60_days_after_the_occurrence(
    context, clock, rose, day_count, expected_row_count
):
    send_reminders(context)
    clock.advance(days=day_count)

    with context.database.begin_write() as session:
        delete_old_reminder_logs(session, clock.now())

    assert len(list_log_states(context)) == expected_row_count


def test_timed_event_is_reminded_on_its_date_in_the_members_zone(
    run_at, smtp_sink, owner, circle_path, add_member
):
    alex = add_member("alex", time_zone="America/Los_Angeles")
    create_picnic(owner, circle_path, "2027-01-15", start_time="07:00", duration_min=30)

    run_at(2027, 1, 11, 17)

    [email] = smtp_sink.messages
    assert email.to == alex.email
    assert "In 3 days: Picnic\n23:00–23:30 · Thursday 14 January" in email.text
