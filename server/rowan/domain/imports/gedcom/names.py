"""Reads the NAME structures of an individual."""

import re
from dataclasses import replace

from fastgedcom.base import TrueLine

from rowan.domain.imports.gedcom.lines import get_sub_text, get_text
from rowan.domain.imports.names import is_patronymic
from rowan.domain.imports.records import PersonFields

# An extension written by our export: GIVN does not say where the first name ends.
FIRST_NAME_TAG = "_FIRST"

_TWO_LAST_NAMES = re.compile(r"([^()]*)\(([^()]+)\)")
_PLAIN_WORD = re.compile(r"(?:[^\W_]|[-'’.])+")
_UNKNOWN_NAME = re.compile(r"[?_.\-]*|N\.?N\.?|@[NP]\.N\.")


def read_name(individual: TrueLine) -> PersonFields:
    lines = individual.get_sub_lines("NAME")
    if not lines:
        return PersonFields()
    name = _read_name_line(lines[0])
    if len(lines) == 1 and not lines[0].sub_lines:
        return name
    birth_last_name = _find_last_name(lines[1:], "birth", "maiden") or name.birth_last_name
    married_name = _find_last_name(lines[1:], "married") or get_sub_text(lines[0], "_MARNM")
    # Some exporters write a whole name in _MARNM, with the last name between slashes.
    if married_name.count("/") == 2:
        married_name = married_name.split("/")[1].strip()
    if married_name and married_name != name.last_name:
        birth_last_name = birth_last_name or name.last_name
    return replace(
        name,
        last_name=married_name or name.last_name,
        birth_last_name=birth_last_name,
    )


def is_plain_name(first_name: str | None, middle_name: str | None, last_name: str | None) -> bool:
    """Return True if the standard tags alone are read back as these exact parts."""
    if not first_name or not last_name or " " in first_name:
        return False
    words = f"{first_name} {middle_name or ''} {last_name}".split()
    return all(_PLAIN_WORD.fullmatch(word) and _clean_name(word) for word in words)


def has_two_last_names(individual: TrueLine) -> bool:
    """Return True for «Орлова (Белова)», where either one may be the last name at birth."""
    name = individual.get_sub_line("NAME")
    return "(" in get_text(name) and not name.get_sub_line("SURN")


def is_same_family_name(first: str | None, second: str | None) -> bool:
    """Compare without the ending, which differs by gender: Барятинский, Барятинская."""
    if not first or not second:
        return False
    stem_length = max(min(len(first), len(second)) - 2, 3)
    return first.casefold()[:stem_length] == second.casefold()[:stem_length]


def _find_last_name(lines: list[TrueLine], *name_types: str) -> str:
    for line in lines:
        if get_sub_text(line, "TYPE").casefold() in name_types:
            return _read_name_line(line).last_name or ""
    return ""


def _read_name_line(line: TrueLine) -> PersonFields:
    given_piece, surname_piece = get_sub_text(line, "GIVN"), get_sub_text(line, "SURN")
    if first_name_line := line.get_sub_line(FIRST_NAME_TAG):
        first_name = get_text(first_name_line)
        return PersonFields(first_name, given_piece.removeprefix(first_name).strip(), surname_piece)

    before, _, remainder = get_text(line).partition("/")
    surname, _, after = remainder.partition("/")
    last_name, birth_last_name = _split_surname(_clean_name(surname) or _clean_name(surname_piece))
    given_names = (given_piece.replace(",", " ") or before or after).split()
    patronymic = get_sub_text(line, "_PATN") or get_sub_text(line, "_MIDN")
    if patronymic and patronymic not in given_names:
        given_names = [*(given_names or [""]), patronymic]

    first_name, *middle_names = [_clean_name(word) for word in given_names] or [""]
    middle_name = " ".join(filter(None, middle_names))
    if first_name and not last_name and not is_patronymic(middle_name):
        # "Catherine of Braganza" has no middle name.
        return PersonFields(f"{first_name} {middle_name}".strip())
    return PersonFields(first_name, middle_name, last_name, birth_last_name)


def _split_surname(surname: str) -> tuple[str, str | None]:
    match = _TWO_LAST_NAMES.fullmatch(surname)
    if match is None:
        return surname, None
    outer_name, inner_name = _clean_name(match[1]), _clean_name(match[2])
    return (outer_name, inner_name) if outer_name else (inner_name, None)


def _clean_name(name: str) -> str:
    # Older programs join the words of one name with underscores: "Nicholas_II".
    return "" if _UNKNOWN_NAME.fullmatch(name.strip()) else " ".join(name.replace("_", " ").split())
