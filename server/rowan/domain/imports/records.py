"""The parsed form that GEDCOM files, CSV files and phone contacts share."""

from dataclasses import dataclass, field
from enum import StrEnum
from hashlib import blake2b

from rowan.domain.date_value import DateValue
from rowan.domain.enums import Gender, RelationQualifier, RelationType


class ImportSource(StrEnum):
    GEDCOM = "gedcom"
    CSV = "csv"
    CONTACTS = "contacts"


class ProblemCode(StrEnum):
    """Why a record, or a part of one, is not imported as written."""

    ROW_WITHOUT_NAME = "row_without_name"
    ROW_WITH_INVALID_DATE = "row_with_invalid_date"
    ROW_WITH_EXTRA_CELLS = "row_with_extra_cells"
    DUPLICATE_RECORD = "duplicate_record"
    IGNORED_COLUMN = "ignored_column"
    ASSUMED_CENTURY = "assumed_century"
    INVALID_LINE = "invalid_line"
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"
    FUTURE_BIRTH_YEAR = "future_birth_year"
    DEATH_BEFORE_BIRTH = "death_before_birth"
    NAME_TRUNCATED = "name_truncated"
    INVALID_PHONE = "invalid_phone"
    UNKNOWN_REFERENCE = "unknown_reference"
    DUPLICATE_REFERENCE = "duplicate_reference"
    RELATION_SELF_LINK = "relation_self_link"
    RELATION_CYCLE = "relation_cycle"
    RELATION_TOO_MANY_PARENTS = "relation_too_many_parents"
    UPDATE_NOT_ALLOWED = "update_not_allowed"


class OmittedKind(StrEnum):
    """GEDCOM content that has no equivalent in a circle."""

    SOURCES = "sources"
    PLACES = "places"
    NOTES = "notes"
    MEDIA = "media"
    # An anniversary needs a day and a month.
    PARTIAL_WEDDING_DATES = "partial_wedding_dates"
    OTHER_FACTS = "other_facts"


@dataclass(frozen=True, slots=True)
class ImportProblem:
    code: ProblemCode
    name: str | None = None
    value: str | None = None
    row_number: int | None = None


@dataclass(frozen=True, slots=True)
class PersonFields:
    """The Person columns that an import reads and an export writes."""

    first_name: str | None = None
    middle_name: str | None = None
    last_name: str | None = None
    birth_last_name: str | None = None
    gender: Gender | None = None
    birth: DateValue | None = None
    death: DateValue | None = None
    is_deceased: bool = False
    phone: str | None = None

    @property
    def full_name(self) -> str:
        return " ".join(filter(None, (self.first_name, self.middle_name, self.last_name)))


PERSON_FIELD_NAMES = tuple(PersonFields.__dataclass_fields__)


@dataclass(frozen=True, slots=True)
class ParsedPerson:
    # Identifies the record across repeated imports of the same data.
    source_key: str
    fields: PersonFields


@dataclass(frozen=True, slots=True)
class ParsedRelation:
    """For type=parent, from_index is the parent. Indexes refer to ParsedImport.people."""

    from_index: int
    to_index: int
    type: RelationType
    qualifier: RelationQualifier
    wedding: DateValue | None = None


@dataclass(slots=True)
class ParsedImport:
    source: ImportSource
    people: list[ParsedPerson] = field(default_factory=list)
    relations: list[ParsedRelation] = field(default_factory=list)
    # Children of a family with no known parent.
    sibling_groups: list[list[int]] = field(default_factory=list)
    twin_groups: list[list[int]] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)
    omitted_counts: dict[OmittedKind, int] = field(default_factory=dict)


class InvalidImportError(ValueError):
    """The whole input is rejected. The app translates `code` and inserts `value` into the text."""

    def __init__(self, code: str, message: str, value: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.value = value


def compute_source_key(*parts: object) -> str:
    text = "\0".join(str(part) for part in parts)
    return blake2b(text.encode(), digest_size=16).hexdigest()


def compute_uid_source_key(uid: str) -> str:
    """The key of a GEDCOM record with a UID. An export writes the person's ID as the UID."""
    return compute_source_key("uid", uid.replace("-", "").upper())
