"""The caller owns two circles and names a record of one in a request to the other."""

import re
from uuid import uuid4

import pytest

from tests.support.api_user import get_field_errors
from tests.support.dates import build_event_payload, create_event
from tests.support.routes import CIRCLE_PREFIX, CIRCLE_ROUTES
from tests.support.stories import create_story

RECORD_PARAMETER_PATTERN = re.compile(r"{(person|relation|event|story|invite|user)_id}")
RECORD_ROUTES = [route for route in CIRCLE_ROUTES if RECORD_PARAMETER_PATTERN.search(route[1])]
# Route suffixes whose body has required fields. Without them, validation would answer first.
REQUIRED_BODIES = {
    "/members/{user_id}": {"role": "editor"},
    "/relations/{relation_id}": {"qualifier": "biological"},
    "/relatives": {"kind": "parent", "new_person": {"first_name": "Leo"}},
    "/dates/{kind}": {"date": None},
    "/merge": {"duplicate_id": str(uuid4())},
    "/portrait": {"photo_id": str(uuid4())},
}


@pytest.fixture
def foreign_ids(owner, create_user):
    other_path = owner.create_circle("Walkers")
    parent, child = (owner.create_person(other_path, name) for name in ("Rose", "David"))
    relation = owner.post_json(
        f"{other_path}/relations",
        from_person=parent["id"],
        to_person=child["id"],
        type="parent",
        qualifier="biological",
    )
    invite = owner.post_json(f"{other_path}/invites")
    member = create_user("walker")
    member.post_json(f"/invites/{invite['token']}/accept")
    return {
        "person_id": parent["id"],
        "relation_id": relation["id"],
        "event_id": create_event(owner, other_path)["id"],
        "story_id": create_story(owner, other_path)["id"],
        "invite_id": invite["id"],
        "user_id": member.id,
    }


@pytest.mark.parametrize(("method", "route"), RECORD_ROUTES)
def test_foreign_id_in_a_path_is_not_found(owner, circle_path, foreign_ids, method, route):
    path = route.replace(CIRCLE_PREFIX, circle_path).format(
        **foreign_ids, kind="birthday", question_id="any"
    )

    body = next((body for suffix, body in REQUIRED_BODIES.items() if route.endswith(suffix)), {})

    response = owner.request(method, path, json=body)

    assert response.status_code == 404, response.text


def test_foreign_person_cannot_be_me(owner, circle_path, foreign_ids):
    response = owner.put(f"{circle_path}/me", json={"person_id": foreign_ids["person_id"]})

    assert get_field_errors(response) == {"person_id": "not_found"}


def test_foreign_person_cannot_be_related(owner, circle_path, foreign_ids):
    body = {
        "from_person": owner.create_person(circle_path)["id"],
        "to_person": foreign_ids["person_id"],
        "type": "partner",
        "qualifier": "married",
    }

    assert list(get_field_errors(owner.post(f"{circle_path}/relations", json=body))) == [
        "to_person"
    ]


@pytest.mark.parametrize("field", ["person_id", "relation_id"])
def test_date_cannot_link_a_foreign_record(owner, circle_path, foreign_ids, field):
    body = build_event_payload(kind="anniversary", **{field: foreign_ids[field]})

    assert list(get_field_errors(owner.post(f"{circle_path}/dates", json=body))) == [field]


@pytest.mark.parametrize(
    ("field", "id_name"), [("person_ids", "person_id"), ("viewer_ids", "user_id")]
)
def test_story_cannot_link_a_foreign_record(owner, circle_path, foreign_ids, field, id_name):
    body = {
        "title": "Pie",
        "body": "",
        "kind": "memory",
        "visibility": "private",
        field: [foreign_ids[id_name]],
    }

    assert list(get_field_errors(owner.post(f"{circle_path}/stories", json=body))) == [field]
