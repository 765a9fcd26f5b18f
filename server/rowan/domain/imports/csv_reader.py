"""Reads people from a CSV file saved by Excel, Google Sheets or Google Contacts."""

import re
from dataclasses import dataclass, field, replace
from datetime import date

from rowan.domain.date_value import DateValue
from rowan.domain.enums import Gender
from rowan.domain.imports.contacts import add_list_entries
from rowan.domain.imports.csv_table import Column, CsvRow, CsvTable, read_csv_table
from rowan.domain.imports.names import split_full_name
from rowan.domain.imports.records import (
    ImportProblem,
    ImportSource,
    InvalidImportError,
    ParsedImport,
    PersonFields,
    ProblemCode,
)
from rowan.domain.imports.written_dates import (
    AmbiguousDateError,
    DateOrder,
    infer_date_order,
    is_century_ambiguous,
    parse_written_date,
)

_GENDERS = {
    **dict.fromkeys(("m", "male", "man", "м", "муж", "мужской"), Gender.MALE),
    **dict.fromkeys(("f", "female", "woman", "ж", "жен", "женский"), Gender.FEMALE),
}
# "0/0/00" is how Outlook writes a missing date.
_MISSING_VALUES = {
    "",
    "-",
    "–",
    "—",
    "?",
    "n/a",
    "na",
    "#n/a",
    "null",
    "unknown",
    "tbd",
    "нет",
    "неизвестно",
    "0/0/00",
}
_FULL_YEAR = re.compile(r"\d{4}")
_GOOGLE_VALUE_SEPARATOR = " ::: "


def read_csv(text: str, date_order: DateOrder | None, today: date) -> ParsedImport:
    table = read_csv_table(text)
    date_texts = (
        table.get_cell(row, column) for row in table.rows for column in (Column.BIRTH, Column.DEATH)
    )
    reader = _RowReader(table, date_order or infer_date_order(date_texts, today), today)
    entries = [fields for row in table.rows if (fields := reader.read_row(row))]

    parsed = ParsedImport(ImportSource.CSV, problems=reader.problems)
    add_list_entries(parsed, entries, today)
    parsed.problems.extend(
        ImportProblem(ProblemCode.IGNORED_COLUMN, value=header)
        for header in table.list_ignored_headers()
    )
    return parsed


class _InvalidRowError(Exception):
    def __init__(self, code: ProblemCode, value: str | None = None) -> None:
        self.code = code
        self.value = value


@dataclass
class _RowReader:
    table: CsvTable
    date_order: DateOrder | None
    today: date
    problems: list[ImportProblem] = field(default_factory=list)

    def read_row(self, row: CsvRow) -> PersonFields | None:
        """Return None, and record the reason, if the row cannot be imported."""
        name = self._read_name(row)
        try:
            if any(row.cells[len(self.table.header.cells) :]):
                raise _InvalidRowError(ProblemCode.ROW_WITH_EXTRA_CELLS)
            if not any(character.isalpha() for character in name.full_name):
                raise _InvalidRowError(ProblemCode.ROW_WITHOUT_NAME)
            birth = self._read_birth(row)
            death = self._parse_date(row, self._get_value(row, Column.DEATH), self.date_order)
        except _InvalidRowError as error:
            self.problems.append(
                ImportProblem(error.code, name.full_name or None, error.value, row.number)
            )
            return None

        birth_text = self._join_values(row, Column.BIRTH, Column.BIRTH_YEAR)
        if birth and is_century_ambiguous(birth_text, birth, self.today):
            self.problems.append(
                ImportProblem(
                    ProblemCode.ASSUMED_CENTURY, name.full_name, str(birth.year), row.number
                )
            )
        return replace(
            name,
            birth_last_name=self._get_value(row, Column.BIRTH_LAST_NAME) or name.birth_last_name,
            gender=_GENDERS.get(self._get_value(row, Column.GENDER).casefold().rstrip(".")),
            birth=birth,
            death=death,
            phone=self._get_value(row, Column.PHONE).split(_GOOGLE_VALUE_SEPARATOR)[0],
        )

    def _get_value(self, row: CsvRow, column: Column) -> str:
        # A leading apostrophe marks a spreadsheet cell as text.
        value = self.table.get_cell(row, column).removeprefix("'")
        is_name_part = column in (Column.FIRST_NAME, Column.LAST_NAME)
        is_missing = value.casefold() in _MISSING_VALUES and not (is_name_part and value.isalpha())
        return "" if is_missing else value

    def _join_values(self, row: CsvRow, *columns: Column) -> str:
        return " ".join(filter(None, (self._get_value(row, column) for column in columns)))

    def _read_name(self, row: CsvRow) -> PersonFields:
        name = self._get_value(row, Column.NAME)
        first_name = self._get_value(row, Column.FIRST_NAME)
        middle_name = self._get_value(row, Column.MIDDLE_NAME)
        last_name = self._get_value(row, Column.LAST_NAME)
        if first_name or middle_name or last_name:
            # Beside a last name column, "Name" and «Имя» hold the first name.
            if Column.FIRST_NAME not in self.table.column_indexes:
                first_name = name.removesuffix(f" {last_name}")
            return PersonFields(first_name, middle_name, last_name)
        if name:
            return split_full_name(name)
        reversed_name = self._get_value(row, Column.NAME_WITH_LAST_NAME_FIRST)
        return split_full_name(reversed_name, is_last_name_first=True)

    def _read_birth(self, row: CsvRow) -> DateValue | None:
        if Column.BIRTH not in self.table.column_indexes:
            return self._read_birth_parts(row)

        birthday = self._parse_date(row, self._get_value(row, Column.BIRTH), self.date_order)
        year_text = self._get_value(row, Column.BIRTH_YEAR)
        if birthday is None:
            return self._parse_date(row, year_text, self.date_order)
        if birthday.month is None or not _FULL_YEAR.fullmatch(year_text):
            return birthday
        # The year column has priority: a spreadsheet adds the current year to a typed "15 April".
        try:
            return replace(birthday, year=int(year_text))
        except ValueError as error:
            raise _InvalidRowError(ProblemCode.ROW_WITH_INVALID_DATE, year_text) from error

    def _read_birth_parts(self, row: CsvRow) -> DateValue | None:
        text = self._join_values(row, Column.BIRTH_DAY, Column.BIRTH_MONTH, Column.BIRTH_YEAR)
        # Without a month, day 5 of 1980 would be read as May 1980.
        if self._get_value(row, Column.BIRTH_DAY) and not self._get_value(row, Column.BIRTH_MONTH):
            raise _InvalidRowError(ProblemCode.ROW_WITH_INVALID_DATE, text)
        return self._parse_date(row, text, DateOrder.DAY_FIRST)

    def _parse_date(self, row: CsvRow, text: str, order: DateOrder | None) -> DateValue | None:
        if not text:
            return None
        try:
            return parse_written_date(text, order, self.today)
        except AmbiguousDateError as error:
            raise InvalidImportError(
                "import_date_order_required",
                f"CSV row {row.number}: {error}. Set date_order to day_first or month_first",
                text,
            ) from error
        except ValueError as error:
            raise _InvalidRowError(ProblemCode.ROW_WITH_INVALID_DATE, text) from error
