import json
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

from tests.support.stories import create_story, upload_photo


def download_archive(user):
    response = user.get("/me/export/archive")
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def test_archive_holds_the_same_document_as_the_json_export(owner, circle_path):
    create_story(owner, circle_path, title="Пирог")

    document = json.loads(download_archive(owner).read("rowan-export.json"))

    assert document == owner.get_json("/me/export")


def test_archive_holds_story_photos_and_portraits(owner, circle_path):
    photo_id, portrait_id = upload_photo(owner, circle_path), upload_photo(owner, circle_path)
    create_story(owner, circle_path, photo_ids=[photo_id])
    person_path = f"{circle_path}/people/{owner.create_person(circle_path)['id']}"
    owner.put(f"{person_path}/portrait", json={"photo_id": portrait_id}).raise_for_status()

    archive = download_archive(owner)

    expected_names = {"rowan-export.json", f"photos/{photo_id}.jpg", f"photos/{portrait_id}.jpg"}
    assert set(archive.namelist()) == expected_names
    served_photo = owner.get(f"{circle_path}/photos/{photo_id}").content
    assert archive.read(f"photos/{photo_id}.jpg") == served_photo


def test_archive_is_valid_when_a_photo_file_is_missing(owner, circle_path, context):
    photo_id = upload_photo(owner, circle_path)
    create_story(owner, circle_path, photo_ids=[photo_id])
    context.photo_storage.delete_photo(UUID(photo_id))

    assert download_archive(owner).namelist() == ["rowan-export.json"]


def test_archive_requires_a_token(client):
    assert client.get("/me/export/archive").status_code == 401
