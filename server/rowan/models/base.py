"""The declarative base and the column types that Python annotations map to."""

import json
from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum
from functools import lru_cache
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Dialect, Enum, MetaData, Text, TypeDecorator, Uuid
from sqlalchemy.orm import DeclarativeBase

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision


class CachedUuid(Uuid[UUID]):
    """Parses each ID once. A family graph repeats an ID in every relation of that person."""

    def result_processor(
        self, dialect: Dialect, coltype: object
    ) -> Callable[[str | None], UUID | None]:
        return _parse_uuid


# Holds the IDs of a few large responses, in about 8 MB.
@lru_cache(maxsize=32_768)
def _parse_uuid(text: str | None) -> UUID | None:
    return None if text is None else UUID(text)


class UtcDateTime(TypeDecorator[datetime]):
    """SQLite drops the UTC offset, so values are stored in UTC and get it back on load."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class DateValueJson(TypeDecorator[DateValue]):
    impl = Text
    cache_ok = True

    def process_bind_param(self, value: DateValue | None, dialect: Dialect) -> str | None:
        return None if value is None else _format_date_value(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> DateValue | None:
        return None if value is None else _parse_date_value(value)


# DateValue is immutable, and these conversions dominate a large import and a large People list.
@lru_cache(maxsize=20_000)
def _format_date_value(value: DateValue) -> str:
    parts = {"year": value.year, "month": value.month, "day": value.day}
    return json.dumps({"precision": value.precision, **parts})


@lru_cache(maxsize=20_000)
def _parse_date_value(text: str) -> DateValue:
    parts = json.loads(text)
    return DateValue(DatePrecision(parts["precision"]), parts["year"], parts["month"], parts["day"])


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    # Alembic's batch mode can alter only named constraints.
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        UUID: CachedUuid,
        datetime: UtcDateTime,
        DateValue: DateValueJson,
        StrEnum: Enum(StrEnum, native_enum=False, length=20, values_callable=_list_enum_values),
    }
