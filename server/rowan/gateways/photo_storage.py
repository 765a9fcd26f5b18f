import os
from collections.abc import Iterator, Mapping
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from rowan.domain.images import PhotoSize


class PhotoStorageError(Exception):
    """A photo could not be written, for example because the disk is full."""


class PhotoStorage:
    """Stores immutable files as `<directory>/<first two ID digits>/<photo ID>.<size>.jpg`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, photo_id: UUID, size: PhotoSize) -> Path:
        return self._get_shard_directory(photo_id) / f"{photo_id}.{size}.jpg"

    def save_photo(self, photo_id: UUID, variants: Mapping[PhotoSize, bytes]) -> None:
        """Return once every variant is on disk. Raises PhotoStorageError and leaves no file."""
        shard_directory = self._get_shard_directory(photo_id)
        try:
            shard_directory.mkdir(parents=True, exist_ok=True)
            for size, content in variants.items():
                _write_file_atomically(self.get_path(photo_id, size), content)
            _sync_directory(shard_directory)
            _sync_directory(self.directory)
        except OSError as error:
            self.delete_photo(photo_id)
            raise PhotoStorageError(f"Cannot write photo_id={photo_id}: {error}") from error

    def delete_photo(self, photo_id: UUID) -> None:
        """Delete every variant and partial write. A missing photo is not an error."""
        for path in self._get_shard_directory(photo_id).glob(f"{photo_id}.*"):
            path.unlink(missing_ok=True)

    def list_photo_ids(self) -> Iterator[UUID]:
        """Yield the ID of every file, including the partial writes of an interrupted upload."""
        for path in self.directory.glob("??/*.jpg*"):
            # A file with another name is not ours.
            with suppress(ValueError):
                yield UUID(path.name.partition(".")[0])

    def _get_shard_directory(self, photo_id: UUID) -> Path:
        return self.directory / photo_id.hex[:2]


def _write_file_atomically(path: Path, content: bytes) -> None:
    partial_path = path.with_name(f"{path.name}.partial")
    with partial_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    partial_path.replace(path)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
