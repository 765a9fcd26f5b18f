from uuid import UUID

import pytest

from rowan.domain.images import PhotoSize
from rowan.gateways.photo_storage import PhotoStorage, PhotoStorageError

PHOTO_ID = UUID("aa000000-0000-4000-8000-000000000001")
OTHER_PHOTO_ID = UUID("aa000000-0000-4000-8000-000000000002")
VARIANTS = {PhotoSize.FULL: b"full", PhotoSize.THUMBNAIL: b"thumbnail"}


@pytest.fixture
def storage(tmp_path):
    return PhotoStorage(tmp_path / "photos")


def test_saves_each_variant(storage):
    storage.save_photo(PHOTO_ID, VARIANTS)

    assert storage.get_path(PHOTO_ID, PhotoSize.FULL).read_bytes() == b"full"
    assert storage.get_path(PHOTO_ID, PhotoSize.THUMBNAIL).read_bytes() == b"thumbnail"


def test_deletes_only_the_given_photo(storage):
    storage.save_photo(PHOTO_ID, VARIANTS)
    storage.save_photo(OTHER_PHOTO_ID, VARIANTS)

    storage.delete_photo(PHOTO_ID)

    assert set(storage.list_photo_ids()) == {OTHER_PHOTO_ID}


def test_failed_write_leaves_no_file(storage, monkeypatch):
    def raise_disk_full(descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr("os.fsync", raise_disk_full)

    with pytest.raises(PhotoStorageError, match="No space left"):
        storage.save_photo(PHOTO_ID, VARIANTS)

    assert list(storage.list_photo_ids()) == []


def test_reports_a_directory_that_cannot_be_created(storage):
    storage.directory.write_text("a file at the directory's path")

    with pytest.raises(PhotoStorageError):
        storage.save_photo(PHOTO_ID, VARIANTS)


def test_listing_skips_foreign_files(storage):
    (storage.directory / "aa").mkdir(parents=True)
    (storage.directory / "aa" / "holiday.jpg").touch()

    assert list(storage.list_photo_ids()) == []
