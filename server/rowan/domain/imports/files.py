"""Reads an uploaded file, whose content decides between GEDCOM and CSV."""

import re
from datetime import date

import chardet

from rowan.domain.imports.csv_reader import read_csv
from rowan.domain.imports.gedcom.reader import read_gedcom
from rowan.domain.imports.records import InvalidImportError, ParsedImport
from rowan.domain.imports.written_dates import DateOrder

_GEDCOM_START = re.compile(r"\s*0 +HEAD\b")
_CONC_LINE_START = re.compile(rb"(?:\r\n|\r|\n)[ \t]*\d+ CONC ?")
_ANSEL_DECLARATION = re.compile(rb"[\r\n][ \t]*1 CHAR ANSEL\b")


def read_file(content: bytes, date_order: DateOrder | None, today: date) -> ParsedImport:
    # Exporters split a multi-byte character across CONC lines, so they are joined as bytes.
    text = _decode_text(_CONC_LINE_START.sub(b"", content))
    if not text.strip():
        raise InvalidImportError("import_file_empty", "The file is empty")

    is_gedcom = _GEDCOM_START.match(text)
    parsed = read_gedcom(text, today) if is_gedcom else read_csv(text, date_order, today)
    if not parsed.people and not parsed.problems:
        raise InvalidImportError("import_no_people", "The file holds no people")
    return parsed


def _decode_text(content: bytes) -> str:
    detected_encoding = chardet.detect(content, max_bytes=max(len(content), 1))["encoding"]
    if detected_encoding is None:
        raise InvalidImportError("import_file_binary", "The file is binary, not GEDCOM or CSV text")
    # "gedcom" is the ANSEL codec, which importing fastgedcom registers.
    is_ansel = not content.isascii() and _ANSEL_DECLARATION.search(content)
    encoding = "gedcom" if is_ansel else detected_encoding
    try:
        return content.decode(encoding)
    except UnicodeDecodeError as error:
        if encoding == detected_encoding:
            raise InvalidImportError(
                "import_file_truncated", f"The file ends inside a {encoding} character"
            ) from error
        raise InvalidImportError(
            "import_encoding_mismatch",
            f"The file declares the encoding ANSEL, but its text is {detected_encoding}",
            detected_encoding,
        ) from error
