from contextlib import suppress
from uuid import uuid4

from sqlalchemy import true

from rowan.domain.images import PhotoSize
from rowan.jobs.cleanup import clean_up
from rowan.services.photo_deletion import delete_photos
from tests.support.stories import create_story, list_stored_photo_ids, upload_photo


def create_story_photo(user, circle_path, **story_fields):
    """Return the photo's ID and its story's path."""
    photo_id = upload_photo(user, circle_path)
    story = create_story(user, circle_path, photo_ids=[photo_id], **story_fields)
    return photo_id, f"{circle_path}/stories/{story['id']}"


def create_portrait(user, circle_path):
    """Return the photo's ID and its person's path."""
    photo_id = upload_photo(user, circle_path)
    person_path = f"{circle_path}/people/{user.create_person(circle_path)['id']}"
    user.put(f"{person_path}/portrait", json={"photo_id": photo_id}).raise_for_status()
    return photo_id, person_path


def test_cleanup_keeps_photos_of_private_and_restorable_records(owner, circle_path, context, clock):
    private_photo_id, _ = create_story_photo(owner, circle_path, visibility="private")
    photo_id, story_path = create_story_photo(owner, circle_path)
    portrait_id, person_path = create_portrait(owner, circle_path)
    owner.delete(story_path).raise_for_status()
    owner.delete(person_path).raise_for_status()

    clock.advance(days=29)
    clean_up(context)

    assert list_stored_photo_ids(context) == {private_photo_id, photo_id, portrait_id}


def test_purging_a_story_and_a_person_deletes_their_files(owner, circle_path, context, clock):
    _, story_path = create_story_photo(owner, circle_path, visibility="private")
    _, person_path = create_portrait(owner, circle_path)
    owner.delete(story_path).raise_for_status()
    owner.delete(person_path).raise_for_status()

    clock.advance(days=31)
    clean_up(context)

    assert list_stored_photo_ids(context) == set()


def test_cleanup_deletes_an_unattached_upload_after_a_day(owner, circle_path, context, clock):
    upload_photo(owner, circle_path)
    clock.advance(hours=25)
    recent_id = upload_photo(owner, circle_path)

    clean_up(context)

    assert list_stored_photo_ids(context) == {recent_id}


def test_cleanup_deletes_a_file_without_a_row(context):
    context.photo_storage.save_photo(uuid4(), {PhotoSize.FULL: b"content"})

    clean_up(context)

    assert list_stored_photo_ids(context) == set()


def test_deleting_a_circle_deletes_only_its_files(owner, editor, circle_path, context):
    create_story_photo(editor, circle_path, visibility="private")
    create_portrait(owner, circle_path)
    other_photo_id, _ = create_story_photo(owner, owner.create_circle("Others"))

    owner.delete(circle_path).raise_for_status()

    assert list_stored_photo_ids(context) == {other_photo_id}


def test_deleting_an_account_keeps_only_its_circle_visible_files(editor, circle_path, context):
    create_story_photo(editor, circle_path, visibility="private")
    upload_photo(editor, circle_path)
    circle_photo_id, _ = create_story_photo(editor, circle_path)

    editor.delete("/me").raise_for_status()

    assert list_stored_photo_ids(context) == {circle_photo_id}


def test_rolled_back_deletion_keeps_the_files(owner, circle_path, context):
    photo_id, _ = create_story_photo(owner, circle_path)

    with suppress(RuntimeError), context.database.begin_write() as session:
        delete_photos(session, context.photo_storage, true())
        raise RuntimeError

    assert list_stored_photo_ids(context) == {photo_id}
