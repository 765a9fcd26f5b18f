"""Row rules. SQLite has no row-level security, so they are criteria on every ORM query.

A statement opts out with `.execution_options(include_deleted=True)` or `include_private=True`.
"""

from uuid import UUID

from sqlalchemy import Engine, event, or_, select
from sqlalchemy.orm import ORMExecuteState, Session, with_loader_criteria
from sqlalchemy.orm.interfaces import ORMOption

from rowan.domain.enums import StoryVisibility
from rowan.models.circle_record import CircleRecord
from rowan.models.story import Story, StoryViewer

_NOT_DELETED = with_loader_criteria(
    CircleRecord, lambda record: record.deleted_at.is_(None), include_aliases=True
)


class ViewerSession(Session):
    """A session for one viewer. Identity-map hits skip the criteria, so viewers never share one."""

    def __init__(self, engine: Engine, viewer_id: UUID | None) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.info["visibility_criteria"] = build_visibility_criteria(viewer_id)


def build_visibility_criteria(viewer_id: UUID | None) -> list[ORMOption]:
    is_readable = Story.visibility == StoryVisibility.CIRCLE
    if viewer_id is not None:
        shared_story_ids = select(StoryViewer.story_id).where(StoryViewer.user_id == viewer_id)
        is_readable = or_(
            is_readable, Story.created_by == viewer_id, Story.id.in_(shared_story_ids)
        )
    return [with_loader_criteria(Story, is_readable, include_aliases=True)]


@event.listens_for(ViewerSession, "do_orm_execute")
def _apply_row_rules(state: ORMExecuteState) -> None:
    if state.is_insert or state.is_column_load or state.is_relationship_load:
        return
    if not state.execution_options.get("include_deleted"):
        state.statement = state.statement.options(_NOT_DELETED)
    if not state.execution_options.get("include_private"):
        state.statement = state.statement.options(*state.session.info["visibility_criteria"])
