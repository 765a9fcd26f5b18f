from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.imports.records import ImportSource
from rowan.models.base import Base


class Import(Base):
    """A preview until committed_at is set, and afterwards the record of what can be undone."""

    __tablename__ = "imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True
    )
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source: Mapped[ImportSource]
    created_at: Mapped[datetime]
    committed_at: Mapped[datetime | None]
    undone_at: Mapped[datetime | None]
    # JSON of the ImportResult, which also answers a repeated commit request.
    result_json: Mapped[str | None]
    # JSON of the ParsedImport before the commit, and of the ImportChanges after it.
    payload_json: Mapped[bytes] = mapped_column(deferred=True)


class PersonSource(Base):
    """The imported record that a person came from, so that a repeated import adds nobody."""

    __tablename__ = "person_sources"

    id: Mapped[int] = mapped_column(primary_key=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("people.id", ondelete="CASCADE"), index=True)
    source_key: Mapped[str]
