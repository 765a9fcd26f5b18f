"""Finds the existing person, if any, that each imported record describes."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Any
from uuid import UUID

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision
from rowan.domain.imports.records import PERSON_FIELD_NAMES, ParsedPerson, PersonFields
from rowan.domain.search_text import normalize_search_text

_APPROXIMATE_YEAR_TOLERANCE = 5
# Bounds the work for a name that thousands of people share.
_MAX_CANDIDATES_PER_NAME = 50
# A national prefix differs between spellings of one number: +7 and 8, +44 and 0.
_PHONE_SUFFIX_LENGTH = 9
_WORD = re.compile(r"\w+")


class MatchKind(StrEnum):
    """In order of decreasing certainty."""

    # An earlier import or an export links the record to this person.
    ALREADY_IMPORTED = "already_imported"
    # The same name and date of birth.
    IDENTICAL = "identical"
    # The same words in the name, and the same birthday or phone number.
    PROBABLE = "probable"
    # The same words in the name, and nothing that contradicts.
    POSSIBLE = "possible"


@dataclass(frozen=True, slots=True)
class Match:
    person_id: UUID
    kind: MatchKind

    @property
    def is_same_person_by_default(self) -> bool:
        return self.kind is not MatchKind.POSSIBLE


def find_matches(
    records: Sequence[ParsedPerson],
    existing_people: Mapping[UUID, PersonFields],
    person_ids_by_source_key: Mapping[str, UUID],
) -> dict[int, Match]:
    """Return matches by record index. A match by name takes a person that no other record has."""
    matches = {
        index: Match(person_ids_by_source_key[record.source_key], MatchKind.ALREADY_IMPORTED)
        for index, record in enumerate(records)
        if record.source_key in person_ids_by_source_key
    }
    matched_ids = {match.person_id for match in matches.values()}
    unmatched_records = {i: record.fields for i, record in enumerate(records) if i not in matches}
    if not unmatched_records or not existing_people:
        return matches

    ranks = {kind: rank for rank, kind in enumerate(MatchKind)}
    candidates = _iterate_candidates(unmatched_records, existing_people)
    for index, match in sorted(candidates, key=lambda candidate: ranks[candidate[1].kind]):
        if index not in matches and match.person_id not in matched_ids:
            matches[index] = match
            matched_ids.add(match.person_id)
    return matches


def get_default_person_ids(matches: Mapping[int, Match]) -> dict[int, UUID]:
    return {
        index: match.person_id
        for index, match in matches.items()
        if match.is_same_person_by_default
    }


def find_missing_values(target: PersonFields, source: PersonFields) -> dict[str, Any]:
    """Return the values of `source` that `target` lacks, without a death before the birth."""
    values = {
        name: getattr(source, name)
        for name in PERSON_FIELD_NAMES
        if getattr(source, name) and not getattr(target, name)
    }
    if target.death:
        values.pop("is_deceased", None)
    birth, death = target.birth or source.birth, target.death or source.death
    if birth and death and death.is_before(birth):
        values.pop("birth", None)
        values.pop("death", None)
    return values


def find_merged_values(target: PersonFields, source: PersonFields) -> dict[str, Any]:
    """As find_missing_values, and a date of `source` also completes a partial one of `target`."""
    values = find_missing_values(target, source)
    for name in ("birth", "death"):
        own_date, other_date = getattr(target, name), getattr(source, name)
        if own_date and other_date and not _are_different_dates(own_date, other_date):
            values[name] = _combine_dates(own_date, other_date)
    return values


def _combine_dates(first: DateValue, second: DateValue) -> DateValue:
    precisions = list(DatePrecision)
    precise, vague = sorted((first, second), key=lambda value: precisions.index(value.precision))
    if precise.year is None and vague.precision is not DatePrecision.APPROX_YEAR:
        # 29 February does not combine with a common year.
        with suppress(ValueError):
            return replace(precise, year=vague.year)
    return precise


def _iterate_candidates(
    records: Mapping[int, PersonFields], existing_people: Mapping[UUID, PersonFields]
) -> Iterator[tuple[int, Match]]:
    ids_by_name: dict[frozenset[str], list[UUID]] = defaultdict(list)
    ids_by_name_and_birth: dict[tuple[frozenset[str], DateValue], list[UUID]] = defaultdict(list)
    for person_id, person in existing_people.items():
        for name_key in _compute_name_keys(person):
            ids_by_name[name_key].append(person_id)
            if person.birth:
                ids_by_name_and_birth[name_key, person.birth].append(person_id)

    for index, record in records.items():
        person_ids: list[UUID] = []
        for name_key in _compute_name_keys(record):
            if record.birth:
                same_birth_ids = ids_by_name_and_birth[name_key, record.birth]
                person_ids += same_birth_ids[:_MAX_CANDIDATES_PER_NAME]
            person_ids += ids_by_name[name_key][:_MAX_CANDIDATES_PER_NAME]
        for person_id in dict.fromkeys(person_ids):
            if kind := _classify_match(record, existing_people[person_id]):
                yield index, Match(person_id, kind)


def _compute_name_keys(person: PersonFields) -> list[frozenset[str]]:
    if not person.first_name:
        return []
    last_names = [person.last_name or "", *filter(None, [person.birth_last_name])]
    return [_split_words(f"{person.first_name} {last_name}") for last_name in last_names]


def _split_words(text: str) -> frozenset[str]:
    return frozenset(_WORD.findall(normalize_search_text(text)) or [text])


def _classify_match(record: PersonFields, person: PersonFields) -> MatchKind | None:
    if _are_contradictory(record, person):
        return None
    has_same_birthday = _have_same_birthday(record.birth, person.birth)
    # "Mary" born in 1900 is too little to identify anyone.
    is_distinctive = has_same_birthday or (record.birth and record.last_name)
    if is_distinctive and (record.full_name, record.birth) == (person.full_name, person.birth):
        return MatchKind.IDENTICAL
    if has_same_birthday or _have_same_phone(record.phone, person.phone):
        return MatchKind.PROBABLE
    return MatchKind.POSSIBLE


def _are_contradictory(first: PersonFields, second: PersonFields) -> bool:
    if first.gender and second.gender and first.gender != second.gender:
        return True
    if _are_different_dates(first.birth, second.birth):
        return True
    if _are_different_dates(first.death, second.death):
        return True
    if not first.middle_name or not second.middle_name:
        return False
    # An initial agrees with the full name.
    shorter, longer = sorted(
        (normalize_search_text(person.middle_name or "").rstrip(".") for person in (first, second)),
        key=len,
    )
    return not longer.startswith(shorter)


def _are_different_dates(first: DateValue | None, second: DateValue | None) -> bool:
    if first is None or second is None:
        return False
    is_approximate = DatePrecision.APPROX_YEAR in (first.precision, second.precision)
    tolerance = _APPROXIMATE_YEAR_TOLERANCE if is_approximate else 0
    if first.year and second.year and abs(first.year - second.year) > tolerance:
        return True
    parts = ((first.month, second.month), (first.day, second.day))
    return any(own and other and own != other for own, other in parts)


def _have_same_birthday(first: DateValue | None, second: DateValue | None) -> bool:
    if first is None or second is None or first.day is None:
        return False
    return (first.month, first.day) == (second.month, second.day)


def _have_same_phone(first: str | None, second: str | None) -> bool:
    first_digits, second_digits = (
        re.sub(r"\D", "", phone or "")[-_PHONE_SUFFIX_LENGTH:] for phone in (first, second)
    )
    return bool(first_digits) and first_digits == second_digits
