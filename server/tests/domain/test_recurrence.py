import json
from datetime import date
from pathlib import Path

import pytest

from rowan.domain.date_presets import build_presets
from rowan.domain.enums import RuleType
from rowan.domain.recurrence import compute_dates_in_year, compute_next_dates, derive_rule
from rowan.domain.rules import (
    ChineseRule,
    Church,
    EasterOffsetRule,
    FixedRule,
    HebrewRule,
    InvalidRuleError,
    IslamicRule,
    OneTimeRule,
    build_rule,
)

# Computed with @hebcal/core, lunar-javascript, date-easter and ICU, not with our libraries.
CASES = json.loads((Path(__file__).parents[1] / "data" / "recurrence_cases.json").read_text())


def format_case_id(case):
    return "-".join(map(str, [case["rule_type"], *case["rule"].values(), case["year"]]))


@pytest.mark.parametrize("case", CASES, ids=format_case_id)
def test_dates_in_year_match_independent_calendars(case):
    rule = build_rule(RuleType(case["rule_type"]), case["rule"])

    dates = compute_dates_in_year(rule, case["year"])

    assert [day.isoformat() for day in dates] == case["expected"]


@pytest.mark.parametrize(
    ("rule", "year", "expected"),
    [
        (FixedRule(2, 29), 2027, date(2027, 2, 28)),
        (FixedRule(2, 29), 2028, date(2028, 2, 29)),
        (HebrewRule(13, 14), 2027, date(2027, 3, 23)),
        (HebrewRule(8, 30), 2028, date(2028, 11, 19)),
        (ChineseRule(12, 30), 2028, date(2028, 1, 25)),
    ],
)
def test_day_or_month_missing_from_some_years_occurs_once(rule, year, expected):
    assert compute_dates_in_year(rule, year) == (expected,)


@pytest.mark.parametrize(
    ("rule", "year"),
    [
        (IslamicRule(9, 1), 1900),
        (IslamicRule(9, 1), 2080),
        (ChineseRule(1, 1), 1899),
        (ChineseRule(1, 1), 2100),
        (EasterOffsetRule(Church.WESTERN, 0), 1500),
        (HebrewRule(7, 1), 9999),
    ],
)
def test_year_outside_library_range_has_no_dates(rule, year):
    assert compute_dates_in_year(rule, year) == ()


def test_next_dates_include_from_date():
    assert compute_next_dates(FixedRule(1, 11), date(2027, 1, 11), 2) == [
        date(2027, 1, 11),
        date(2028, 1, 11),
    ]


def test_one_time_rule_has_one_next_date_however_distant():
    rule = OneTimeRule(date(2060, 5, 1))

    assert compute_next_dates(rule, date(2027, 1, 11), 3) == [date(2060, 5, 1)]


def test_past_one_time_rule_has_no_next_date():
    assert compute_next_dates(OneTimeRule(date(2027, 1, 10)), date(2027, 1, 11), 3) == []


@pytest.mark.parametrize(
    ("rule_type", "day", "expected"),
    [
        (RuleType.HEBREW, date(2025, 3, 14), HebrewRule(13, 14)),
        (RuleType.HEBREW, date(2024, 2, 23), HebrewRule(12, 14)),
        (RuleType.ISLAMIC, date(2025, 3, 1), IslamicRule(9, 1)),
        (RuleType.ISLAMIC, date(1920, 1, 1), None),
        (RuleType.CHINESE, date(2027, 2, 6), ChineseRule(1, 1)),
        (RuleType.CHINESE, date(1899, 6, 1), None),
    ],
)
def test_lunar_rule_is_derived_from_gregorian_date(rule_type, day, expected):
    assert derive_rule(rule_type, day) == expected


@pytest.mark.parametrize(
    ("rule_type", "fields", "expected_field_name"),
    [
        (RuleType.FIXED, {"month": 4, "day": 31}, "day"),
        (RuleType.FIXED, {"month": 4}, "day"),
        (RuleType.FIXED, {"month": 4, "day": 1, "n": 1}, "n"),
        (RuleType.NTH_WEEKDAY, {"month": 5, "weekday": 7, "n": 5}, "n"),
        (RuleType.NTH_WEEKDAY, {"month": 5, "weekday": 0, "n": 1}, "weekday"),
        (RuleType.EASTER_OFFSET, {"church": "western", "offset_days": 366}, "offset_days"),
        (RuleType.HEBREW, {"month": 14, "day": 1}, "month"),
        (RuleType.ISLAMIC, {"month": 1, "day": 31}, "day"),
        (RuleType.CHINESE, {"month": 13, "day": 1}, "month"),
        (RuleType.ONE_TIME, {"date": date(9999, 12, 31)}, "date"),
    ],
)
def test_invalid_rule_names_its_field(rule_type, fields, expected_field_name):
    with pytest.raises(InvalidRuleError) as raised:
        build_rule(rule_type, fields)

    assert raised.value.field_name == expected_field_name


@pytest.mark.parametrize(
    ("country", "preset_key", "expected"),
    [
        ("US", "mothers_day", date(2025, 5, 11)),
        ("GB", "mothers_day", date(2025, 3, 30)),
        ("RU", "mothers_day", date(2025, 11, 30)),
        ("US", "fathers_day", date(2025, 6, 15)),
        ("DE", "fathers_day", date(2025, 5, 29)),
        ("RU", "fathers_day", date(2025, 10, 19)),
        (None, "western_easter", date(2025, 4, 20)),
        (None, "maslenitsa", date(2025, 2, 24)),
        (None, "rosh_hashanah", date(2025, 9, 23)),
        (None, "yom_kippur", date(2025, 10, 2)),
        (None, "hanukkah", date(2025, 12, 15)),
        (None, "purim", date(2025, 3, 14)),
        (None, "passover", date(2025, 4, 13)),
        (None, "ramadan", date(2025, 3, 1)),
        (None, "eid_al_fitr", date(2025, 3, 30)),
        (None, "eid_al_adha", date(2025, 6, 6)),
        (None, "chinese_new_year", date(2025, 1, 29)),
        (None, "mid_autumn", date(2025, 10, 6)),
    ],
)
def test_preset_falls_on_its_known_date(country, preset_key, expected):
    assert compute_dates_in_year(build_presets(country)[preset_key], 2025) == (expected,)
