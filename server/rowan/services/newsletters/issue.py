"""Turns a newsletter's IDs into today's records, and those into one reader's issue."""

import textwrap
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from rowan.domain.enums import DateKind, Locale, StoryVisibility
from rowan.domain.occurrences import Occurrence, compute_occurrences
from rowan.models.date_event import DateEvent
from rowan.models.newsletter import Newsletter
from rowan.models.story import Story
from rowan.models.user import User
from rowan.schemas.newsletters import NewsletterBirthday, NewsletterRead, NewsletterStory
from rowan.services.newsletters.quiz import Quiz, load_quiz, render_quiz
from rowan.services.occurrence_wording import describe_occurrence
from rowan.services.occurrences import load_events
from rowan.translation import get_babel_locale

# Mail clients truncate long messages, Gmail from 102 kB.
MAX_LISTED_BIRTHDAYS = 30
MAX_LISTED_STORIES = 12
EXCERPT_LENGTH = 150

# The row rules alone would show a private story to its own readers.
IS_CIRCLE_STORY = Story.visibility == StoryVisibility.CIRCLE


@dataclass(frozen=True)
class IssueContent:
    """What is the same for every reader."""

    newsletter: Newsletter
    birthdays: list[Occurrence]
    listed_stories: list[NewsletterStory]
    story_count: int
    quiz: Quiz

    @property
    def is_empty(self) -> bool:
        return not (self.birthdays or self.story_count or self.quiz.questions)


def load_birthdays(
    session: Session, first_day: date, event_criterion: ColumnElement[bool]
) -> list[Occurrence]:
    """Return the birthdays of living people in the month that starts on `first_day`."""
    events = load_events(session, event_criterion, DateEvent.kind == DateKind.BIRTHDAY)
    last_day = first_day + relativedelta(months=1, days=-1)
    # A birthday has no time of day, so the time zone has no effect.
    occurrences = compute_occurrences(events, first_day, last_day, ZoneInfo("UTC"))
    return [occurrence for occurrence in occurrences if not occurrence.is_remembrance]


def load_issue_content(session: Session, newsletter: Newsletter, today: date) -> IssueContent:
    event_ids = [UUID(event_id) for event_id in newsletter.content["birthday_event_ids"]]
    story_ids = [UUID(story_id) for story_id in newsletter.content["story_ids"]]
    is_issue_story = and_(Story.id.in_(story_ids), IS_CIRCLE_STORY)
    return IssueContent(
        newsletter=newsletter,
        birthdays=load_birthdays(session, newsletter.first_day, DateEvent.id.in_(event_ids)),
        listed_stories=_load_listed_stories(session, is_issue_story),
        story_count=session.execute(
            select(func.count(Story.id)).where(is_issue_story)
        ).scalar_one(),
        quiz=load_quiz(session, newsletter, today),
    )


def render_issue(
    content: IssueContent,
    locale: Locale,
    kinship_labels: dict[UUID, str],
    chosen_options: dict[int, int],
) -> NewsletterRead:
    birthdays = [
        NewsletterBirthday(
            person_id=person.id,
            date=occurrence.date,
            label=describe_occurrence(occurrence, locale).label,
            detail=_format_birthday_detail(occurrence.date, kinship_labels.get(person.id), locale),
        )
        for occurrence in content.birthdays[:MAX_LISTED_BIRTHDAYS]
        if (person := occurrence.event.person)
    ]
    return NewsletterRead(
        id=content.newsletter.id,
        month=content.newsletter.month,
        birthdays=birthdays,
        birthday_count=len(content.birthdays),
        stories=content.listed_stories,
        story_count=content.story_count,
        quiz=render_quiz(content.quiz, locale, chosen_options),
    )


def _load_listed_stories(
    session: Session, is_issue_story: ColumnElement[bool]
) -> list[NewsletterStory]:
    opening = func.substr(Story.body, 1, 2 * EXCERPT_LENGTH).label("opening")
    rows = session.execute(
        select(Story.id, Story.title, opening, User.display_name)
        .outerjoin(User, User.id == Story.created_by)
        .where(is_issue_story)
        .order_by(Story.created_at.desc(), Story.id.desc())
        .limit(MAX_LISTED_STORIES)
    )
    return [
        NewsletterStory(
            id=row.id,
            title=row.title,
            excerpt=_build_excerpt(row.opening),
            author_name=row.display_name,
        )
        for row in rows
    ]


def _build_excerpt(text: str) -> str:
    excerpt = textwrap.shorten(text, EXCERPT_LENGTH, placeholder="…")
    return excerpt.rstrip("….,;:— ") + "…" if excerpt.endswith("…") else excerpt


def _format_birthday_detail(day: date, kinship_label: str | None, locale: Locale) -> str:
    weekday = format_date(day, "EEEE", locale=get_babel_locale(locale)).capitalize()
    return f"{weekday} · {kinship_label}" if kinship_label else weekday
