from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.date_value import DateValue
from rowan.domain.enums import Gender
from rowan.models.base import Base
from rowan.models.circle_record import CircleRecord, build_deleted_records_index


class Person(CircleRecord, Base):
    __tablename__ = "people"
    __table_args__ = (build_deleted_records_index(__tablename__),)

    # Empty for a placeholder and for an imported person whose first name is unknown.
    first_name: Mapped[str]
    middle_name: Mapped[str | None]
    last_name: Mapped[str | None]
    birth_last_name: Mapped[str | None]
    gender: Mapped[Gender | None]
    birth: Mapped[DateValue | None]
    death: Mapped[DateValue | None]
    # Only the explicit flag; domain.lifespan.is_person_deceased also considers the dates.
    is_deceased: Mapped[bool] = mapped_column(default=False)
    remembrance_on: Mapped[bool] = mapped_column(default=False)
    phone: Mapped[str | None]
    # The portrait. Not a foreign key, because photos.person_id already references this table.
    photo_id: Mapped[UUID | None]
    # An unknown parent who links siblings: drawn in the tree, absent from lists.
    is_placeholder: Mapped[bool] = mapped_column(default=False)
