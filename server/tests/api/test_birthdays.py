import pytest

from tests.support.api_user import build_date, get_field_errors
from tests.support.dates import list_dates_and_labels, list_occurrences

ADAR_14 = {"rule_type": "hebrew", "rule": {"month": 13, "day": 14}}


def update_person(user, circle_path, person, **changes):
    user.patch(f"{circle_path}/people/{person['id']}", json=changes).raise_for_status()


def put_person_date(user, circle_path, person, kind="birthday", **body):
    return user.put(f"{circle_path}/people/{person['id']}/dates/{kind}", json=body)


def test_leap_day_birthday_falls_on_28_february_in_common_years(owner, circle_path):
    owner.create_person(circle_path, birth=build_date(2000, 2, 29))

    assert list_dates_and_labels(owner, circle_path, to_date="2028-12-31") == [
        ("2027-02-28", "Rose turns 27"),
        ("2028-02-29", "Rose turns 28"),
    ]


def test_birthday_without_a_year_has_no_age(owner, circle_path):
    owner.create_person(circle_path, birth=build_date(None, 2, 29))

    [occurrence] = list_occurrences(owner, circle_path)

    assert (occurrence["label"], occurrence["years"]) == ("Rose’s birthday", None)


@pytest.mark.parametrize(
    "birth", [build_date(1934, precision="approx_year"), build_date(1934, 5, precision="month")]
)
def test_birth_without_a_day_has_no_birthday_event(owner, circle_path, birth):
    owner.create_person(circle_path, birth=birth)

    assert owner.get_json(f"{circle_path}/dates") == []


def test_person_saved_three_times_has_one_birthday(owner, circle_path):
    person = owner.create_person(circle_path, birth=build_date(1990, 6, 10))

    update_person(owner, circle_path, person, birth=build_date(1990, 6, 10))
    update_person(owner, circle_path, person, first_name="Rosie", birth=build_date(1991, 6, 11))

    assert list_dates_and_labels(owner, circle_path) == [("2027-06-11", "Rosie turns 36")]


def test_clearing_the_birth_removes_the_birthday(owner, circle_path):
    person = owner.create_person(circle_path, birth=build_date(1990, 6, 10))

    update_person(owner, circle_path, person, birth=None)

    assert owner.get_json(f"{circle_path}/dates") == []


def test_birthday_cannot_be_deleted_on_its_own(owner, circle_path):
    owner.create_person(circle_path, birth=build_date(1990, 6, 10))
    [event] = owner.get_json(f"{circle_path}/dates")

    response = owner.delete(f"{circle_path}/dates/{event['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "date_follows_person")


def test_person_who_died_gets_no_congratulation(owner, circle_path):
    owner.create_person(circle_path, birth=build_date(1935, 5, 1), death=build_date(2020, 3, 1))

    assert list_occurrences(owner, circle_path) == []


def test_remembrance_lists_the_days_of_birth_and_death(owner, circle_path):
    person = owner.create_person(
        circle_path, birth=build_date(1935, 5, 1), death=build_date(2020, 3, 1)
    )

    update_person(owner, circle_path, person, remembrance_on=True)

    assert list_dates_and_labels(owner, circle_path) == [
        ("2027-03-01", "Remembering Rose"),
        ("2027-05-01", "Rose would have been 92"),
    ]


def test_setting_a_birthday_edits_the_person_and_the_offsets(owner, circle_path):
    person = owner.create_person(circle_path)
    birth = build_date(1990, 6, 10)

    response = put_person_date(owner, circle_path, person, date=birth, offsets_days=[7])

    [event] = owner.get_json(f"{circle_path}/dates")
    assert (response.json()["birth"], event["offsets_days"]) == (birth, [7])


def test_contributor_cannot_set_the_birthday_of_another_members_person(
    owner, contributor, circle_path
):
    person = owner.create_person(circle_path)

    response = put_person_date(contributor, circle_path, person, date=build_date(1990, 6, 10))

    assert response.status_code == 403


def test_hebrew_birthday_needs_no_gregorian_date(owner, circle_path):
    person = owner.create_person(circle_path)

    put_person_date(owner, circle_path, person, date=None, **ADAR_14).raise_for_status()

    assert list_dates_and_labels(owner, circle_path) == [("2027-03-23", "Rose’s birthday")]


def test_hebrew_birthday_survives_saving_the_person(owner, circle_path):
    person = owner.create_person(circle_path)
    birth = build_date(1990, 3, 10)
    put_person_date(owner, circle_path, person, date=birth, **ADAR_14).raise_for_status()

    update_person(owner, circle_path, person, first_name="Shoshana", birth=birth)

    assert list_dates_and_labels(owner, circle_path) == [("2027-03-23", "Shoshana turns 37")]


def test_hebrew_birthday_follows_a_corrected_birth_date(owner, circle_path):
    person = owner.create_person(circle_path)
    put_person_date(owner, circle_path, person, date=build_date(1990, 3, 11), **ADAR_14)

    update_person(owner, circle_path, person, birth=build_date(1990, 3, 12))

    assert owner.get_json(f"{circle_path}/dates")[0]["rule"] == {"month": 13, "day": 15}


def test_birthday_returns_to_the_gregorian_calendar(owner, circle_path):
    person = owner.create_person(circle_path)
    birth = build_date(1990, 3, 11)
    put_person_date(owner, circle_path, person, date=birth, **ADAR_14).raise_for_status()

    put_person_date(owner, circle_path, person, date=birth).raise_for_status()

    assert list_dates_and_labels(owner, circle_path) == [("2027-03-11", "Rose turns 37")]


def test_day_of_death_can_follow_the_hebrew_calendar(owner, circle_path):
    death = build_date(2020, 3, 10)
    person = owner.create_person(circle_path, death=death, remembrance_on=True)

    put_person_date(owner, circle_path, person, "remembrance", date=death, **ADAR_14)

    [occurrence] = list_occurrences(owner, circle_path)
    assert (occurrence["date"], occurrence["detail"]) == ("2027-03-23", "7 years on")


def test_lunar_birthday_requires_its_rule(owner, circle_path):
    person = owner.create_person(circle_path)

    response = put_person_date(owner, circle_path, person, date=None, rule_type="chinese")

    assert get_field_errors(response) == {"rule": "required"}
