from uuid import uuid4

import pytest

from tests.support.api_user import build_date, get_field_errors


def test_new_circle_has_one_member_who_is_its_owner(owner, circle_path):
    [circle] = owner.get_json("/circles")

    assert (circle["name"], circle["member_count"], circle["role"]) == ("Smiths", 1, "owner")


def test_new_circle_takes_its_creators_country(owner, circle_path):
    assert owner.get_json(circle_path)["country"] == "GB"


@pytest.mark.parametrize(("name", "expected_code"), [(" ", "required"), ("x" * 61, "too_long")])
def test_circle_name_has_1_to_60_characters(owner, name, expected_code):
    response = owner.post("/circles", json={"name": name, "type": "family"})

    assert get_field_errors(response) == {"name": expected_code}


def test_retried_create_adds_no_circle(owner):
    circle_id = str(uuid4())

    for _ in range(2):
        owner.post_json("/circles", id=circle_id, name="Smiths", type="family")

    assert len(owner.get_json("/circles")) == 1


def test_create_with_the_id_of_another_users_circle_is_refused(owner, circle_path, create_user):
    body = {"id": owner.get_json(circle_path)["id"], "name": "Mine", "type": "work"}

    assert create_user("stranger").post("/circles", json=body).status_code == 409


def test_list_holds_only_the_users_own_circles(circle_path, create_user):
    assert create_user("stranger").get_json("/circles") == []


def test_owner_renames_the_circle(owner, circle_path):
    assert owner.patch(circle_path, json={"name": "Walkers"}).json()["name"] == "Walkers"


def test_deleting_a_circle_ends_access_for_its_members(owner, editor, circle_path):
    owner.create_person(circle_path, birth=build_date(1937, 1, 11), is_me=True)

    owner.delete(circle_path)

    assert editor.get(f"{circle_path}/people").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("GET", "/invites"),
        ("POST", "/invites"),
        ("DELETE", "/invites"),
    ],
)
def test_editor_cannot_use_owner_routes(editor, circle_path, method, path):
    response = editor.request(method, circle_path + path, json={})

    assert (response.status_code, response.json()["code"]) == (403, "owner_only")


def test_member_links_their_person(owner, contributor, circle_path):
    person = owner.create_person(circle_path)

    circle = contributor.put(f"{circle_path}/me", json={"person_id": person["id"]}).json()

    assert circle["me_person_id"] == person["id"]
