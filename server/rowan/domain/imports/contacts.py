"""Flat lists of people: phone contacts, and the rows of a CSV file."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import date

from rowan.domain.date_value import DateValue
from rowan.domain.imports.records import (
    ImportProblem,
    ImportSource,
    ParsedImport,
    ParsedPerson,
    PersonFields,
    ProblemCode,
    compute_source_key,
)
from rowan.domain.imports.validation import (
    check_person_count,
    clean_text,
    validate_person_fields,
)
from rowan.domain.imports.written_dates import build_date_value

# Apple stores a birthday with no year in 1604, and other address books copy that.
_PLACEHOLDER_YEAR = 1604


@dataclass(frozen=True, slots=True)
class Contact:
    first_name: str | None = None
    middle_name: str | None = None
    last_name: str | None = None
    birth_last_name: str | None = None
    phone: str | None = None
    birth_year: int | None = None
    birth_month: int | None = None
    birth_day: int | None = None


def read_contacts(contacts: Iterable[Contact], today: date) -> ParsedImport:
    parsed = ParsedImport(ImportSource.CONTACTS)
    entries = [_read_contact(contact, parsed.problems) for contact in contacts]
    add_list_entries(parsed, entries, today)
    return parsed


def add_list_entries(parsed: ParsedImport, entries: list[PersonFields], today: date) -> None:
    """Add each distinct entry to `parsed`. An entry has no ID, so its values identify it."""
    check_person_count(len(entries))
    source_keys: set[str] = set()
    for entry in entries:
        fields = _remove_future_year(_remove_placeholder_year(entry), today, parsed.problems)
        fields = validate_person_fields(fields, today, parsed.problems)
        source_key = compute_source_key(fields.full_name, fields.birth, fields.phone)
        if source_key in source_keys:
            parsed.problems.append(ImportProblem(ProblemCode.DUPLICATE_RECORD, fields.full_name))
        else:
            source_keys.add(source_key)
            parsed.people.append(ParsedPerson(source_key, fields))


def _read_contact(contact: Contact, problems: list[ImportProblem]) -> PersonFields:
    fields = PersonFields(
        first_name=clean_text(contact.first_name),
        middle_name=clean_text(contact.middle_name),
        last_name=clean_text(contact.last_name),
        birth_last_name=clean_text(contact.birth_last_name),
        phone=clean_text(contact.phone),
    )
    date_parts = (contact.birth_year or None, contact.birth_month, contact.birth_day)
    if not any(date_parts):
        return fields
    try:
        return replace(fields, birth=build_date_value(*date_parts))
    except ValueError:
        value = "-".join(str(part) for part in date_parts if part is not None)
        problems.append(ImportProblem(ProblemCode.INVALID_DATE, fields.full_name, value))
        return fields


def _remove_placeholder_year(fields: PersonFields) -> PersonFields:
    birth = fields.birth
    if birth and birth.day and birth.year == _PLACEHOLDER_YEAR:
        return replace(fields, birth=replace(birth, year=None))
    return fields


def _remove_future_year(
    fields: PersonFields, today: date, problems: list[ImportProblem]
) -> PersonFields:
    """Spreadsheets and address books add the current year to a birthday typed without one."""
    birth = fields.birth
    if not birth or not birth.day or not DateValue.from_date(today).is_before(birth):
        return fields
    problems.append(ImportProblem(ProblemCode.FUTURE_BIRTH_YEAR, fields.full_name, str(birth.year)))
    return replace(fields, birth=replace(birth, year=None))
