import pytest

from tests.support.api_user import get_field_errors
from tests.support.stories import create_story, list_stored_photo_ids, upload_photo


@pytest.fixture
def person_path(owner, circle_path):
    return f"{circle_path}/people/{owner.create_person(circle_path)['id']}"


@pytest.fixture
def portrait_id(owner, circle_path, person_path):
    photo_id = upload_photo(owner, circle_path)
    owner.put(f"{person_path}/portrait", json={"photo_id": photo_id}).raise_for_status()
    return photo_id


def test_portrait_is_served_to_every_member(contributor, circle_path, person_path, portrait_id):
    assert contributor.get_json(person_path)["photo_id"] == portrait_id
    assert contributor.get(f"{circle_path}/photos/{portrait_id}").status_code == 200


@pytest.mark.usefixtures("portrait_id")
def test_replacing_a_portrait_deletes_the_old_files(owner, circle_path, person_path, context):
    new_id = upload_photo(owner, circle_path)

    owner.put(f"{person_path}/portrait", json={"photo_id": new_id}).raise_for_status()

    assert list_stored_photo_ids(context) == {new_id}


def test_repeated_request_keeps_the_portrait(owner, person_path, portrait_id, context):
    owner.put(f"{person_path}/portrait", json={"photo_id": portrait_id}).raise_for_status()

    assert list_stored_photo_ids(context) == {portrait_id}


@pytest.mark.usefixtures("portrait_id")
def test_removing_a_portrait_deletes_its_files(owner, person_path, context):
    owner.delete(f"{person_path}/portrait").raise_for_status()

    assert owner.get_json(person_path)["photo_id"] is None
    assert list_stored_photo_ids(context) == set()


def test_contributor_cannot_set_portrait_of_person_created_by_another_member(
    contributor, circle_path, person_path
):
    photo_id = upload_photo(contributor, circle_path)

    assert (
        contributor.put(f"{person_path}/portrait", json={"photo_id": photo_id}).status_code == 403
    )


def test_private_story_photo_cannot_become_a_portrait(owner, circle_path, person_path):
    photo_id = upload_photo(owner, circle_path)
    create_story(owner, circle_path, visibility="private", photo_ids=[photo_id])

    response = owner.put(f"{person_path}/portrait", json={"photo_id": photo_id})

    assert get_field_errors(response) == {"photo_id": "not_found"}
