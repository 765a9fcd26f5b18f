"""Splits a name that is written in one piece."""

import re
from dataclasses import replace

from rowan.domain.imports.records import PersonFields

_PATRONYMIC = re.compile(r"(ович|евич|ьич|мич|тич|кич|вна|ична)$", re.IGNORECASE)
# Three letters before the ending rule out Яков and Вова. «-ина» also ends Марина and Ирина.
_RUSSIAN_LAST_NAME = re.compile(r".{3}([оеё]ва?|[сц]кий|[сц]кая|енко)$", re.IGNORECASE)
_MALE_NAME_ENDING_IN_A = re.compile(r"илья|никита|данила|кузьма|фома|лука|савва", re.IGNORECASE)
_TITLE = re.compile(
    r"(mrs?|ms|miss|dr|prof|rev|sir|aunt(ie|y)?|uncle|cousin|grand[mp]a|granny|grandd?ad"
    r"|т[её]тя|дядя|баба|бабушка|деда?|дедушка)\.?",
    re.IGNORECASE,
)
_SUFFIX = re.compile(r",? ([JS]r\.?|II|III|IV)$")
_PARTICLE = re.compile(r"v[ao]n|de[lnr]?|della|d[aiu]|dos|l[ae]", re.IGNORECASE)
_BIRTH_LAST_NAME = re.compile(r" \((?:n[eé]e |урожд\. ?)?([^()\s]+)\)")


def is_patronymic(word: str) -> bool:
    return _PATRONYMIC.search(word) is not None


def split_full_name(full_name: str, *, is_last_name_first: bool = False) -> PersonFields:
    """Read "Ann Mary Lee", "Lee, Ann", «Иван Петрович Орлов» or «Орлова (Белова) Анна»."""
    name, birth_last_name = _extract_birth_last_name(full_name)
    suffix = _SUFFIX.search(name)
    fields = _split_name(_SUFFIX.sub("", name), is_last_name_first=is_last_name_first)
    if suffix:
        fields = replace(fields, last_name=f"{fields.last_name or ''} {suffix[1]}".strip())
    return replace(fields, birth_last_name=birth_last_name)


def _extract_birth_last_name(full_name: str) -> tuple[str, str | None]:
    """A word in parentheses can also be a nickname or a remark, which stays in the name."""
    match = _BIRTH_LAST_NAME.search(full_name)
    if match is None:
        return full_name, None
    is_marked = " " in match[0].strip()
    if is_marked or _RUSSIAN_LAST_NAME.search(match[1]):
        return full_name.replace(match[0], "", 1), match[1]
    return full_name, None


def _split_name(name: str, *, is_last_name_first: bool) -> PersonFields:
    last_name, comma, given_names = name.partition(",")
    if comma:
        return _build_fields(given_names.split(), last_name.strip())

    words = name.split()
    if len(words) > 1 and _TITLE.fullmatch(words[0]):
        # Reminders use the first name, which must be "Aunt Sue" rather than "Aunt".
        words = [" ".join(words[:2]), *words[2:]]
    if len(words) < 2:
        return _build_fields(words, None)
    # The form of the words is more reliable than the column's header.
    if _is_patronymic_of(words[1], words[0]):
        return _build_fields(words[:2], " ".join(words[2:]))
    if _starts_with_last_name(words, default=is_last_name_first):
        return _build_fields(words[1:], words[0])

    last_name_index = len(words) - 1
    while last_name_index > 1 and _PARTICLE.fullmatch(words[last_name_index - 1]):
        last_name_index -= 1
    return _build_fields(words[:last_name_index], " ".join(words[last_name_index:]))


def _is_patronymic_of(word: str, first_name: str) -> bool:
    """After a woman's name, a word such as Станкевич is a last name."""
    is_female = first_name.endswith(("а", "я")) and not _MALE_NAME_ENDING_IN_A.fullmatch(first_name)
    return is_patronymic(word) and not (is_female and word.endswith("ич"))


def _starts_with_last_name(words: list[str], *, default: bool) -> bool:
    if len(words) > 2 and _is_patronymic_of(words[-1], words[-2]):
        return True
    is_first_a_last_name = _RUSSIAN_LAST_NAME.search(words[0]) is not None
    is_last_a_last_name = _RUSSIAN_LAST_NAME.search(words[-1]) is not None
    return default if is_first_a_last_name == is_last_a_last_name else is_first_a_last_name


def _build_fields(given_names: list[str], last_name: str | None) -> PersonFields:
    return PersonFields(
        first_name=given_names[0] if given_names else None,
        middle_name=" ".join(given_names[1:]) or None,
        last_name=last_name or None,
    )
