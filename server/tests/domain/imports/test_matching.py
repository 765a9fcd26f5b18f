from uuid import UUID

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision, Gender
from rowan.domain.imports.matching import find_matches, find_missing_values
from rowan.domain.imports.records import ParsedPerson, PersonFields

PERSON_ID = UUID(int=1)
BIRTH = DateValue(DatePrecision.DAY, 1980, 4, 15)
ANN = PersonFields("Ann", "Mary", "Lee", "Ёлкина", Gender.FEMALE, BIRTH, phone="+44 20 7946 0001")


def find_match_kinds(*records):
    parsed_people = [ParsedPerson(str(index), fields) for index, fields in enumerate(records)]
    matches = find_matches(parsed_people, {PERSON_ID: ANN}, {})
    return [matches[index].kind if index in matches else None for index in range(len(records))]


@pytest.mark.parametrize(
    ("record", "expected"),
    [
        (PersonFields("Ann", "Mary", "Lee", birth=BIRTH), "identical"),
        (PersonFields("Lee", None, "Ann", birth=BIRTH), "probable"),
        (PersonFields("ANN", "M.", "Елкина", birth=BIRTH), "probable"),
        (PersonFields("Ann Lee", birth=DateValue(DatePrecision.DAY, None, 4, 15)), "probable"),
        (PersonFields("Ann", None, "Lee", phone="020 7946 0001"), "probable"),
        (PersonFields("Ann", None, "Lee"), "possible"),
        (PersonFields("Ann Lee", birth=DateValue(DatePrecision.APPROX_YEAR, 1982)), "possible"),
        (PersonFields("Ann Lee", birth=DateValue(DatePrecision.DAY, 1950, 4, 15)), None),
        (PersonFields("Ann", "Rose", "Lee"), None),
        (PersonFields("Ann", None, "Lee", gender=Gender.MALE), None),
        (PersonFields("Eve", None, "Lee", birth=BIRTH), None),
    ],
)
def test_record_is_classified_against_an_existing_person(record, expected):
    assert find_match_kinds(record) == [expected]


def test_person_is_matched_only_by_the_most_certain_record():
    assert find_match_kinds(PersonFields("Ann", None, "Lee"), ANN) == [None, "identical"]


def test_missing_values_exclude_fields_that_already_have_a_value():
    source = PersonFields("Annie", None, "Lee", birth=BIRTH)

    assert find_missing_values(PersonFields("Ann"), source) == {"last_name": "Lee", "birth": BIRTH}


def test_missing_values_exclude_a_death_before_the_existing_birth():
    source = PersonFields("Ann", death=DateValue(DatePrecision.YEAR, 1950))

    assert find_missing_values(ANN, source) == {}
