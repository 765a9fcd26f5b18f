"""The Recently deleted list. Each record type has its own restore route."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Result, SQLColumnExpression, func, or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer, can_edit_record
from rowan.domain.enums import StoryVisibility
from rowan.models.circle_record import CircleRecord
from rowan.models.date_event import DateEvent
from rowan.models.person import Person
from rowan.models.story import Story
from rowan.schemas.deleted_records import DeletedRecordRead, DeletedRecordType
from rowan.services.records import DELETED_RECORD_RETENTION


def list_deleted_records(session: Session, viewer: Viewer) -> list[DeletedRecordRead]:
    """List the most recently deleted first."""
    person_name = func.trim(Person.first_name + " " + func.coalesce(Person.last_name, ""))
    # Deleting a private story withdraws it from its viewers, so only its author sees it here.
    is_story_listed = or_(
        Story.visibility == StoryVisibility.CIRCLE, Story.created_by == viewer.user.id
    )
    is_date_listed = ~DateEvent.is_deleted_with_person
    records = [
        *_list_records(session, viewer, "person", Person, person_name, ~Person.is_placeholder),
        *_list_records(session, viewer, "date", DateEvent, DateEvent.title, is_date_listed),
        *_list_records(session, viewer, "story", Story, Story.title, is_story_listed),
    ]
    return sorted(records, key=lambda record: record.deleted_at, reverse=True)


def _list_records(
    session: Session,
    viewer: Viewer,
    record_type: DeletedRecordType,
    model: type[CircleRecord],
    title: SQLColumnExpression[str],
    is_listed: ColumnElement[bool],
) -> list[DeletedRecordRead]:
    rows: Result[UUID, str, datetime | None, UUID | None] = session.execute(
        select(model.id, title.label("title"), model.deleted_at, model.created_by)
        .where(
            model.circle_id == viewer.circle.id,
            model.deleted_at > viewer.now - DELETED_RECORD_RETENTION,
            is_listed,
        )
        .execution_options(include_deleted=True)
    )
    return [
        DeletedRecordRead(
            id=row.id,
            type=record_type,
            title=row.title,
            deleted_at=row.deleted_at,
            purge_at=row.deleted_at + DELETED_RECORD_RETENTION,
            can_restore=can_edit_record(viewer, row.created_by),
        )
        for row in rows
    ]
