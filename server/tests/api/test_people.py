from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api_user import build_date, get_field_errors


def update_person(user, circle_path, person, **changes):
    return user.patch(f"{circle_path}/people/{person['id']}", json=changes)


def test_created_person_is_listed(owner, circle_path):
    owner.create_person(circle_path, "Rose", last_name="Smith", birth=build_date(1937, 1, 11))

    [person] = owner.get_json(f"{circle_path}/people")

    assert (person["first_name"], person["last_name"]) == ("Rose", "Smith")
    assert person["birth"] == {"precision": "day", "year": 1937, "month": 1, "day": 11}


@pytest.mark.parametrize(
    "birth",
    [
        build_date(None, 2, 29),
        build_date(1934, 5, precision="month"),
        build_date(1934, precision="year"),
        build_date(1934, precision="approx_year"),
    ],
)
def test_partial_birth_date_is_stored_unchanged(owner, circle_path, birth):
    assert owner.create_person(circle_path, birth=birth)["birth"] == birth


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"first_name": "  "}, {"first_name": "required"}),
        ({"first_name": "x" * 101}, {"first_name": "too_long"}),
        ({"last_name": "x" * 101}, {"last_name": "too_long"}),
        ({"birth": build_date(1990, 4, 31)}, {"birth": "invalid"}),
        ({"birth": build_date(2001, 2, 29)}, {"birth": "invalid"}),
        ({"birth": build_date(precision="year")}, {"birth": "invalid"}),
        ({"birth": build_date(2027, 1, 12)}, {"birth": "date_in_future"}),
        (
            {"birth": build_date(1990, 4, 2), "death": build_date(1990, 4, 1)},
            {"death": "death_before_birth"},
        ),
    ],
)
def test_invalid_person_is_refused_naming_the_field(owner, circle_path, fields, expected_errors):
    response = owner.post(f"{circle_path}/people", json={"first_name": "Rose", **fields})

    assert get_field_errors(response) == expected_errors
    assert owner.get_json(f"{circle_path}/people") == []


def test_line_breaks_in_a_name_become_spaces(owner, circle_path):
    assert owner.create_person(circle_path, " Mary\r\nAnn ")["first_name"] == "Mary Ann"


@pytest.mark.parametrize(
    ("fields", "expected_is_deceased"),
    [
        ({"birth": build_date(1937, 1, 11)}, False),
        ({"birth": build_date(1900, precision="year")}, True),
        ({"death": build_date(2020, precision="year")}, True),
        ({"is_deceased": True}, True),
    ],
)
def test_is_deceased_follows_the_dates(owner, circle_path, fields, expected_is_deceased):
    assert owner.create_person(circle_path, **fields)["is_deceased"] is expected_is_deceased


def test_retried_create_adds_nothing(owner, circle_path):
    person_id = str(uuid4())

    owner.create_person(circle_path, id=person_id)
    owner.create_person(circle_path, id=person_id)

    assert [person["id"] for person in owner.get_json(f"{circle_path}/people")] == [person_id]


def test_create_with_another_members_id_returns_no_record(owner, editor, circle_path):
    person = owner.create_person(circle_path, "Rose")

    response = editor.post(f"{circle_path}/people", json={"id": person["id"], "first_name": "X"})

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
    assert "Rose" not in response.text


def test_update_keeps_omitted_fields(owner, circle_path):
    person = owner.create_person(circle_path, last_name="Smith", phone="+44 20 7946 0000")

    updated = update_person(owner, circle_path, person, phone=None).json()

    assert (updated["last_name"], updated["phone"], updated["version"]) == ("Smith", None, 2)


def test_stale_update_is_refused(owner, circle_path):
    person = owner.create_person(circle_path)
    update_person(owner, circle_path, person, first_name="Rosa", version=1)

    response = update_person(owner, circle_path, person, first_name="Rosie", version=1)

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")


def test_one_of_two_simultaneous_updates_gets_a_conflict(owner, editor, circle_path):
    person = owner.create_person(circle_path)

    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(update_person, user, circle_path, person, last_name=user.id, version=1)
            for user in (owner, editor)
        ]

    assert sorted(future.result().status_code for future in futures) == [200, 409]


def test_contributor_cannot_update_person_created_by_another_member(
    owner, contributor, circle_path
):
    person = owner.create_person(circle_path)

    response = update_person(contributor, circle_path, person, first_name="Rosa")

    assert (response.status_code, response.json()["code"]) == (403, "not_record_creator")


def test_can_edit_is_true_only_for_a_contributors_own_people(owner, contributor, circle_path):
    owner.create_person(circle_path, "Rose")
    contributor.create_person(circle_path, "Leo")

    people = contributor.get_json(f"{circle_path}/people")

    assert {person["first_name"]: person["can_edit"] for person in people} == {
        "Rose": False,
        "Leo": True,
    }


def test_editor_can_update_any_person(owner, editor, circle_path):
    person = owner.create_person(circle_path)

    assert update_person(editor, circle_path, person, first_name="Rosa").status_code == 200


def test_only_the_latest_is_me_person_is_linked(owner, circle_path):
    owner.create_person(circle_path, "Rose", is_me=True)
    owner.create_person(circle_path, "Anna", is_me=True)

    people = owner.get_json(f"{circle_path}/people")

    assert [person["first_name"] for person in people if person["is_me"]] == ["Anna"]


def test_create_past_the_people_limit_is_refused(owner, circle_path, monkeypatch):
    monkeypatch.setattr("rowan.services.people.MAX_PEOPLE_PER_CIRCLE", 1)
    owner.create_person(circle_path)

    response = owner.post(f"{circle_path}/people", json={"first_name": "Leo"})

    assert (response.status_code, response.json()["code"]) == (422, "too_many_people")


def test_deleted_person_is_not_found(owner, circle_path):
    person_path = f"{circle_path}/people/{owner.create_person(circle_path)['id']}"

    owner.delete(person_path)

    assert owner.get(person_path).status_code == 404


def test_restored_person_is_the_viewer_again(owner, circle_path):
    person_path = f"{circle_path}/people/{owner.create_person(circle_path, is_me=True)['id']}"
    owner.delete(person_path)
    assert owner.get_json(circle_path)["me_person_id"] is None

    result = owner.post_json(f"{person_path}/restore")

    assert result["person"]["is_me"] is True
