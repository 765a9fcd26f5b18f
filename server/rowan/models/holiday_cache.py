from datetime import datetime

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from rowan.domain.enums import Locale
from rowan.models.base import Base


class HolidayCache(Base):
    __tablename__ = "holiday_cache"

    country: Mapped[str] = mapped_column(String(2), primary_key=True)
    # Empty for the holidays of the whole country.
    region: Mapped[str] = mapped_column(primary_key=True)
    locale: Mapped[Locale] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    # Each item is {date, name}.
    items: Mapped[list[dict[str, str]]] = mapped_column(JSON)
    # An upgrade of the holidays package brings new holidays, so it invalidates the row.
    package_version: Mapped[str]
    fetched_at: Mapped[datetime]
