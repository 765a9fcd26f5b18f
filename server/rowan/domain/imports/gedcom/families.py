"""Reads FAM records, and the qualifiers of the links between children and their families."""

from dataclasses import dataclass
from datetime import date

from fastgedcom.base import TrueLine

from rowan.domain.date_value import DateValue
from rowan.domain.enums import RelationQualifier
from rowan.domain.imports.gedcom.dates import read_event_date
from rowan.domain.imports.gedcom.lines import get_sub_text, get_text
from rowan.domain.imports.records import ImportProblem

# GEDCOM 5.5.1 has no marital status; _STAT is a common extension.
UNMARRIED_STATUS = "NOT MARRIED"
NOT_PARTNERS_STATUS = "NOT PARTNERS"

_UNMARRIED_VALUES = {UNMARRIED_STATUS, "NOTMARR", "NEVER MARRIED", "UNMARRIED", "PARTNERS"}
_QUALIFIER_BY_PEDIGREE = {
    "adopted": RelationQualifier.ADOPTED,
    "step": RelationQualifier.STEP,
    "stepchild": RelationQualifier.STEP,
    "foster": RelationQualifier.STEP,
    "guardian": RelationQualifier.STEP,
}

# The qualifiers that are not biological, keyed by the parent's tag: HUSB or WIFE.
ChildLink = dict[str, RelationQualifier]


@dataclass(slots=True)
class Family:
    xref: str
    # (tag, xref) pairs. Some exporters write two HUSB or two WIFE lines.
    parents: list[tuple[str, str]]
    # Keyed by the xref of the child.
    child_links: dict[str, ChildLink]
    weddings: list[DateValue | None]
    divorces: list[DateValue | None]
    are_partners: bool
    is_unmarried: bool


def read_family(record: TrueLine, today: date, problems: list[ImportProblem]) -> Family:
    def read_dates(*tags: str) -> list[DateValue | None]:
        events = [line for line in record if line.tag in tags and line.payload != "N"]
        return [read_event_date(event, record.tag, today, problems) for event in events]

    statuses = {
        get_sub_text(record, "_STAT").upper(),
        get_sub_text(record, "_MSTAT").upper(),
        get_sub_text(record.get_sub_line("MARR"), "TYPE").upper(),
    }
    has_no_marriage = bool(record.get_sub_line("_NMR")) or get_sub_text(record, "NO") == "MARR"
    return Family(
        xref=record.tag,
        parents=[(line.tag, get_text(line)) for line in record if line.tag in ("HUSB", "WIFE")],
        child_links={get_text(line): _read_pedigree(line) for line in record.get_sub_lines("CHIL")},
        weddings=read_dates("MARR"),
        divorces=read_dates("DIV", "ANUL"),
        are_partners=NOT_PARTNERS_STATUS not in statuses,
        is_unmarried=has_no_marriage or bool(statuses & _UNMARRIED_VALUES),
    )


def read_child_links(individual: TrueLine) -> dict[str, ChildLink]:
    links = {get_text(line): _read_pedigree(line) for line in individual.get_sub_lines("FAMC")}
    for adoption in individual.get_sub_lines("ADOP"):
        if family := adoption.get_sub_line("FAMC"):
            adopter = get_sub_text(family, "ADOP").upper()
            tags = [adopter] if adopter in ("HUSB", "WIFE") else ["HUSB", "WIFE"]
            links[get_text(family)] = dict.fromkeys(tags, RelationQualifier.ADOPTED)
    return links


def resolve_partnership(families: list[Family]) -> tuple[RelationQualifier, DateValue | None]:
    """Return the current status and the latest wedding of a couple with these `families`."""
    weddings = [wedding for family in families for wedding in family.weddings]
    divorces = [divorce for family in families for divorce in family.divorces]
    latest_wedding = max(filter(None, weddings), key=_get_sort_key, default=None)
    if divorces and not _is_remarried(weddings, divorces, latest_wedding):
        return RelationQualifier.DIVORCED, latest_wedding
    if families[-1].is_unmarried:
        return RelationQualifier.UNMARRIED, latest_wedding
    return RelationQualifier.MARRIED, latest_wedding


def _is_remarried(
    weddings: list[DateValue | None],
    divorces: list[DateValue | None],
    latest_wedding: DateValue | None,
) -> bool:
    if len(weddings) < 2:
        return False
    if latest_wedding and all(weddings) and all(divorces):
        return not any(latest_wedding.is_before(divorce) for divorce in filter(None, divorces))
    return len(weddings) > len(divorces)


def _get_sort_key(value: DateValue) -> tuple[int, int, int]:
    return value.year or 0, value.month or 0, value.day or 0


def _read_pedigree(line: TrueLine) -> ChildLink:
    """Read PEDI, which covers both parents, and the _FREL and _MREL extensions."""
    if not line.sub_lines:
        return {}
    pedigree = get_sub_text(line, "PEDI")
    if pedigree.upper() == "OTHER":
        pedigree = get_sub_text(line.get_sub_line("PEDI"), "PHRASE")
    link = {}
    for parent_tag, extension_tag in (("HUSB", "_FREL"), ("WIFE", "_MREL")):
        value = get_sub_text(line, extension_tag) or pedigree
        if qualifier := _QUALIFIER_BY_PEDIGREE.get(value.casefold()):
            link[parent_tag] = qualifier
    return link
