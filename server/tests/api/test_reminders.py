from tests.support.api_user import build_date
from tests.support.reminders import list_subjects


def list_schedule(user):
    return [(item["send_at"], item["title"]) for item in user.get_json("/me/reminder-schedule")]


def test_schedule_words_each_reminder_for_nine_local_time(owner, circle_path):
    owner.patch("/me", json={"time_zone": "Europe/Moscow"})
    owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 20))

    assert list_schedule(owner) == [
        ("2027-01-17T06:00:00Z", "Rose turns 90 in 3 days"),
        ("2027-01-20T06:00:00Z", "Rose turns 90 today"),
    ]


def test_schedule_omits_past_times_and_times_beyond_30_days(owner, circle_path):
    owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 14))
    owner.create_person(circle_path, "Leo", birth=build_date(2020, 2, 13))

    assert list_schedule(owner) == [
        ("2027-01-14T09:00:00Z", "Rose turns 90 today"),
        ("2027-02-10T09:00:00Z", "Leo turns 7 in 3 days"),
    ]


def test_schedule_keeps_the_earliest_60_reminders(owner, circle_path):
    for _ in range(31):
        owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 20))

    titles = [title for _send_at, title in list_schedule(owner)]

    assert titles == ["Rose turns 90 in 3 days"] * 31 + ["Rose turns 90 today"] * 29


def test_schedule_has_nothing_from_other_users_circles(owner, circle_path, create_user):
    owner.create_person(circle_path, birth=build_date(1937, 1, 20))

    assert list_schedule(create_user("stranger")) == []


def test_schedule_statement_count_is_independent_of_date_count(
    owner, circle_path, record_statements
):
    owner.create_person(circle_path, "Anna", is_me=True)
    owner.create_person(circle_path, birth=build_date(1937, 1, 20))
    with record_statements() as statements_for_one:
        list_schedule(owner)
    for day in range(21, 26):
        owner.create_person(circle_path, birth=build_date(1937, 1, day))

    with record_statements() as statements_for_six:
        list_schedule(owner)

    assert len(statements_for_six) == len(statements_for_one)


def test_test_reminder_is_emailed_in_the_users_language(create_user, smtp_sink):
    anna = create_user("anna", locale="ru")

    assert anna.post_json("/me/test-reminder") == [{"channel": "email", "is_sent": True}]
    assert list_subjects(smtp_sink, anna) == ["Напоминания работают"]


def test_test_reminder_is_allowed_once_in_30_seconds(owner, clock):
    owner.post_json("/me/test-reminder")
    clock.advance(seconds=29)
    assert owner.post("/me/test-reminder").status_code == 429

    clock.advance(seconds=1)
    assert owner.post("/me/test-reminder").status_code == 200


def test_telegram_link_is_refused_without_a_bot_token(owner):
    response = owner.post("/me/telegram-link")

    assert (response.status_code, response.json()["code"]) == (409, "telegram_not_configured")
