"""Writes people and relations as GEDCOM 5.5.1, in the form that the reader restores exactly."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date

from rowan.domain.date_value import DateValue
from rowan.domain.enums import Gender, RelationQualifier
from rowan.domain.imports.gedcom.dates import format_gedcom_date
from rowan.domain.imports.gedcom.export_families import ExportFamily, group_into_families
from rowan.domain.imports.gedcom.families import NOT_PARTNERS_STATUS, UNMARRIED_STATUS
from rowan.domain.imports.gedcom.lines import TWIN_ROLE
from rowan.domain.imports.gedcom.names import FIRST_NAME_TAG, is_plain_name
from rowan.domain.imports.records import ParsedRelation, PersonFields

# A line holds 255 bytes, and a character takes up to 4.
_MAX_VALUE_LENGTH = 58
_SEX_CODES = {Gender.MALE: "M", Gender.FEMALE: "F", None: "U"}
_PARENT_TAGS = (("HUSB", "_FREL"), ("WIFE", "_MREL"))
_PEDIGREES = {
    RelationQualifier.BIOLOGICAL: "Natural",
    RelationQualifier.ADOPTED: "Adopted",
    RelationQualifier.STEP: "Step",
}


@dataclass(slots=True)
class ExportTree:
    """Indexes refer to `people`, a list of (UID, fields) pairs."""

    people: list[tuple[str, PersonFields]]
    relations: list[ParsedRelation] = field(default_factory=list)
    sibling_groups: list[list[int]] = field(default_factory=list)
    twin_groups: list[list[int]] = field(default_factory=list)


def write_gedcom(tree: ExportTree, submitter_name: str, today: date) -> str:
    genders = [fields.gender for _, fields in tree.people]
    families = group_into_families(genders, tree.relations, tree.sibling_groups)
    link_lines = _build_link_lines(families, tree.twin_groups)

    lines = list(_write_header(submitter_name, today))
    for index, (uid, fields) in enumerate(tree.people):
        lines += [f"0 {_format_person_xref(index)} INDI", *_write_person(fields)]
        lines += [*link_lines[index], f"1 _UID {uid}"]
    for index, family in enumerate(families):
        lines += [f"0 {_format_family_xref(index)} FAM", *_write_family(family)]
    lines.append("0 TRLR")
    return "".join(f"{line}\r\n" for line in lines)


def _format_person_xref(index: int) -> str:
    return f"@I{index + 1}@"


def _format_family_xref(index: int) -> str:
    return f"@F{index + 1}@"


def _write_value(level: int, tag: str, text: str) -> Iterator[str]:
    """Write users' text, so that no part of it can become a line or a pointer of its own."""
    prefix = f"{level} {tag}"
    for text_line in text.splitlines() or [""]:
        for chunk in _split_into_chunks(text_line):
            yield f"{prefix} {chunk.replace('@', '@@')}".rstrip()
            prefix = f"{level + 1} CONC"
        prefix = f"{level + 1} CONT"


def _split_into_chunks(text: str) -> Iterator[str]:
    while len(text) > _MAX_VALUE_LENGTH:
        # Readers strip trailing spaces, so a chunk does not end with one.
        length = len(text[:_MAX_VALUE_LENGTH].rstrip()) or _MAX_VALUE_LENGTH
        yield text[:length]
        text = text[length:]
    yield text


def _write_header(submitter_name: str, today: date) -> Iterator[str]:
    yield from ("0 HEAD", "1 SOUR ROWAN", "2 NAME Rowan", "1 SUBM @U1@")
    yield f"1 DATE {format_gedcom_date(DateValue.from_date(today))}"
    yield from ("1 GEDC", "2 VERS 5.5.1", "2 FORM LINEAGE-LINKED", "1 CHAR UTF-8", "0 @U1@ SUBM")
    yield from _write_value(1, "NAME", submitter_name)


def _write_person(fields: PersonFields) -> Iterator[str]:
    yield from _write_name(fields, fields.last_name or "")
    if fields.birth_last_name:
        yield from _write_name(fields, fields.birth_last_name)
        yield "2 TYPE birth"
    yield f"1 SEX {_SEX_CODES[fields.gender]}"
    if fields.birth:
        yield from _write_event("BIRT", fields.birth)
    if fields.death or fields.is_deceased:
        yield from _write_event("DEAT", fields.death)
    if fields.phone:
        yield "1 RESI"
        yield from _write_value(2, "PHON", fields.phone)


def _write_name(fields: PersonFields, last_name: str) -> Iterator[str]:
    given_names = " ".join(filter(None, (fields.first_name, fields.middle_name)))
    # Slashes delimit the last name in NAME. The pieces below keep the exact text.
    name = f"{given_names.replace('/', ' ')} /{last_name.replace('/', ' ')}/"
    yield from _write_value(1, "NAME", name.lstrip())
    if given_names:
        yield from _write_value(2, "GIVN", given_names)
    if last_name:
        yield from _write_value(2, "SURN", last_name)
    # Other programs warn about an unknown tag, so it is written only where it is needed.
    if not is_plain_name(fields.first_name, fields.middle_name, last_name):
        yield from _write_value(2, FIRST_NAME_TAG, fields.first_name or "")


def _write_event(tag: str, value: DateValue | None) -> list[str]:
    return [f"1 {tag}", f"2 DATE {format_gedcom_date(value)}"] if value else [f"1 {tag} Y"]


def _build_link_lines(
    families: list[ExportFamily], twin_groups: list[list[int]]
) -> dict[int, list[str]]:
    """Return the FAMS, FAMC and ASSO lines of each person."""
    lines: dict[int, list[str]] = defaultdict(list)
    for family_index, family in enumerate(families):
        xref = _format_family_xref(family_index)
        for parent in family.parents:
            if parent is not None:
                lines[parent].append(f"1 FAMS {xref}")
        for child, qualifiers in family.children.items():
            lines[child].append(f"1 FAMC {xref}")
            if set(qualifiers.values()) == {RelationQualifier.ADOPTED}:
                lines[child].append("2 PEDI adopted")
    for group in twin_groups:
        for person in group:
            for twin in group:
                if twin != person:
                    lines[person] += [f"1 ASSO {_format_person_xref(twin)}", f"2 RELA {TWIN_ROLE}"]
    return lines


def _write_family(family: ExportFamily) -> Iterator[str]:
    parents = [
        (parent, *tags)
        for parent, tags in zip(family.parents, _PARENT_TAGS, strict=True)
        if parent is not None
    ]
    for parent, tag, _ in parents:
        yield f"1 {tag} {_format_person_xref(parent)}"
    for child, qualifiers in family.children.items():
        yield f"1 CHIL {_format_person_xref(child)}"
        if set(qualifiers.values()) - {RelationQualifier.BIOLOGICAL}:
            for parent, _, pedigree_tag in parents:
                yield f"2 {pedigree_tag} {_PEDIGREES[qualifiers[parent]]}"
    if family.partnership:
        yield from _write_partnership(family.partnership)
    elif len(parents) == 2:
        yield f"1 _STAT {NOT_PARTNERS_STATUS}"


def _write_partnership(relation: ParsedRelation) -> Iterator[str]:
    if relation.qualifier is RelationQualifier.UNMARRIED:
        yield f"1 _STAT {UNMARRIED_STATUS}"
    if relation.qualifier is not RelationQualifier.UNMARRIED or relation.wedding:
        yield from _write_event("MARR", relation.wedding)
    if relation.qualifier is RelationQualifier.DIVORCED:
        yield "1 DIV Y"
