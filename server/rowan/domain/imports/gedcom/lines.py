"""Splits GEDCOM text into records and reads their values."""

import re
from collections import Counter
from collections.abc import Iterator
from itertools import pairwise

from fastgedcom.base import FakeLine, TrueLine
from fastgedcom.parser import (
    LevelInconsistencyWarning,
    LevelParsingWarning,
    LineParsingWarning,
    parse,
)

from rowan.domain.imports.records import ImportProblem, InvalidImportError, OmittedKind, ProblemCode
from rowan.domain.imports.validation import clean_text

Line = TrueLine | FakeLine

_RECORD_START = re.compile(r"^[ \t]*0 ", re.MULTILINE)
_LINE_WARNINGS = (LineParsingWarning, LevelParsingWarning, LevelInconsistencyWarning)
_OMITTED_KIND_BY_TAG = {
    "SOUR": OmittedKind.SOURCES,
    "PLAC": OmittedKind.PLACES,
    "NOTE": OmittedKind.NOTES,
    "SNOTE": OmittedKind.NOTES,
    "OBJE": OmittedKind.MEDIA,
}
# Level 1 tags that are imported, counted as their own kind, or mere bookkeeping.
_ACCOUNTED_TAGS = {
    *("NAME", "SEX", "BIRT", "DEAT", "ADOP", "FAMC", "FAMS", "HUSB", "WIFE", "CHIL", "MARR"),
    *("DIV", "ANUL", "NO", "PHON", "_STAT", "_MSTAT", "_NMR"),
    *("CHAN", "CREA", "RIN", "REFN", "UID", "_UID", "_UPD"),
    *_OMITTED_KIND_BY_TAG,
}
# Far above any real file within the people limit. It bounds the memory that a broken one takes.
_MAX_ITEM_COUNT = 100_000

TWIN_ROLE = "Twin"


def iterate_records(text: str, problems: list[ImportProblem]) -> Iterator[TrueLine]:
    """Yield each level 0 record, and append a problem for each invalid line.

    Records are parsed one at a time, which bounds memory and keeps those with a duplicate or
    missing xref: fastgedcom indexes a whole document by xref.
    """
    text = text.replace("\r\n", "\n").replace("\r", "\n")
    offsets = [match.start() for match in _RECORD_START.finditer(text)]
    for start, end in pairwise([*offsets, len(text)]):
        check_item_count("lines in one record", text.count("\n", start, end))
        # fastgedcom stops at a one-character line; the trailing newline prevents that.
        document, warnings = parse(f"{line.strip()}\n" for line in text[start:end].split("\n"))
        problems.extend(
            ImportProblem(ProblemCode.INVALID_LINE, value=clean_text(warning.line_content))
            for warning in warnings
            if isinstance(warning, _LINE_WARNINGS)
        )
        check_item_count("problems", len(problems))
        yield from document


def check_item_count(item_name: str, item_count: int) -> None:
    if item_count > _MAX_ITEM_COUNT:
        message = f"The GEDCOM file has more than {_MAX_ITEM_COUNT} {item_name}"
        raise InvalidImportError("import_gedcom_malformed", message)


def get_record_type(record: TrueLine) -> str:
    has_xref = record.tag.startswith("@")
    return record.payload.strip().partition(" ")[0] if has_xref else record.tag


def get_text(line: Line) -> str:
    text = line.payload_with_cont if line.sub_lines else line.payload
    return text and clean_text(text.replace("@@", "@"))


def get_sub_text(line: Line, tag: str) -> str:
    return get_text(line.get_sub_line(tag))


def is_twin_association(line: TrueLine) -> bool:
    return line.tag == "ASSO" and get_sub_text(line, "RELA").casefold() == TWIN_ROLE.casefold()


def count_omitted_content(record: TrueLine, counts: Counter[OmittedKind]) -> None:
    record_type = get_record_type(record)
    if record_type in _OMITTED_KIND_BY_TAG:
        counts[_OMITTED_KIND_BY_TAG[record_type]] += 1
    if record_type not in ("INDI", "FAM"):
        return
    counts[OmittedKind.OTHER_FACTS] += sum(map(_is_omitted_fact, record.sub_lines))
    for line in record.get_all_sub_lines():
        # A pointer is counted once, at the record that it points to.
        if line.tag in _OMITTED_KIND_BY_TAG and not line.payload.startswith("@"):
            counts[_OMITTED_KIND_BY_TAG[line.tag]] += 1


def _is_omitted_fact(line: TrueLine) -> bool:
    if line.tag == "RESI":
        return [sub_line.tag for sub_line in line.sub_lines] != ["PHON"]
    return line.tag not in _ACCOUNTED_TAGS and not is_twin_association(line)
