"""The export as a ZIP file: the JSON document and every photo that it names."""

from collections.abc import Iterator
from io import RawIOBase
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from rowan.domain.images import PhotoSize
from rowan.gateways.photo_storage import PhotoStorage
from rowan.schemas.export import UserExport

DOCUMENT_NAME = "rowan-export.json"


class _ChunkBuffer(RawIOBase):
    """An unseekable output, so that ZipFile never returns to bytes that have been sent."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, data: Any, /) -> int:
        self._content.extend(data)
        return len(data)

    def take_chunk(self) -> bytes:
        chunk = bytes(self._content)
        self._content.clear()
        return chunk


def stream_export_archive(export: UserExport, storage: PhotoStorage) -> Iterator[bytes]:
    """Yield the archive in chunks, holding one photo in memory at a time."""
    buffer = _ChunkBuffer()
    timestamp = export.exported_at.timetuple()[:6]
    with ZipFile(buffer, "w") as archive:
        document = export.model_dump_json(indent=2)
        archive.writestr(ZipInfo(DOCUMENT_NAME, timestamp), document, ZIP_DEFLATED)
        for photo_id in _list_photo_ids(export):
            try:
                content = storage.get_path(photo_id, PhotoSize.FULL).read_bytes()
            except FileNotFoundError:
                # A member deleted the photo during the download.
                continue
            archive.writestr(ZipInfo(f"photos/{photo_id}.jpg", timestamp), content)
            yield buffer.take_chunk()
    yield buffer.take_chunk()


def _list_photo_ids(export: UserExport) -> Iterator[UUID]:
    for circle in export.circles:
        yield from (person.photo_id for person in circle.people if person.photo_id is not None)
        for story in circle.stories:
            yield from story.photo_ids
