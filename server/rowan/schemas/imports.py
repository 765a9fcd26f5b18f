from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict, Field

from rowan.domain.date_value import DateValue
from rowan.domain.imports.contacts import Contact
from rowan.domain.imports.matching import MatchKind
from rowan.domain.imports.records import ImportSource, OmittedKind, ProblemCode
from rowan.domain.limits import MAX_PEOPLE_PER_CIRCLE
from rowan.schemas.base import RequestSchema, ResponseSchema
from rowan.schemas.errors import ErrorResponse
from rowan.schemas.people import PersonRead


class ImportErrorResponse(ErrorResponse):
    # A failed request validation has the same status and no value, so it is not required.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    value: str | None = Field(
        default=None, description="The encoding, row number or date that `code` refers to."
    )


class ContactsImportCreate(RequestSchema):
    contacts: list[Contact] = Field(min_length=1, max_length=MAX_PEOPLE_PER_CIRCLE)


class ImportPersonSummary(ResponseSchema):
    full_name: str = Field(description="Empty when it is unknown.")
    birth: DateValue | None
    death: DateValue | None


class ImportMatchRead(ResponseSchema):
    record_index: int
    record: ImportPersonSummary
    person_id: UUID
    person: ImportPersonSummary
    kind: MatchKind
    is_same_person: bool = Field(description="What a commit assumes without a decision.")


class ImportProblemRead(ResponseSchema):
    code: ProblemCode
    name: str | None
    value: str | None
    row_number: int | None


class OmittedContent(ResponseSchema):
    kind: OmittedKind
    count: int


class ImportCounts(ResponseSchema):
    added_person_count: int
    updated_person_count: int = Field(description="Existing people whose empty fields are filled.")
    added_relation_count: int
    added_anniversary_count: int
    problems: list[ImportProblemRead] = Field(description="The first of problem_count.")
    problem_count: int


class ImportPreview(ImportCounts):
    """The counts are those of a commit without decisions."""

    id: UUID
    source: ImportSource
    new_people: list[ImportPersonSummary] = Field(description="The first of new_person_count.")
    new_person_count: int = Field(description="Records that match nobody.")
    matches: list[ImportMatchRead]
    omitted: list[OmittedContent]


class ImportDecision(RequestSchema):
    record_index: int
    person_id: UUID | None = Field(description="The same person, or null to add a new one.")


class ImportCommit(RequestSchema):
    decisions: list[ImportDecision] = Field(default=[], max_length=MAX_PEOPLE_PER_CIRCLE)


class ImportProgressRead(ResponseSchema):
    fraction: float = Field(description="0 until the commit writes rows, and 1 once it is done.")


class ImportResult(ImportCounts):
    id: UUID
    source: ImportSource
    committed_at: datetime


class ImportUndoResult(ResponseSchema):
    removed_person_count: int
    kept_person_count: int = Field(description="People edited or referenced since the import.")


class PersonMerge(RequestSchema):
    duplicate_id: UUID


class PersonMergeResult(ResponseSchema):
    person: PersonRead
    skipped_relation_count: int = Field(
        description="Relations of the duplicate that would break a relation rule."
    )
