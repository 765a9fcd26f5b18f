"""Stores, finds and expires Import rows."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.domain.imports.records import ParsedImport
from rowan.errors import NotFoundError
from rowan.models.imports import Import
from rowan.schemas.imports import ImportResult
from rowan.services.records import DELETED_RECORD_RETENTION

PREVIEW_RETENTION = timedelta(days=1)
_MAX_LISTED_IMPORTS = 10


@dataclass(frozen=True, slots=True)
class FilledFields:
    # The person's version after the import. A higher one means an edit since.
    version: int
    field_names: list[str]


@dataclass(frozen=True, slots=True)
class ImportChanges:
    """What a commit wrote, and therefore what an undo reverts."""

    committed_at: datetime
    person_ids: set[UUID]
    relation_ids: set[UUID]
    filled_fields: dict[UUID, FilledFields]
    # The source key that the commit recorded for each person who already existed.
    linked_source_keys: dict[UUID, str]


parsed_import_adapter = TypeAdapter(ParsedImport)
import_changes_adapter = TypeAdapter(ImportChanges)


def get_import(session: Session, viewer: Viewer, import_id: UUID) -> Import:
    """An import holds data that is not in the circle yet, so only its creator finds it."""
    record = session.scalar(
        select(Import).where(
            Import.id == import_id,
            Import.circle_id == viewer.circle.id,
            Import.created_by == viewer.user.id,
        )
    )
    if record is None:
        raise NotFoundError("Import", code="import_not_found")
    return record


def list_undoable_imports(session: Session, viewer: Viewer) -> list[ImportResult]:
    results = session.scalars(
        select(Import.result_json)
        .where(
            Import.circle_id == viewer.circle.id,
            Import.created_by == viewer.user.id,
            Import.undone_at.is_(None),
            Import.committed_at.is_not(None),
        )
        .order_by(Import.committed_at.desc())
        .limit(_MAX_LISTED_IMPORTS)
    )
    return [ImportResult.model_validate_json(result) for result in results if result]


def delete_expired_previews(session: Session, now: datetime) -> None:
    """Delete previews that were never committed, and imports too old to undo."""
    is_expired_preview = Import.committed_at.is_(None) & (
        Import.created_at < now - PREVIEW_RETENTION
    )
    is_expired_commit = Import.committed_at < now - DELETED_RECORD_RETENTION
    session.execute(delete(Import).where(or_(is_expired_preview, is_expired_commit)))
