"""Everything that a user may read. The session's row rules leave out the rest."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from rowan.domain.enums import StoryVisibility
from rowan.domain.questions import QuestionStatus
from rowan.models.circle import Circle, Membership
from rowan.models.date_event import DateEvent, DateMute
from rowan.models.newsletter import Newsletter
from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.question import AskedQuestion
from rowan.models.relation import Relation
from rowan.models.story import Story, StoryPerson, StoryViewer
from rowan.models.user import User
from rowan.schemas.export import (
    ExportedCircle,
    ExportedDateEvent,
    ExportedNewsletter,
    ExportedPerson,
    ExportedQuestion,
    ExportedRelation,
    ExportedStory,
    ExportedUser,
    UserExport,
)
from rowan.services.members import list_members
from rowan.services.records import RecordT
from rowan.translation import translate


def build_export(session: Session, user: User, now: datetime) -> UserExport:
    circles = session.scalars(
        select(Circle)
        .join(Membership, Membership.circle_id == Circle.id)
        .where(Membership.user_id == user.id)
        .order_by(Membership.joined_at)
    ).all()
    return UserExport(
        exported_at=now,
        user=ExportedUser.model_validate(user),
        circles=[_export_circle(session, user, circle) for circle in circles],
    )


def _export_circle(session: Session, user: User, circle: Circle) -> ExportedCircle:
    people = _load_records(session, Person, circle)
    relations = _load_records(session, Relation, circle)
    dates = _export_dates(session, user, circle)
    stories = _export_stories(session, circle)
    return ExportedCircle(
        id=circle.id,
        name=circle.name,
        type=circle.type,
        country=circle.country,
        region=circle.region,
        holidays_on=circle.holidays_on,
        members=list_members(session, circle.id),
        people=[ExportedPerson.model_validate(person) for person in people],
        relations=[ExportedRelation.model_validate(relation) for relation in relations],
        dates=dates,
        stories=stories,
        questions=_export_questions(session, user, circle),
        newsletters=_export_newsletters(session, circle, dates, stories),
    )


def _export_dates(session: Session, user: User, circle: Circle) -> list[ExportedDateEvent]:
    muted_ids = set(session.scalars(select(DateMute.event_id).where(DateMute.user_id == user.id)))
    events = _load_records(session, DateEvent, circle)
    exported_events = [ExportedDateEvent.model_validate(event) for event in events]
    for event in exported_events:
        event.is_muted = event.id in muted_ids
    return exported_events


def _export_stories(session: Session, circle: Circle) -> list[ExportedStory]:
    person_ids = _group_by_story(
        session, circle, select(StoryPerson.story_id, Person.id).join_from(StoryPerson, Person)
    )
    viewer_ids = _group_by_story(session, circle, select(StoryViewer.story_id, StoryViewer.user_id))
    photo_ids = _group_by_story(
        session, circle, select(Photo.story_id, Photo.id).order_by(Photo.position)
    )
    stories = _load_records(session, Story, circle)
    exported_stories = [ExportedStory.model_validate(story) for story in stories]
    for story in exported_stories:
        story.person_ids = person_ids[story.id]
        story.viewer_ids = viewer_ids[story.id]
        story.photo_ids = photo_ids[story.id]
    return exported_stories


def _export_questions(session: Session, user: User, circle: Circle) -> list[ExportedQuestion]:
    # The row rules apply to the joins, which drops deleted people and unreadable answers.
    questions = session.scalars(
        select(AskedQuestion)
        .join(Person, Person.id == AskedQuestion.person_id)
        .outerjoin(Story, Story.id == AskedQuestion.story_id)
        .where(
            AskedQuestion.circle_id == circle.id,
            or_(AskedQuestion.status == QuestionStatus.SKIPPED, Story.id.is_not(None)),
        )
        .order_by(AskedQuestion.person_id, AskedQuestion.question_id)
    )
    return [
        ExportedQuestion(
            person_id=question.person_id,
            question_id=question.question_id,
            text=translate(user.locale, f"questions.{question.question_id}"),
            status=question.status,
            story_id=question.story_id,
        )
        for question in questions
    ]


def _export_newsletters(
    session: Session, circle: Circle, dates: list[ExportedDateEvent], stories: list[ExportedStory]
) -> list[ExportedNewsletter]:
    """As in the archive, an issue omits records that have since been deleted or made private."""
    event_ids = {event.id for event in dates}
    story_ids = {story.id for story in stories if story.visibility == StoryVisibility.CIRCLE}
    newsletters = session.scalars(
        select(Newsletter)
        .where(Newsletter.circle_id == circle.id, ~Newsletter.is_empty)
        .order_by(Newsletter.month)
    )
    return [
        ExportedNewsletter(
            id=newsletter.id,
            month=newsletter.month,
            birthday_event_ids=_filter_ids(newsletter.content["birthday_event_ids"], event_ids),
            story_ids=_filter_ids(newsletter.content["story_ids"], story_ids),
        )
        for newsletter in newsletters
    ]


def _filter_ids(stored_ids: list[str], exported_ids: set[UUID]) -> list[UUID]:
    return [record_id for record_id in map(UUID, stored_ids) if record_id in exported_ids]


def _load_records(session: Session, model: type[RecordT], circle: Circle) -> Sequence[RecordT]:
    statement = select(model).where(model.circle_id == circle.id).order_by(model.created_at)
    return session.scalars(statement).all()


def _group_by_story(
    session: Session, circle: Circle, links: Select[Any, UUID]
) -> defaultdict[UUID, list[UUID]]:
    """Run `links`, which selects (story ID, linked ID), for the circle's readable stories."""
    circle_story_ids = select(Story.id).where(Story.circle_id == circle.id)
    story_id_column = links.selected_columns[0]
    linked_ids = defaultdict(list)
    for story_id, linked_id in session.execute(links.where(story_id_column.in_(circle_story_ids))):
        linked_ids[story_id].append(linked_id)
    return linked_ids
