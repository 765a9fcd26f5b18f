"""The Gregorian dates of a rule. This is the only module that does calendar arithmetic."""

from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache
from typing import assert_never

from dateutil.easter import EASTER_ORTHODOX, EASTER_WESTERN, easter
from dateutil.relativedelta import relativedelta, weekday
from hijridate import Gregorian, Hijri
from hijridate.ummalqura import HIJRI_RANGE
from lunardate import LunarDate
from pyluach import hebrewcal
from pyluach.dates import HebrewDate

from rowan.domain.enums import RuleType
from rowan.domain.rules import (
    LAST_WEEKDAY_OF_MONTH,
    MAX_YEAR,
    MIN_YEAR,
    ChineseRule,
    Church,
    EasterOffsetRule,
    FixedRule,
    HebrewRule,
    IslamicRule,
    NthWeekdayRule,
    OneTimeRule,
    Rule,
)

ADAR_I = 12
ADAR_II = 13

_EASTER_YEARS = range(1583, 4100)
_HIJRI_YEARS = range(HIJRI_RANGE[0][0], HIJRI_RANGE[1][0] + 1)
_CHINESE_YEARS = range(1900, 2100)
_FIRST_CHINESE_DATE = date(1900, 1, 31)
_LAST_CHINESE_DATE = date(2099, 12, 31)
# The Hebrew year that begins in the autumn of Gregorian year Y is Y + 3761.
_HEBREW_YEAR_OFFSET = 3761
_HIJRI_EPOCH = date(622, 7, 19)
_DAYS_PER_HIJRI_YEAR = 354.367
_DAYS_PER_SOLAR_YEAR = 365.2425


@lru_cache(maxsize=32_768)
def compute_dates_in_year(rule: Rule, year: int) -> tuple[date, ...]:
    """Return 0, 1 or 2 ordered dates. A year outside a calendar library's range has none."""
    if not MIN_YEAR <= year <= MAX_YEAR:
        return ()
    return tuple(day for day in _compute_dates_near_year(rule, year) if day.year == year)


def compute_dates_between(rule: Rule, from_date: date, to_date: date) -> list[date]:
    """Both bounds are inclusive."""
    return [
        day
        for year in range(from_date.year, to_date.year + 1)
        for day in compute_dates_in_year(rule, year)
        if from_date <= day <= to_date
    ]


def compute_next_dates(rule: Rule, from_date: date, occurrence_count: int) -> list[date]:
    """Return up to `occurrence_count` dates on or after `from_date`."""
    if isinstance(rule, OneTimeRule):
        return [rule.date] if rule.date >= from_date else []
    # A rule near New Year can skip a Gregorian year, but never two in a row.
    last_year = min(from_date.year + occurrence_count + 2, MAX_YEAR)
    dates: list[date] = []
    for year in range(from_date.year, last_year + 1):
        dates += [day for day in compute_dates_in_year(rule, year) if day >= from_date]
        if len(dates) >= occurrence_count:
            break
    return dates[:occurrence_count]


def count_years_between(rule: Rule, start_date: date, occurrence_date: date) -> int:
    """Count in the rule's calendar, whose years do not line up with Gregorian ones."""
    is_islamic = isinstance(rule, IslamicRule)
    days_per_year = _DAYS_PER_HIJRI_YEAR if is_islamic else _DAYS_PER_SOLAR_YEAR
    return round((occurrence_date - start_date).days / days_per_year)


def derive_rule(rule_type: RuleType, day: date) -> Rule | None:
    """Return the lunar rule that falls on `day`, or None if that calendar cannot express it."""
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        return None
    match rule_type:
        case RuleType.HEBREW:
            return _derive_hebrew_rule(day)
        case RuleType.ISLAMIC:
            return _derive_islamic_rule(day)
        case RuleType.CHINESE:
            return _derive_chinese_rule(day)
        case _:
            return None


