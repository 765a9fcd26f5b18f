"""Reads INDI records."""

from dataclasses import dataclass, replace
from datetime import date

from fastgedcom.base import TrueLine

from rowan.domain.enums import Gender
from rowan.domain.imports.gedcom.dates import read_event_date
from rowan.domain.imports.gedcom.families import ChildLink, read_child_links
from rowan.domain.imports.gedcom.lines import get_sub_text, get_text, is_twin_association
from rowan.domain.imports.gedcom.names import has_two_last_names, read_name
from rowan.domain.imports.records import ImportProblem, PersonFields
from rowan.domain.imports.validation import validate_person_fields

_GENDERS = {"M": Gender.MALE, "F": Gender.FEMALE}


@dataclass(slots=True)
class Individual:
    xref: str
    uid: str
    fields: PersonFields
    has_two_last_names: bool
    # Keyed by the xref of the family.
    child_links: dict[str, ChildLink]
    twin_xrefs: list[str]


def read_individual(record: TrueLine, today: date, problems: list[ImportProblem]) -> Individual:
    name = read_name(record)
    fields = replace(
        name,
        gender=_GENDERS.get(get_sub_text(record, "SEX")[:1].upper()),
        birth=read_event_date(record.get_sub_line("BIRT"), name.full_name, today, problems),
        death=read_event_date(record.get_sub_line("DEAT"), name.full_name, today, problems),
        is_deceased=any(
            line.tag in ("DEAT", "BURI", "CREM") and line.payload != "N" for line in record
        ),
        phone=_read_phone(record),
    )
    return Individual(
        xref=record.tag,
        uid=get_sub_text(record, "UID") or get_sub_text(record, "_UID"),
        fields=validate_person_fields(fields, today, problems),
        has_two_last_names=has_two_last_names(record),
        child_links=read_child_links(record),
        twin_xrefs=[get_text(line) for line in record if is_twin_association(line)],
    )


def _read_phone(record: TrueLine) -> str | None:
    phones = (get_sub_text(line, "PHON") for line in (record, *record.get_sub_lines("RESI")))
    return next(filter(None, phones), None)
