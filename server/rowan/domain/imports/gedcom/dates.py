"""Converts between GEDCOM date values and DateValue."""

import re
from datetime import date
from functools import lru_cache

from convertdate import french_republican, gregorian, hebrew, julian
from ged4py import date as gedcom_date
from ged4py.calendar import MONTHS_GREG, CalendarDate, CalendarType

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision
from rowan.domain.imports.gedcom.lines import Line, get_sub_text
from rowan.domain.imports.records import ImportProblem, ProblemCode
from rowan.domain.imports.written_dates import build_date_value, parse_written_date

_MAX_DATE_LENGTH = 200
# Spellings that exporters use, and the GEDCOM 5.5.1 form that ged4py reads.
_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"^(ABOUT|ABT|CIRCA|CA|C|ОКОЛО|ОК)\b\.? ?", "ABT "),
        (r"^(BEF|AFT|BET|EST|CAL)[A-Z]*\.? ?", r"\1 "),
        (r"(?<!#D)\b(JULIAN|GREGORIAN|HEBREW) ", r"@#D\1@ "),
        (r"\bFRENCH_R ", "@#DFRENCH R@ "),
        (rf"\b({'|'.join(MONTHS_GREG)})[A-Z]*\.?", r"\1"),
        (r"^(\d{3,4})/\d{2,4}$", r"ABT \1"),
    )
]
# "12 FEB 1699/00": the year began on 25 March, so today's numbering gives the second year.
_DUAL_YEAR = re.compile(r"\b((?:JAN|FEB|MAR) )?(\d{3,4})/\d{1,4}\b(?![/.-])")
# ged4py reads "3/1990" as the year 3, and "MAR 5" as March of the year 5.
_SHORT_YEAR = re.compile(r"(\d\d?/\d+|[A-Z]{3} \d\d?)")
_APPROXIMATE_VALUES = (
    gedcom_date.DateValueAbout,
    gedcom_date.DateValueAfter,
    gedcom_date.DateValueBefore,
    gedcom_date.DateValueCalculated,
    gedcom_date.DateValueEstimated,
    gedcom_date.DateValueFrom,
    gedcom_date.DateValueTo,
)


def read_event_date(
    event: Line, name: str, today: date, problems: list[ImportProblem]
) -> DateValue | None:
    """Return the date of `event`. For an invalid one, append a problem about `name`."""
    text = get_sub_text(event, "DATE") or get_sub_text(event.get_sub_line("DATE"), "PHRASE")
    if not text:
        return None
    try:
        return parse_gedcom_date(text[:_MAX_DATE_LENGTH], today)
    except (ValueError, OverflowError):
        problems.append(ImportProblem(ProblemCode.INVALID_DATE, name, text))
        return None


# A genealogy repeats many dates, above all bare years.
@lru_cache(maxsize=4096)
def parse_gedcom_date(text: str, today: date) -> DateValue:
    """Raise ValueError if `text` is not a date in the Common Era."""
    normalized = _normalize_date(text)
    if _SHORT_YEAR.fullmatch(normalized):
        return parse_written_date(text, None, today)

    value = gedcom_date.DateValue.parse(normalized)
    if isinstance(value, gedcom_date.DateValueSimple | gedcom_date.DateValueInterpreted):
        return _convert_calendar_date(value.date)
    if isinstance(value, _APPROXIMATE_VALUES):
        return DateValue(DatePrecision.APPROX_YEAR, _convert_year(value.date))
    if isinstance(value, gedcom_date.DateValueRange | gedcom_date.DateValuePeriod):
        middle_year = (_convert_year(value.date1) + _convert_year(value.date2)) // 2
        return DateValue(DatePrecision.APPROX_YEAR, middle_year)
    return parse_written_date(text.strip("()"), None, today)


def format_gedcom_date(value: DateValue) -> str:
    if value.precision is DatePrecision.APPROX_YEAR:
        return f"ABT {value.year:03}"
    month = MONTHS_GREG[value.month - 1] if value.month else None
    if value.year is None:
        # GEDCOM requires a year, so a date without one is written as a phrase.
        return f"({value.day} {month})"
    return " ".join(str(part) for part in (value.day, month, f"{value.year:03}") if part)


def _normalize_date(text: str) -> str:
    text = text.upper()
    for pattern, replacement in _REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return _DUAL_YEAR.sub(_resolve_dual_year, text)


def _resolve_dual_year(match: re.Match[str]) -> str:
    month, year = match.groups()
    return f"{month}{int(year) + 1}" if month else year


def _convert_calendar_date(value: CalendarDate) -> DateValue:
    if value.bc or (value.month and not value.month_num):
        raise ValueError(f"{value} is before the Common Era or has an unknown month")
    if value.calendar is CalendarType.GREGORIAN:
        return build_date_value(value.year, value.month_num, value.day)
    if value.calendar is CalendarType.JULIAN and value.day is None:
        return build_date_value(value.year, value.month_num, None)

    year, month, day = gregorian.from_jd(_compute_julian_day(value))
    if value.day is None:
        return DateValue(DatePrecision.APPROX_YEAR, year)
    return DateValue(DatePrecision.DAY, year, month, day)


def _convert_year(value: CalendarDate) -> int:
    return _convert_calendar_date(value).year or value.year


def _compute_julian_day(value: CalendarDate) -> float:
    # Month 7 is near the middle of both a Hebrew and a French Republican year.
    month, day = value.month_num or 7, value.day or 1
    if value.year > date.max.year or day > 31:
        raise ValueError(f"{value} is out of range")
    if value.calendar is CalendarType.JULIAN:
        return float(julian.to_jd(value.year, month, day))
    if value.calendar is CalendarType.HEBREW:
        # GEDCOM counts months from Tishrei, and convertdate from Nisan.
        return float(hebrew.to_jd(value.year, (month + 5) % 13 + 1, day))
    return float(french_republican.to_jd(value.year, month, day, method="romme"))
