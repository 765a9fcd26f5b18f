from io import BytesIO

import pytest
from PIL import Image

from tests.support.api_user import get_field_errors
from tests.support.stories import (
    build_jpeg,
    create_story,
    list_stored_photo_ids,
    post_photo,
    upload_photo,
)


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [("thumbnail", (400, 200)), ("medium", (1200, 600)), ("full", (2000, 1000))],
)
def test_serves_a_story_photo_in_each_size(owner, editor, circle_path, size, expected_dimensions):
    photo_id = upload_photo(owner, circle_path, size=(2000, 1000))
    create_story(owner, circle_path, photo_ids=[photo_id])

    response = editor.get(f"{circle_path}/photos/{photo_id}", params={"size": size})

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "no-store"
    assert Image.open(BytesIO(response.content)).size == expected_dimensions


def test_refuses_a_file_that_is_not_an_image(owner, circle_path, context):
    response = post_photo(owner, circle_path, b"%PDF-1.7")

    assert (response.status_code, response.json()["code"]) == (422, "not_an_image")
    assert list_stored_photo_ids(context) == set()


def test_accepts_a_file_of_exactly_15_mb(owner, circle_path):
    content = build_jpeg().ljust(15 * 1024 * 1024, b"\0")

    assert post_photo(owner, circle_path, content).status_code == 201


def test_refuses_a_file_over_15_mb(owner, circle_path):
    response = post_photo(owner, circle_path, bytes(16 * 1024 * 1024))

    assert (response.status_code, response.json()["message"]) == (413, "The body exceeds 15 MB.")


def test_refuses_more_than_50_megapixels(owner, circle_path):
    content = BytesIO()
    Image.new("1", (8000, 7000)).save(content, "PNG")

    response = post_photo(owner, circle_path, content.getvalue())

    assert (response.status_code, response.json()["code"]) == (422, "photo_too_many_pixels")


def test_failed_write_is_reported(owner, circle_path, settings):
    settings.photo_directory.write_text("a file at the directory's path")

    response = post_photo(owner, circle_path, build_jpeg())

    assert (response.status_code, response.json()["code"]) == (503, "photo_not_stored")


def test_unattached_upload_is_served_only_to_its_uploader(owner, contributor, circle_path):
    photo_path = f"{circle_path}/photos/{upload_photo(contributor, circle_path)}"

    assert contributor.get(photo_path).status_code == 200
    assert owner.get(photo_path).status_code == 404


def test_private_story_photo_is_served_only_to_readers(owner, editor, contributor, circle_path):
    photo_id = upload_photo(contributor, circle_path)
    create_story(
        contributor, circle_path, visibility="private", viewer_ids=[editor.id], photo_ids=[photo_id]
    )

    assert editor.get(f"{circle_path}/photos/{photo_id}").status_code == 200
    assert owner.get(f"{circle_path}/photos/{photo_id}").status_code == 404


def test_photo_is_not_served_through_another_circle(owner, circle_path):
    photo_id = upload_photo(owner, circle_path)

    assert owner.get(f"{owner.create_circle('Others')}/photos/{photo_id}").status_code == 404


def test_deleted_story_photo_is_served_again_after_a_restore(owner, circle_path):
    photo_id = upload_photo(owner, circle_path)
    story = create_story(owner, circle_path, photo_ids=[photo_id])

    owner.delete(f"{circle_path}/stories/{story['id']}").raise_for_status()
    status_while_deleted = owner.get(f"{circle_path}/photos/{photo_id}").status_code
    owner.post_json(f"{circle_path}/stories/{story['id']}/restore")

    assert status_while_deleted == 404
    assert owner.get(f"{circle_path}/photos/{photo_id}").status_code == 200


def test_update_reorders_adds_and_deletes_photos(owner, editor, circle_path, context):
    kept_id, removed_id = upload_photo(owner, circle_path), upload_photo(owner, circle_path)
    story = create_story(owner, circle_path, photo_ids=[kept_id, removed_id])
    added_id = upload_photo(editor, circle_path)

    response = editor.patch(
        f"{circle_path}/stories/{story['id']}", json={"photo_ids": [added_id, kept_id]}
    )

    assert [photo["id"] for photo in response.json()["photos"]] == [added_id, kept_id]
    assert list_stored_photo_ids(context) == {added_id, kept_id}


def test_upload_of_another_member_cannot_be_attached(owner, editor, circle_path):
    story = create_story(owner, circle_path)

    response = owner.patch(
        f"{circle_path}/stories/{story['id']}",
        json={"photo_ids": [upload_photo(editor, circle_path)]},
    )

    assert get_field_errors(response) == {"photo_ids": "not_found"}


def test_viewer_cannot_move_a_private_photo_to_a_circle_story(owner, editor, circle_path):
    photo_id = upload_photo(owner, circle_path)
    create_story(
        owner, circle_path, visibility="private", viewer_ids=[editor.id], photo_ids=[photo_id]
    )
    story = create_story(editor, circle_path)

    response = editor.patch(f"{circle_path}/stories/{story['id']}", json={"photo_ids": [photo_id]})

    assert get_field_errors(response) == {"photo_ids": "not_found"}
