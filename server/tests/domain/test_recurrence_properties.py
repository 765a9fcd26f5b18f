from datetime import date, timedelta
from itertools import pairwise

from hypothesis import given, seed, settings
from hypothesis import strategies as st
from lunardate import LunarDate

from rowan.domain.enums import RuleType
from rowan.domain.recurrence import compute_dates_in_year, compute_next_dates, derive_rule
from rowan.domain.rules import (
    ChineseRule,
    Church,
    EasterOffsetRule,
    FixedRule,
    HebrewRule,
    IslamicRule,
    NthWeekdayRule,
)

SEED = 20250525
property_settings = settings(max_examples=300, deadline=None, database=None)

months = st.integers(1, 12)
lunar_days = st.integers(1, 30)
# Every calendar library covers these dates and the ten years after them.
supported_dates = st.dates(date(1950, 1, 1), date(2060, 12, 31))
nth_weekday_rules = st.builds(
    NthWeekdayRule, months, st.integers(1, 7), st.sampled_from([1, 2, 3, 4, -1])
)
yearly_rules = st.one_of(
    supported_dates.map(lambda day: FixedRule(day.month, day.day)),
    nth_weekday_rules,
    st.builds(EasterOffsetRule, st.sampled_from(Church), st.integers(-365, 365)),
    st.builds(HebrewRule, st.integers(1, 13), lunar_days),
    st.builds(IslamicRule, months, lunar_days),
    st.builds(ChineseRule, months, lunar_days),
)
# Day 30 and Adar I move in the years that lack them, so they do not convert back.
stable_lunar_rules = st.one_of(
    st.builds(HebrewRule, st.sampled_from([*range(1, 12), 13]), st.integers(1, 29)),
    st.builds(IslamicRule, months, st.integers(1, 29)),
    st.builds(ChineseRule, months, st.integers(1, 29)),
)


@seed(SEED)
@property_settings
@given(yearly_rules, supported_dates)
def test_occurrences_are_ordered_unique_and_about_a_year_apart(rule, from_date):
    dates = compute_next_dates(rule, from_date, 10)

    assert len(dates) == 10
    assert 0 <= (dates[0] - from_date).days <= 386
    assert all(349 <= (later - earlier).days <= 386 for earlier, later in pairwise(dates))


@seed(SEED)
@property_settings
@given(stable_lunar_rules, supported_dates)
def test_lunar_occurrences_convert_back_to_their_rule(rule, from_date):
    dates = compute_next_dates(rule, from_date, 5)

    assert {derive_rule(rule.rule_type, day) for day in dates} == {rule}


@seed(SEED)
@property_settings
@given(st.sampled_from([RuleType.HEBREW, RuleType.ISLAMIC, RuleType.CHINESE]), supported_dates)
def test_derived_rule_occurs_on_its_source_date_except_in_a_chinese_leap_month(rule_type, day):
    is_leap_month = LunarDate.from_solar_date(day.year, day.month, day.day).is_leap_month

    dates = compute_dates_in_year(derive_rule(rule_type, day), day.year)

    assert (day in dates) == (rule_type is not RuleType.CHINESE or not is_leap_month)


@seed(SEED)
@property_settings
@given(nth_weekday_rules, st.integers(1950, 2060))
def test_nth_weekday_occurrence_converts_back_to_its_rule(rule, year):
    (day,) = compute_dates_in_year(rule, year)

    is_last = (day + timedelta(weeks=1)).month != day.month
    assert (day.month, day.isoweekday()) == (rule.month, rule.weekday)
    assert is_last if rule.n == -1 else (day.day + 6) // 7 == rule.n


@seed(SEED)
@property_settings
@given(yearly_rules, st.dates())
def test_any_from_date_yields_only_later_dates_without_an_error(rule, from_date):
    assert all(day >= from_date for day in compute_next_dates(rule, from_date, 3))
