from uuid import uuid4

import pytest

from tests.support.api_user import build_date, get_field_errors
from tests.support.stories import create_story, list_story_titles

VALID_STORY = {"title": "Pie", "body": "Text", "kind": "memory", "visibility": "circle"}


def test_created_story_is_readable_by_another_member(owner, contributor, circle_path):
    rose = owner.create_person(circle_path)
    happened = build_date(1955, precision="approx_year")
    story = create_story(
        owner, circle_path, body="One\r\n\r\n<b>Two</b>", happened=happened, person_ids=[rose["id"]]
    )

    read_story = contributor.get_json(f"{circle_path}/stories/{story['id']}")

    assert read_story["body"] == "One\n\n<b>Two</b>"
    assert read_story["happened"] == happened
    assert read_story["person_ids"] == [rose["id"]]
    assert (read_story["author_id"], read_story["author_name"]) == (owner.id, "Owner")
    assert (read_story["is_mine"], read_story["can_edit"]) == (False, False)


def test_retried_create_adds_nothing(owner, circle_path):
    story_id = str(uuid4())

    create_story(owner, circle_path, id=story_id)
    create_story(owner, circle_path, id=story_id)

    assert list_story_titles(owner, circle_path) == ["Apple pie"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "x" * 201),
        ("body", "x" * 50_001),
        ("kind", "poem"),
        ("photo_ids", [str(uuid4()) for _ in range(11)]),
    ],
    ids=["blank_title", "long_title", "long_body", "unknown_kind", "eleven_photos"],
)
def test_create_refuses_an_invalid_field(owner, circle_path, field, value):
    response = owner.post(f"{circle_path}/stories", json={**VALID_STORY, field: value})

    assert list(get_field_errors(response)) == [field]


def test_person_from_another_circle_cannot_be_tagged(owner, circle_path):
    stranger = owner.create_person(owner.create_circle("Others"))

    response = owner.post(
        f"{circle_path}/stories", json={**VALID_STORY, "person_ids": [stranger["id"]]}
    )

    assert get_field_errors(response) == {"person_ids": "not_found"}
    assert list_story_titles(owner, circle_path) == []


def test_story_is_not_found_through_another_circle(owner, circle_path):
    story = create_story(owner, circle_path)

    assert owner.get(f"{owner.create_circle('Others')}/stories/{story['id']}").status_code == 404


def test_update_keeps_omitted_fields(owner, circle_path):
    rose = owner.create_person(circle_path)
    story = create_story(owner, circle_path, person_ids=[rose["id"]])

    updated = owner.patch(f"{circle_path}/stories/{story['id']}", json={"title": "Tart"}).json()

    assert (updated["title"], updated["body"], updated["version"]) == ("Tart", "Every Sunday.", 2)
    assert updated["person_ids"] == [rose["id"]]


def test_update_replaces_tags(owner, circle_path):
    ann, ben, cy = (owner.create_person(circle_path, name)["id"] for name in ("Ann", "Ben", "Cy"))
    story = create_story(owner, circle_path, person_ids=[ann, ben])

    response = owner.patch(
        f"{circle_path}/stories/{story['id']}", json={"person_ids": [ben, cy, cy]}
    )

    assert response.json()["person_ids"] == [ben, cy]


def test_update_refuses_a_null_title(owner, circle_path):
    story = create_story(owner, circle_path)

    response = owner.patch(f"{circle_path}/stories/{story['id']}", json={"title": None})

    assert get_field_errors(response) == {"title": "required"}


def test_stale_update_is_refused(owner, editor, circle_path):
    story_path = f"{circle_path}/stories/{create_story(owner, circle_path)['id']}"
    editor.patch(story_path, json={"title": "First", "version": 1}).raise_for_status()

    response = owner.patch(story_path, json={"title": "Second", "version": 1})

    assert (response.status_code, response.json()["code"]) == (409, "stale_version")
    assert list_story_titles(owner, circle_path) == ["First"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_contributor_cannot_change_story_of_another_member(owner, contributor, circle_path, method):
    story = create_story(owner, circle_path)

    response = contributor.request(method, f"{circle_path}/stories/{story['id']}", json={})

    assert (response.status_code, response.json()["code"]) == (403, "not_record_creator")


def test_deleted_story_leaves_the_feed(owner, circle_path):
    story_path = f"{circle_path}/stories/{create_story(owner, circle_path)['id']}"

    owner.delete(story_path).raise_for_status()

    assert list_story_titles(owner, circle_path) == []
    assert owner.get(story_path).status_code == 404


def test_restored_story_keeps_its_tags(owner, circle_path):
    rose = owner.create_person(circle_path)
    story = create_story(owner, circle_path, person_ids=[rose["id"]])
    owner.delete(f"{circle_path}/stories/{story['id']}").raise_for_status()

    owner.post_json(f"{circle_path}/stories/{story['id']}/restore")

    assert list_story_titles(owner, circle_path, person_id=rose["id"]) == ["Apple pie"]


def test_tag_of_a_deleted_person_survives_an_edit_and_returns_with_them(owner, circle_path):
    rose = owner.create_person(circle_path)
    story = create_story(owner, circle_path, person_ids=[rose["id"]])
    story_path = f"{circle_path}/stories/{story['id']}"
    owner.delete(f"{circle_path}/people/{rose['id']}").raise_for_status()

    edited_story = owner.patch(story_path, json={"person_ids": []}).json()
    owner.post_json(f"{circle_path}/people/{rose['id']}/restore")

    assert edited_story["person_ids"] == []
    assert owner.get_json(story_path)["person_ids"] == [rose["id"]]
