from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.enums import RelationQualifier, RelationType
from rowan.domain.relation_rules import RelationLink
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord


class Relation(CircleRecord, Base):
    """For type=parent, from_person is the parent. Soft-deleted only together with a person."""

    __tablename__ = "relations"

    from_person: Mapped[UUID] = mapped_column(
        ForeignKey("people.id", ondelete="CASCADE"), index=True
    )
    to_person: Mapped[UUID] = mapped_column(ForeignKey("people.id", ondelete="CASCADE"), index=True)
    type: Mapped[RelationType]
    qualifier: Mapped[RelationQualifier]
    # Set on every parent relation of a twin.
    twin_group: Mapped[UUID | None]

    def to_link(self) -> RelationLink:
        return RelationLink(
            self.from_person, self.to_person, self.type, self.qualifier, self.twin_group
        )
