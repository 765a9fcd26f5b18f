import pytest

from tests.support.api_user import get_field_errors


def preview_dates(user, rule_type, rule, **fields):
    return user.post_json("/dates/preview", rule_type=rule_type, rule=rule, **fields)["dates"]


def test_acceptance_check_4_last_sunday_of_may_2025_is_the_25th(owner):
    rule = {"month": 5, "weekday": 7, "n": -1}

    dates = preview_dates(owner, "nth_weekday", rule, from_date="2025-01-01")

    assert dates == ["2025-05-25", "2026-05-31", "2027-05-30"]


def test_acceptance_check_5_western_easter_2025_is_20_april(owner):
    rule = {"church": "western", "offset_days": 0}

    dates = preview_dates(owner, "easter_offset", rule, from_date="2025-01-01", occurrence_count=1)

    assert dates == ["2025-04-20"]


def test_preview_starts_today_in_the_user_time_zone(create_user):
    # It is already 12 January in Auckland.
    user = create_user("aroha", time_zone="Pacific/Auckland")

    assert preview_dates(user, "fixed", {"month": 1, "day": 11})[0] == "2028-01-11"


@pytest.mark.parametrize("from_date", ["0001-01-01", "2078-01-01", "9999-12-31"])
def test_preview_outside_the_calendar_range_is_empty(owner, from_date):
    assert preview_dates(owner, "islamic", {"month": 9, "day": 1}, from_date=from_date) == []


@pytest.mark.parametrize(
    ("rule_type", "rule", "expected_field"),
    [
        ("fixed", {"month": 4, "day": 31}, "rule.day"),
        ("fixed", {"month": 4, "day": 1, "week": 2}, "rule.week"),
        ("nth_weekday", {"month": 5, "weekday": 7, "n": 5}, "rule.n"),
        ("easter_offset", {"church": "coptic", "offset_days": 0}, "rule.church"),
        ("chinese", {"month": 13, "day": 1}, "rule.month"),
        ("one_time", {"date": "2027-02-30"}, "rule.date"),
        ("one_time", {}, "rule.date"),
    ],
)
def test_impossible_rule_gets_422_naming_the_field(owner, rule_type, rule, expected_field):
    response = owner.post("/dates/preview", json={"rule_type": rule_type, "rule": rule})

    assert list(get_field_errors(response)) == [expected_field]


def test_lunar_rules_are_derived_from_a_gregorian_date(owner):
    rules = owner.get_json("/dates/lunar-rules", gregorian_date="1920-02-20")

    assert rules == {
        "hebrew": {"month": 13, "day": 1},
        "islamic": None,
        "chinese": {"month": 1, "day": 1},
    }


def test_presets_follow_the_circle_country_and_the_reader_language(create_user):
    user = create_user("olga", country="RU", locale="ru")

    presets = user.get_json(f"{user.create_circle()}/date-presets")

    assert presets[0] == {
        "key": "mothers_day",
        "title": "День матери",
        "rule_type": "nth_weekday",
        "rule": {"month": 11, "weekday": 7, "n": -1},
        "next_date": "2027-11-28",
    }
