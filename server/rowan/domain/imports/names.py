"""Splits a name that is written in one piece."""

import re

from rowan.domain.imports.records import PersonFields

_PATRONYMIC = re.compile(r"(ович|евич|ьич|мич|тич|кич|вна|ична)$", re.IGNORECASE)


def is_patronymic(word: str) -> bool:
    return _PATRONYMIC.search(word) is not None


def split_full_name(full_name: str, *, is_last_name_first: bool = False) -> PersonFields:
    """Read "Ann Mary Lee", "Lee, Ann", «Иван Петрович Орлов» or «Орлов Иван Петрович»."""
    last_name, comma, given_names = full_name.partition(",")
    if comma:
        return _build_fields(given_names.split(), last_name.strip())

    words = full_name.split()
    if len(words) < 2:
        return _build_fields(words, None)
    # The position of a patronymic is more reliable than the column's header.
    if is_patronymic(words[1]):
        return _build_fields(words[:2], " ".join(words[2:]))
    if is_last_name_first or is_patronymic(words[-1]):
        return _build_fields(words[1:], words[0])
    return _build_fields(words[:-1], words[-1])


def _build_fields(given_names: list[str], last_name: str | None) -> PersonFields:
    return PersonFields(
        first_name=given_names[0] if given_names else None,
        middle_name=" ".join(given_names[1:]) or None,
        last_name=last_name or None,
    )