def _compute_dates_near_year(rule: Rule, year: int) -> Iterable[date]:
    """Return ordered dates that include all of those in `year`."""
    match rule:
        case FixedRule():
            # relativedelta clamps 29 February to the 28th in a common year.
            return [date(year, rule.month, 1) + relativedelta(day=rule.day)]
        case NthWeekdayRule():
            return [_compute_nth_weekday(rule, year)]
        case EasterOffsetRule():
            years = _get_adjacent_years(year, _EASTER_YEARS)
            return [_compute_easter_date(rule, easter_year) for easter_year in years]
        case HebrewRule():
            years = [year + _HEBREW_YEAR_OFFSET - 1, year + _HEBREW_YEAR_OFFSET]
            return [_compute_hebrew_date(rule, hebrew_year) for hebrew_year in years]
        case IslamicRule():
            years = _get_adjacent_years(_estimate_hijri_year(year), _HIJRI_YEARS)
            return [_compute_islamic_date(rule, hijri_year) for hijri_year in years]
        case ChineseRule():
            years = _get_adjacent_years(year, _CHINESE_YEARS)
            return [_compute_chinese_date(rule, chinese_year) for chinese_year in years]
        case OneTimeRule():
            return [rule.date]
        case _:
            assert_never(rule)


def _get_adjacent_years(year: int, supported_years: range) -> list[int]:
    return [candidate for candidate in (year - 1, year, year + 1) if candidate in supported_years]


def _estimate_hijri_year(year: int) -> int:
    """Return the Hijri year in progress in the middle of the Gregorian `year`."""
    return int((date(year, 7, 1) - _HIJRI_EPOCH).days / _DAYS_PER_HIJRI_YEAR) + 1


def _compute_nth_weekday(rule: NthWeekdayRule, year: int) -> date:
    anchor_day = 31 if rule.n == LAST_WEEKDAY_OF_MONTH else 1
    offset = relativedelta(day=anchor_day, weekday=weekday(rule.weekday - 1, rule.n))
    return date(year, rule.month, 1) + offset


def _compute_easter_date(rule: EasterOffsetRule, year: int) -> date:
    is_orthodox = rule.church == Church.ORTHODOX
    easter_date = easter(year, EASTER_ORTHODOX if is_orthodox else EASTER_WESTERN)
    return easter_date + timedelta(days=rule.offset_days)


def _compute_hebrew_date(rule: HebrewRule, hebrew_year: int) -> date:
    is_leap_year = hebrewcal.Year(hebrew_year).leap
    month = rule.month if is_leap_year else min(rule.month, ADAR_I)
    first_day: date = HebrewDate(hebrew_year, month, 1).to_pydate()
    # Counting from the 1st moves a missing day 30 to the 1st of the next month.
    return first_day + timedelta(days=rule.day - 1)


def _compute_islamic_date(rule: IslamicRule, hijri_year: int) -> date:
    day = min(rule.day, Hijri(hijri_year, rule.month, 1).month_length())
    return date(*Hijri(hijri_year, rule.month, day).to_gregorian().datetuple())


def _compute_chinese_date(rule: ChineseRule, chinese_year: int) -> date:
    solar_date: date
    try:
        solar_date = LunarDate(chinese_year, rule.month, rule.day).to_solar_date()
    except ValueError:
        # lunardate has no month length; it raises for day 30 of a 29-day month.
        solar_date = LunarDate(chinese_year, rule.month, 29).to_solar_date()
    return solar_date


def _derive_hebrew_rule(day: date) -> HebrewRule:
    hebrew_date = HebrewDate.from_pydate(day)
    is_plain_adar = hebrew_date.month == ADAR_I and not hebrewcal.Year(hebrew_date.year).leap
    return HebrewRule(ADAR_II if is_plain_adar else hebrew_date.month, hebrew_date.day)


def _derive_islamic_rule(day: date) -> IslamicRule | None:
    try:
        hijri_date = Gregorian.fromdate(day).to_hijri()
    except OverflowError:
        return None
    # A few months before 1950 have 31 days in the Umm al-Qura tables.
    return IslamicRule(hijri_date.month, min(hijri_date.day, 30))


def _derive_chinese_rule(day: date) -> ChineseRule | None:
    # lunardate returns a wrong date instead of raising outside its range.
    if not _FIRST_CHINESE_DATE <= day <= _LAST_CHINESE_DATE:
        return None
    lunar_date = LunarDate.from_solar_date(day.year, day.month, day.day)
    return ChineseRule(lunar_date.month, lunar_date.day)
