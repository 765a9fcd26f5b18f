"""Everything that a user may read. The session's row rules leave out the rest."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from rowan.models.circle import Circle, Membership
from rowan.models.date_event import DateEvent, DateMute
from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.relation import Relation
from rowan.models.story import Story, StoryPerson, StoryViewer
from rowan.models.user import User
from rowan.schemas.export import (
    ExportedCircle,
    ExportedDateEvent,
    ExportedPerson,
    ExportedRelation,
    ExportedStory,
    ExportedUser,
    UserExport,
)
from rowan.services.members import list_members
from rowan.services.records import RecordT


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
        dates=_export_dates(session, user, circle),
        stories=_export_stories(session, circle),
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
