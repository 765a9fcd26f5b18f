"""Brings parsed values within the rules that the person form enforces."""

import re
import unicodedata
from dataclasses import replace
from datetime import date

from rowan.domain.date_value import DateValue
from rowan.domain.imports.records import (
    ImportProblem,
    InvalidImportError,
    PersonFields,
    ProblemCode,
)
from rowan.domain.limits import MAX_NAME_LENGTH, MAX_PEOPLE_PER_CIRCLE, MAX_PHONE_LENGTH

# Control characters, zero-width spaces, byte order marks and unpaired surrogates.
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff\ud800-\udfff]")
# Excel saves 79161234567 as 7,91612E+10, which has lost its last digits.
_SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*E\+\d+")


def clean_text(text: str | None) -> str:
    words = _INVISIBLE_CHARACTERS.sub("", text or "").split()
    return unicodedata.normalize("NFC", " ".join(words))


def check_person_count(person_count: int) -> None:
    if person_count > MAX_PEOPLE_PER_CIRCLE:
        raise InvalidImportError(
            "import_too_many_people",
            f"A circle holds at most {MAX_PEOPLE_PER_CIRCLE} people",
            str(MAX_PEOPLE_PER_CIRCLE),
        )


def validate_person_fields(
    fields: PersonFields, today: date, problems: list[ImportProblem]
) -> PersonFields:
    """Return `fields` without its invalid values, and append a problem for each of them."""

    def report_problem(code: ProblemCode) -> None:
        problems.append(ImportProblem(code, name=fields.full_name[:MAX_NAME_LENGTH]))

    def truncate_name(name: str | None) -> str | None:
        if name and len(name) > MAX_NAME_LENGTH:
            report_problem(ProblemCode.NAME_TRUNCATED)
            return name[:MAX_NAME_LENGTH].rstrip()
        return name or None

    def discard_future_date(value: DateValue | None) -> DateValue | None:
        if value and DateValue.from_date(today).is_before(value):
            report_problem(ProblemCode.FUTURE_DATE)
            return None
        return value

    birth = discard_future_date(fields.birth)
    death = discard_future_date(fields.death)
    is_deceased = fields.is_deceased or death is not None
    if birth and death and death.is_before(birth):
        report_problem(ProblemCode.DEATH_BEFORE_BIRTH)
        death = None

    phone = fields.phone or None
    if phone and (len(phone) > MAX_PHONE_LENGTH or _SCIENTIFIC_NOTATION.fullmatch(phone)):
        report_problem(ProblemCode.INVALID_PHONE)
        phone = None

    return replace(
        fields,
        first_name=truncate_name(fields.first_name),
        middle_name=truncate_name(fields.middle_name),
        last_name=truncate_name(fields.last_name),
        birth_last_name=truncate_name(fields.birth_last_name),
        birth=birth,
        death=death,
        is_deceased=is_deceased,
        phone=phone,
    )
