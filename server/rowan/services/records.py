"""Lookup, idempotent creation and versioned updates for every CircleRecord."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.errors import ConflictError, InvalidFieldError, NotFoundError
from rowan.models.circle_record import CircleRecord

DELETED_RECORD_RETENTION = timedelta(days=30)

RecordT = TypeVar("RecordT", bound=CircleRecord)


def get_record(session: Session, viewer: Viewer, model: type[RecordT], record_id: UUID) -> RecordT:
    """Load a record named in a path. One from another circle is not found."""
    record = session.scalar(
        select(model).where(model.id == record_id, model.circle_id == viewer.circle.id)
    )
    if record is None:
        raise NotFoundError(model.__name__)
    return record


def get_deleted_record(
    session: Session, viewer: Viewer, model: type[RecordT], record_id: UUID
) -> RecordT:
    """Load a soft-deleted record that can still be restored."""
    record = session.scalar(
        select(model)
        .where(
            model.id == record_id,
            model.circle_id == viewer.circle.id,
            model.deleted_at > viewer.now - DELETED_RECORD_RETENTION,
        )
        .execution_options(include_deleted=True)
    )
    if record is None:
        raise NotFoundError(f"Deleted {model.__name__}")
    return record


def require_record_ids(
    session: Session,
    viewer: Viewer,
    model: type[CircleRecord],
    record_ids: Collection[UUID],
    *,
    field: str,
) -> None:
    """Check IDs from a request body: raise a 422 on `field` unless all are in the circle."""
    unique_ids = set(record_ids)
    found_count = session.scalar(
        select(func.count(model.id)).where(
            model.id.in_(unique_ids), model.circle_id == viewer.circle.id
        )
    )
    if found_count != len(unique_ids):
        raise InvalidFieldError(
            field, "not_found", f"{field} names a {model.__name__} that is not in this circle."
        )


def find_replayed_record(
    session: Session, viewer: Viewer, model: type[RecordT], record_id: UUID | None
) -> RecordT | None:
    """Return the record that an earlier attempt of this create request stored, if any."""
    if record_id is None:
        return None
    record = session.scalar(
        select(model)
        .where(model.id == record_id)
        .execution_options(include_deleted=True, include_private=True)
    )
    if record is None:
        return None
    is_replay = record.circle_id == viewer.circle.id and record.created_by == viewer.user.id
    if not is_replay or record.deleted_at is not None:
        raise ConflictError("id_conflict", f"id={record_id} is already in use.")
    return record


def build_record_values(viewer: Viewer, record_id: UUID | None = None) -> dict[str, Any]:
    """Return the CircleRecord column values of a record that `viewer` creates."""
    return {
        "id": record_id or uuid4(),
        "circle_id": viewer.circle.id,
        "created_by": viewer.user.id,
        "created_at": viewer.now,
        "updated_at": viewer.now,
        "version": 1,
    }


def require_current_version(record: CircleRecord, version: int | None) -> None:
    if version is not None and version != record.version:
        raise ConflictError(
            "stale_version", f"version={version} is stale; the current version is {record.version}."
        )
