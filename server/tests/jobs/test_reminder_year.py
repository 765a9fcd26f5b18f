"""A year of quarter-hourly runs, with an outage and a time zone change."""

from collections import defaultdict
from datetime import UTC, datetime, timedelta

from rowan.jobs.reminders import send_reminders
from tests.support.api_user import build_date

START = datetime(2027, 1, 11, 12, tzinfo=UTC)
RUN_COUNT = 365 * 24 * 4
# No run happens in this interval, which covers every zone's "in 3 days" reminder for Leo.
OUTAGE = (datetime(2027, 6, 20, tzinfo=UTC), datetime(2027, 6, 22, 18, tzinfo=UTC))
# Kiri has had the on-the-day reminder in Auckland, and then lives 31 October again in Honolulu.
MOVE_TIME = datetime(2027, 10, 31, 0, tzinfo=UTC)

TIME_ZONES = {
    "kiri": "Pacific/Auckland",
    "maya": "Asia/Kathmandu",
    "lucy": "Europe/London",
    "alex": "America/Los_Angeles",
}
# Rose's and Ida's birthdays fall on clock changes in Los Angeles and London.
BIRTHS = {
    "Rose": build_date(1937, 3, 14),
    "Leo": build_date(2020, 6, 24),
    "Ida": build_date(1977, 10, 31),
    "Max": build_date(2000, 1, 1),
}
# Times are in UTC.
EXPECTED_MESSAGES = {
    "kiri@example.com": [
        "03-10 20:00 Rose turns 90 in 3 days",
        "03-13 20:00 Rose turns 90 today",
        "06-22 21:00 Leo turns 7 tomorrow",
        "06-23 21:00 Leo turns 7 today",
        "10-27 20:00 Ida turns 50 in 3 days",
        "10-30 20:00 Ida turns 50 today",
        "12-29 19:00 Max turns 28 in 3 days",
        "01-01 19:00 Max turns 28 today",
    ],
    "maya@example.com": [
        "03-11 03:15 Rose turns 90 in 3 days",
        "03-14 03:15 Rose turns 90 today",
        "06-22 18:00 Leo turns 7 in 2 days",
        "06-24 03:15 Leo turns 7 today",
        "10-28 03:15 Ida turns 50 in 3 days",
        "10-31 03:15 Ida turns 50 today",
        "12-29 03:15 Max turns 28 in 3 days",
        "01-01 03:15 Max turns 28 today",
    ],
    "lucy@example.com": [
        "03-11 09:00 Rose turns 90 in 3 days",
        "03-14 09:00 Rose turns 90 today",
        "06-22 18:00 Leo turns 7 in 2 days",
        "06-24 08:00 Leo turns 7 today",
        "10-28 08:00 Ida turns 50 in 3 days",
        "10-31 09:00 Ida turns 50 today",
        "12-29 09:00 Max turns 28 in 3 days",
        "01-01 09:00 Max turns 28 today",
    ],
    "alex@example.com": [
        "03-11 17:00 Rose turns 90 in 3 days",
        "03-14 16:00 Rose turns 90 today",
        "06-22 18:00 Leo turns 7 in 2 days",
        "06-24 16:00 Leo turns 7 today",
        "10-28 16:00 Ida turns 50 in 3 days",
        "10-31 16:00 Ida turns 50 today",
        "12-29 17:00 Max turns 28 in 3 days",
        "01-01 17:00 Max turns 28 today",
    ],
}


def test_each_due_reminder_of_a_year_is_delivered_exactly_once(
    context, clock, smtp_sink, owner, circle_path, add_member, create_user
):
    owner.patch("/me", json={"email_on": False})
    for name, time_zone in TIME_ZONES.items():
        add_member(name, time_zone=time_zone)
    for name, birth in BIRTHS.items():
        owner.create_person(circle_path, name, birth=birth)
    messages = defaultdict(list)
    smtp_sink.on_message = lambda email: messages[email.to].append(
        f"{clock.now():%m-%d %H:%M} {email.subject}"
    )

    for run_index in range(RUN_COUNT):
        clock.current_time = START + timedelta(minutes=15 * run_index)
        if clock.now() == MOVE_TIME:
            create_user("kiri", time_zone="Pacific/Honolulu")
        if not OUTAGE[0] <= clock.now() < OUTAGE[1]:
            send_reminders(context)

    assert messages == EXPECTED_MESSAGES
