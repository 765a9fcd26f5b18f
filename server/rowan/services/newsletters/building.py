"""Chooses what goes into an issue."""

from dataclasses import asdict
from datetime import UTC, date, datetime, time
from random import Random
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.quiz import generate_quiz
from rowan.models.date_event import DateEvent
from rowan.models.newsletter import Newsletter, NewsletterContent
from rowan.models.story import Story
from rowan.services.newsletters.issue import IS_CIRCLE_STORY, load_birthdays
from rowan.services.newsletters.quiz import load_quiz_people


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def build_newsletter(
    session: Session, circle_id: UUID, first_day: date, now: datetime
) -> Newsletter:
    """Return the unsaved issue of the month that starts on `first_day`."""
    month = format_month(first_day)
    birthdays = load_birthdays(session, first_day, DateEvent.circle_id == circle_id)
    story_ids = _list_story_ids(session, circle_id, first_day)
    people = load_quiz_people(session, circle_id, now.date())
    quiz = generate_quiz(list(people.values()), first_day.month, Random(f"{circle_id}:{month}"))
    return Newsletter(
        circle_id=circle_id,
        month=month,
        content=NewsletterContent(
            birthday_event_ids=[str(occurrence.event.id) for occurrence in birthdays],
            story_ids=[str(story_id) for story_id in story_ids],
        ),
        quiz=[asdict(question) for question in quiz],
        is_empty=not (birthdays or story_ids or quiz),
        created_at=now,
    )


def _list_story_ids(session: Session, circle_id: UUID, first_day: date) -> list[UUID]:
    """Return the circle-visible stories written in the previous UTC month."""
    end_time = datetime.combine(first_day, time.min, UTC)
    start_time = end_time - relativedelta(months=1)
    # East of UTC+9, the previous issue was built before its own UTC month had begun.
    previous_build_time = session.scalar(
        select(Newsletter.created_at).where(
            Newsletter.circle_id == circle_id, Newsletter.month == format_month(start_time)
        )
    )
    if previous_build_time is not None:
        start_time = min(start_time, previous_build_time)
    return list(
        session.scalars(
            select(Story.id).where(
                Story.circle_id == circle_id,
                IS_CIRCLE_STORY,
                Story.created_at >= start_time,
                Story.created_at < end_time,
            )
        )
    )
