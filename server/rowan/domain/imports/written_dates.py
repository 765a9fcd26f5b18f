"""Dates as people and spreadsheets write them. An ambiguous day and month is never guessed."""

import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import replace
from datetime import date, datetime, timedelta
from enum import StrEnum
from functools import cache
from typing import TYPE_CHECKING

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision
from rowan.domain.lifespan import MAX_LIVING_AGE

if TYPE_CHECKING:
    from dateparser.date import DateDataParser

_MAX_DATE_LENGTH = 50
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_LEAP_YEAR_START = datetime(2000, 1, 1)  # noqa: DTZ001 (calendar dates have no time zone)

_SEPARATOR = r" ?[-./ ] ?"
_SUFFIX = re.compile(r"([T ]\d{1,2}:\d\d.*| ?(г\.? ?р|года|год|г)\.?|\.)$", re.IGNORECASE)
_APPROXIMATE_YEAR = re.compile(
    r"(?:~|≈|c|ca|circa|abt|about|around|ок|около|примерно)\.? ?(\d{4})", re.IGNORECASE
)
_YEAR_FIRST = re.compile(rf"(\d{{4}})(?:{_SEPARATOR}(\d\d?)(?:{_SEPARATOR}(\d\d?))?)?")
_COMPACT = re.compile(r"(\d{4})(\d\d)(\d\d)")
_ISO_YEARLESS = re.compile(r"--(\d\d)-?(\d\d)")
_MONTH_AND_YEAR = re.compile(rf"(\d\d?){_SEPARATOR}(\d{{4}})")
_YEAR_LAST = re.compile(rf"(\d\d?){_SEPARATOR}(\d\d?)(?:{_SEPARATOR}(\d{{4}}|\d\d))?")
_SERIAL_NUMBER = re.compile(r"\d{5}")
_RUSSIAN_ORDINAL_ENDING = re.compile(r"(?<=\d)-?(?:о?е|о?го)\b")
_FULL_YEAR = re.compile(r"\d{4}")
_LETTERS = re.compile(r"[^\W\d]{3}")


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class AmbiguousDateError(ValueError):
    """Both orders of day and month give a valid date."""


def infer_date_order(texts: Iterable[str], today: date) -> DateOrder | None:
    """Return the order that `texts` prove, or None if they prove neither or both."""
    proven_orders: set[DateOrder] = set()
    for text in texts:
        candidates = _parse_in_both_orders(_remove_suffix(text), today)
        if len(candidates) == 1:
            proven_orders.update(candidates)
    return proven_orders.pop() if len(proven_orders) == 1 else None


def parse_written_date(text: str, order: DateOrder | None, today: date) -> DateValue:
    """Raise AmbiguousDateError if `text` needs an `order`, and ValueError if it is no date."""
    text = _remove_suffix(text)
    if len(text) > _MAX_DATE_LENGTH:
        raise ValueError(f"text is longer than {_MAX_DATE_LENGTH} characters")
    if match := _APPROXIMATE_YEAR.fullmatch(text):
        return DateValue(DatePrecision.APPROX_YEAR, int(match[1]))
    if match := _YEAR_FIRST.fullmatch(text) or _COMPACT.fullmatch(text):
        return build_date_value(*(int(part) if part else None for part in match.groups()))
    if match := _ISO_YEARLESS.fullmatch(text):
        return build_date_value(None, int(match[1]), int(match[2]))
    if match := _MONTH_AND_YEAR.fullmatch(text):
        return build_date_value(int(match[2]), int(match[1]), None)
    if _SERIAL_NUMBER.fullmatch(text):
        return DateValue.from_date(_SPREADSHEET_EPOCH + timedelta(days=int(text)))
    if _LETTERS.search(text):
        return _parse_with_month_name(text, today)
    return _choose_candidate(text, order, today)


def is_century_ambiguous(text: str, value: DateValue, today: date) -> bool:
    """Return True if a two-digit year also fits a living person born a century earlier."""
    if value.year is None or _FULL_YEAR.search(text):
        return False
    return today.year - value.year + 100 <= MAX_LIVING_AGE


def build_date_value(year: int | None, month: int | None, day: int | None) -> DateValue:
    if day is not None:
        return DateValue(DatePrecision.DAY, year, month, day)
    if month is not None:
        return DateValue(DatePrecision.MONTH, year, month)
    return DateValue(DatePrecision.YEAR, year)


def _remove_suffix(text: str) -> str:
    """Remove a time of day, «г.» or a final dot."""
    return _SUFFIX.sub("", text)


def _choose_candidate(text: str, order: DateOrder | None, today: date) -> DateValue:
    candidates = _parse_in_both_orders(text, today)
    distinct_values = set(candidates.values())
    if not distinct_values:
        raise ValueError(f"{text!r} is not a date")
    if len(distinct_values) == 1:
        return distinct_values.pop()
    if order is None:
        raise AmbiguousDateError(f"{text!r} is valid in both orders of day and month")
    return candidates[order]


def _parse_in_both_orders(text: str, today: date) -> dict[DateOrder, DateValue]:
    match = _YEAR_LAST.fullmatch(text)
    if match is None:
        return {}
    first, second = int(match[1]), int(match[2])
    months_and_days = {DateOrder.DAY_FIRST: (second, first), DateOrder.MONTH_FIRST: (first, second)}
    candidates = {}
    for order, (month, day) in months_and_days.items():
        with suppress(ValueError):
            if match[3] and len(match[3]) == 2:
                value = build_date_value(2000 + int(match[3]), month, day)
                candidates[order] = _move_to_past_century(value, today)
            else:
                year = int(match[3]) if match[3] else None
                candidates[order] = build_date_value(year, month, day)
    return candidates


def _move_to_past_century(value: DateValue, today: date) -> DateValue:
    """A two-digit year means its latest occurrence that is not in the future."""
    if value.year is not None and DateValue.from_date(today).is_before(value):
        return replace(value, year=value.year - 100)
    return value


def _parse_with_month_name(text: str, today: date) -> DateValue:
    result = _get_date_parser().get_date_data(_RUSSIAN_ORDINAL_ENDING.sub("", text))
    if result.date_obj is None or "month" not in result.parts:
        raise ValueError(f"{text!r} is not a date")
    value = build_date_value(
        result.date_obj.year if "year" in result.parts else None,
        result.date_obj.month,
        result.date_obj.day if "day" in result.parts else None,
    )
    return value if _FULL_YEAR.search(text) else _move_to_past_century(value, today)


@cache
def _get_date_parser() -> "DateDataParser":
    # Imported on first use: it adds 20 MB and 0.4 s to a server that may never need it.
    from dateparser.date import DateDataParser

    return DateDataParser(
        languages=["en", "ru"],
        settings={"PARSERS": ["absolute-time"], "RELATIVE_BASE": _LEAP_YEAR_START},
    )
