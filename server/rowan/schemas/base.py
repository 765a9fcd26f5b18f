"""Base classes and field types shared by all schemas."""

import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints

from rowan.domain.limits import MAX_NAME_LENGTH


class RequestSchema(BaseModel):
    pass


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class RecordCreate(RequestSchema):
    id: UUID | None = Field(
        default=None, description="Client-generated. A retry with the same id adds nothing."
    )


class RecordUpdate(RequestSchema):
    """Omitted fields keep their value."""

    version: int | None = Field(
        default=None, description="The version that the client read. A stale one gets 409."
    )


def _normalize_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    return unicodedata.normalize("NFC", " ".join(value.replace("\0", " ").split()))


def _normalize_optional_line(value: object) -> object:
    normalized = _normalize_line(value)
    return None if normalized == "" else normalized


# Collapses line breaks and repeated spaces, so that the text is safe in an e-mail header.
SINGLE_LINE = BeforeValidator(_normalize_line)
# As SINGLE_LINE, and blank text becomes None.
OPTIONAL_SINGLE_LINE = BeforeValidator(_normalize_optional_line)

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
OptionalName = Annotated[
    Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH)] | None, OPTIONAL_SINGLE_LINE
]
