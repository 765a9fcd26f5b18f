"""Recurrence rules as immutable values. recurrence.py turns them into dates."""

import calendar
import dataclasses
import datetime
from collections.abc import Container, Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import ClassVar, get_args

from rowan.domain.enums import RuleType

LAST_WEEKDAY_OF_MONTH = -1
MAX_EASTER_OFFSET_DAYS = 365
MIN_YEAR = 1000
MAX_YEAR = 2999

_LEAP_YEAR = 2000


class InvalidRuleError(ValueError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


class Church(StrEnum):
    WESTERN = "western"
    ORTHODOX = "orthodox"


def _require_in(field_name: str, value: object, allowed_values: Container[object]) -> None:
    if value not in allowed_values:
        raise InvalidRuleError(field_name, f"{field_name}={value} is not allowed for this rule")


def _require_between(field_name: str, value: int, minimum: int, maximum: int) -> None:
    if not minimum <= value <= maximum:
        raise InvalidRuleError(field_name, f"{field_name}={value} is outside {minimum}..{maximum}")


@dataclass(frozen=True, slots=True)
class FixedRule:
    rule_type: ClassVar[RuleType] = RuleType.FIXED
    month: int
    day: int

    def __post_init__(self) -> None:
        _require_between("month", self.month, 1, 12)
        _, day_count = calendar.monthrange(_LEAP_YEAR, self.month)
        _require_between("day", self.day, 1, day_count)


@dataclass(frozen=True, slots=True)
class NthWeekdayRule:
    """`weekday` is ISO (1 is Monday); `n` is 1 to 4, or LAST_WEEKDAY_OF_MONTH."""

    rule_type: ClassVar[RuleType] = RuleType.NTH_WEEKDAY
    month: int
    weekday: int
    n: int

    def __post_init__(self) -> None:
        _require_between("month", self.month, 1, 12)
        _require_between("weekday", self.weekday, 1, 7)
        _require_in("n", self.n, (1, 2, 3, 4, LAST_WEEKDAY_OF_MONTH))


@dataclass(frozen=True, slots=True)
class EasterOffsetRule:
    rule_type: ClassVar[RuleType] = RuleType.EASTER_OFFSET
    church: Church
    offset_days: int

    def __post_init__(self) -> None:
        _require_in("church", self.church, tuple(Church))
        _require_between(
            "offset_days", self.offset_days, -MAX_EASTER_OFFSET_DAYS, MAX_EASTER_OFFSET_DAYS
        )


@dataclass(frozen=True, slots=True)
class LunarRule:
    rule_type: ClassVar[RuleType]
    month_count: ClassVar[int] = 12
    month: int
    day: int

    def __post_init__(self) -> None:
        _require_between("month", self.month, 1, self.month_count)
        _require_between("day", self.day, 1, 30)


@dataclass(frozen=True, slots=True)
class HebrewRule(LunarRule):
    """Month 1 is Nisan, 12 is Adar I and 13 is Adar II. In a common year both mean Adar."""

    rule_type: ClassVar[RuleType] = RuleType.HEBREW
    month_count: ClassVar[int] = 13


@dataclass(frozen=True, slots=True)
class IslamicRule(LunarRule):
    rule_type: ClassVar[RuleType] = RuleType.ISLAMIC


@dataclass(frozen=True, slots=True)
class ChineseRule(LunarRule):
    rule_type: ClassVar[RuleType] = RuleType.CHINESE


@dataclass(frozen=True, slots=True)
class OneTimeRule:
    rule_type: ClassVar[RuleType] = RuleType.ONE_TIME
    date: datetime.date

    def __post_init__(self) -> None:
        if not MIN_YEAR <= self.date.year <= MAX_YEAR:
            raise InvalidRuleError("date", f"date={self.date} is outside {MIN_YEAR}..{MAX_YEAR}")


Rule = (
    FixedRule
    | NthWeekdayRule
    | EasterOffsetRule
    | HebrewRule
    | IslamicRule
    | ChineseRule
    | OneTimeRule
)

_RULE_CLASSES = {rule_class.rule_type: rule_class for rule_class in get_args(Rule)}


def build_rule(rule_type: RuleType, fields: Mapping[str, object]) -> Rule:
    """Raise InvalidRuleError for a missing, unexpected or out-of-range field."""
    rule_class = _RULE_CLASSES[rule_type]
    expected_names = [field.name for field in dataclasses.fields(rule_class)]
    for name in expected_names:
        if name not in fields:
            raise InvalidRuleError(name, f"{name} is required for rule_type={rule_type}")
    for name in fields:
        if name not in expected_names:
            raise InvalidRuleError(name, f"{name} is not a field of rule_type={rule_type}")
    rule: Rule = rule_class(**fields)
    return rule
