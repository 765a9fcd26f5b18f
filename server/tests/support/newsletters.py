"""Shortcuts that arrange newsletters. The `clock` fixture starts on 11 January 2027."""

from datetime import UTC, datetime

from rowan.jobs.newsletters import send_newsletters
from tests.support.api_user import build_date

FEBRUARY_SEND_TIME = datetime(2027, 2, 1, 9, 0, tzinfo=UTC)


def run_newsletter_job(context, now=FEBRUARY_SEND_TIME):
    context.clock.current_time = now
    send_newsletters(context)


def create_quiz_people(user, circle_path):
    """Create three people who give an "oldest" question and a "birth month" question."""
    births = {"Rose": (1937, 3, 11), "David": (1960, 4, 2), "Anna": (1990, 6, 10)}
    return {
        name: user.create_person(circle_path, name, birth=build_date(*birth))
        for name, birth in births.items()
    }


def get_latest_issue(user, circle_path):
    summary = user.get_json(f"{circle_path}/newsletters")[0]
    return user.get_json(f"{circle_path}/newsletters/{summary['id']}")
