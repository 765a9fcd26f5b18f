"""Finds the separator, the header and the known columns of a CSV file."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from itertools import islice

from rowan.domain.imports.records import InvalidImportError
from rowan.domain.imports.validation import check_person_count, clean_text

_DELIMITERS = ",;\t|"
_MAX_ROWS_ABOVE_HEADER = 30


class Column(Enum):
    NAME = auto()
    NAME_WITH_LAST_NAME_FIRST = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    BIRTH_LAST_NAME = auto()
    GENDER = auto()
    BIRTH = auto()
    BIRTH_DAY = auto()
    BIRTH_MONTH = auto()
    BIRTH_YEAR = auto()
    DEATH = auto()
    PHONE = auto()


# Headers are compared in lower case, without spaces, punctuation or a hint in parentheses.
_HEADERS = {
    Column.NAME: "name names fullname displayname person contact who yourname "
    "имя полноеимя имяфамилия имяифамилия именинник контакт кто вашеимя",
    Column.NAME_WITH_LAST_NAME_FIRST: "фио фамилияимя фамилияиимя фамилияимяотчество сотрудник",
    Column.FIRST_NAME: "firstname first givenname forename",
    Column.MIDDLE_NAME: "middlename middle additionalname patronymic отчество второеимя",
    Column.LAST_NAME: "lastname last surname familyname фамилия",
    Column.BIRTH_LAST_NAME: "maidenname birthname lastnameatbirth "
    "девичьяфамилия фамилияприрождении",
    Column.GENDER: "gender sex пол",
    Column.BIRTH: "birthday birthdays birthdate dateofbirth dob born birth bday date "
    "yourbirthday деньрождения датарождения др родился дата вашадатарождения вашденьрождения",
    Column.BIRTH_DAY: "day dayofbirth день число",
    Column.BIRTH_MONTH: "month birthmonth monthofbirth месяц месяцрождения",
    Column.BIRTH_YEAR: "year birthyear yearofbirth год годрождения",
    Column.DEATH: "death died deathdate dateofdeath датасмерти годсмерти умер",
    Column.PHONE: "phone phonenumber phone1value mobile mobilephone telephone tel cell "
    "cellphone телефон тел номертелефона мобильный мобильныйтелефон",
}
_COLUMN_BY_HEADER = {
    header: column for column, headers in _HEADERS.items() for header in headers.split()
}
_GENERIC_DATE_HEADERS = {"date", "дата"}
_NAME_COLUMNS = {Column.NAME, Column.NAME_WITH_LAST_NAME_FIRST, Column.FIRST_NAME, Column.LAST_NAME}
_HEADER_NOISE = re.compile(r"\([^()]*\)|[\W_]")


@dataclass(frozen=True, slots=True)
class CsvRow:
    number: int
    cells: list[str]


@dataclass(frozen=True, slots=True)
class CsvTable:
    header: CsvRow
    column_indexes: dict[Column, int]
    rows: list[CsvRow]

    def get_cell(self, row: CsvRow, column: Column) -> str:
        index = self.column_indexes.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def list_ignored_headers(self) -> list[str]:
        """Return the headers of unknown columns that hold a value."""
        filled_indexes = {
            index for row in self.rows for index, cell in enumerate(row.cells) if cell
        }
        ignored_indexes = filled_indexes - set(self.column_indexes.values())
        return [
            header
            for index, header in enumerate(self.header.cells)
            if header and index in ignored_indexes
        ]


def read_csv_table(text: str) -> CsvTable:
    delimiter, header = _find_header(text)
    rows = []
    for row in _iterate_rows(text, delimiter, is_strict=True):
        if row.number > header.number and row.cells != header.cells:
            rows.append(row)
            check_person_count(len(rows))
    return CsvTable(header, _map_columns(header), rows)


def _find_header(text: str) -> tuple[str, CsvRow]:
    """Return the separator and the row that together give the most known columns."""
    candidates = [
        (delimiter, row)
        for delimiter in _DELIMITERS
        for row in islice(_iterate_rows(text, delimiter, is_strict=False), _MAX_ROWS_ABOVE_HEADER)
        if _NAME_COLUMNS & _map_columns(row).keys()
    ]
    if not candidates:
        raise InvalidImportError(
            "import_header_missing", "The file is neither GEDCOM nor CSV with a name column"
        )
    return max(candidates, key=lambda candidate: len(_map_columns(candidate[1])))


def _iterate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[CsvRow]:
    """Yield the rows that hold a value, numbered as a spreadsheet numbers them."""
    lines = (line.rstrip(" \r\n") + "\n" for line in io.StringIO(text, newline=None))
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            cells = [clean_text(cell) for cell in raw_cells]
            if any(cells):
                yield CsvRow(row_number, cells)
    except csv.Error as error:
        # While the header is searched for, an error only rules out this separator.
        if is_strict:
            raise InvalidImportError(
                "import_csv_malformed", f"CSV row {row_number + 1}: {error}", str(row_number + 1)
            ) from error


def _map_columns(header: CsvRow) -> dict[Column, int]:
    keys = [_HEADER_NOISE.sub("", cell.casefold()) for cell in header.cells]
    column_indexes: dict[Column, int] = {}
    # The first column of a kind is used, but "Date of birth" has priority over "Date".
    for index, key in sorted(enumerate(keys), key=lambda item: item[1] in _GENERIC_DATE_HEADERS):
        if key in _COLUMN_BY_HEADER:
            column_indexes.setdefault(_COLUMN_BY_HEADER[key], index)
    _resolve_birth_columns(column_indexes)
    return column_indexes


def _resolve_birth_columns(column_indexes: dict[Column, int]) -> None:
    """Read the day and month either from one column or from a pair, and ignore the others."""
    has_pair = {Column.BIRTH_DAY, Column.BIRTH_MONTH} <= column_indexes.keys()
    if Column.BIRTH in column_indexes or not has_pair:
        column_indexes.pop(Column.BIRTH_DAY, None)
        column_indexes.pop(Column.BIRTH_MONTH, None)
