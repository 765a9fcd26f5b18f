"""A calendar date that may be only partly known. It never passes through a time zone."""

from dataclasses import dataclass
from datetime import date

from rowan.domain.enums import DatePrecision

# A leap year, so that 29 February is valid in a date with no year.
_YEAR_FOR_YEARLESS_DATES = 2000

_ALLOWED_PARTS = {
    DatePrecision.DAY: [{"year", "month", "day"}, {"month", "day"}],
    DatePrecision.MONTH: [{"year", "month"}],
    DatePrecision.YEAR: [{"year"}],
    DatePrecision.APPROX_YEAR: [{"year"}],
}


@dataclass(frozen=True, slots=True)
class DateValue:
    """Construction raises ValueError unless the parts match the precision and form a date."""

    precision: DatePrecision
    year: int | None = None
    month: int | None = None
    day: int | None = None

    def __post_init__(self) -> None:
        parts = {"year": self.year, "month": self.month, "day": self.day}
        known_parts = {name: value for name, value in parts.items() if value is not None}
        if set(known_parts) not in _ALLOWED_PARTS[self.precision]:
            raise ValueError(f"precision={self.precision} does not match parts {known_parts}")
        try:
            date(**{"year": _YEAR_FOR_YEARLESS_DATES, "month": 1, "day": 1, **known_parts})
        except (ValueError, OverflowError) as error:
            raise ValueError(f"{known_parts} is not a calendar date") from error

    @classmethod
    def from_date(cls, value: date) -> "DateValue":
        return cls(DatePrecision.DAY, value.year, value.month, value.day)

    def is_before(self, other: "DateValue") -> bool:
        """Return True only if the parts known in both values prove the order."""
        for own_part, other_part in (
            (self.year, other.year),
            (self.month, other.month),
            (self.day, other.day),
        ):
            if own_part is None or other_part is None:
                return False
            if own_part != other_part:
                return own_part < other_part
        return False
