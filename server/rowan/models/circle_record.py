from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column


def build_deleted_records_index(table_name: str) -> Index:
    """A partial index, so that Recently deleted and the purge read only deleted rows."""
    return Index(
        f"ix_{table_name}_deleted",
        "circle_id",
        "deleted_at",
        sqlite_where=text("deleted_at IS NOT NULL"),
    )


class CircleRecord:
    """Columns of every record that members create and edit together."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    circle_id: Mapped[UUID] = mapped_column(
        ForeignKey("circles.id", ondelete="CASCADE"), index=True, sort_order=-1
    )
    # None after the creator deletes their account.
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(default=1)
    deleted_at: Mapped[datetime | None] = mapped_column()

    def mark_updated(self, now: datetime) -> None:
        self.updated_at = now
        self.version += 1
