from datetime import date

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision, Gender, RelationQualifier, RelationType
from rowan.domain.imports.files import read_file
from rowan.domain.imports.gedcom.writer import ExportTree, write_gedcom
from rowan.domain.imports.records import ParsedRelation, PersonFields

TODAY = date(2027, 1, 11)


def write_people(people, **links):
    tree = ExportTree([(f"uid{index}", person) for index, person in enumerate(people)], **links)
    return write_gedcom(tree, "The Lees", TODAY)


def read_text(text):
    return read_file(text.encode(), None, TODAY)


@pytest.mark.parametrize(
    "person",
    [
        PersonFields("Анна", "Петровна", "Орлова", "Белова", Gender.FEMALE, phone="+7 900 000"),
        PersonFields("Mary Ann", None, "Lee (Jones)"),
        PersonFields("Mary", "Ann"),
        PersonFields(None, "Петровна", "Орлова"),
        PersonFields("A/B", None, "@I1@ ann@example.com"),
        PersonFields("0 TRLR", None, "snake_case"),
        PersonFields("Я" * 57 + " " + "Я" * 42, None, "@" * 100),
        PersonFields("Ann", birth=DateValue(DatePrecision.DAY, None, 2, 29), is_deceased=True),
        PersonFields("Ann", birth=DateValue(DatePrecision.MONTH, 90, 3)),
        PersonFields(
            "Ann",
            birth=DateValue(DatePrecision.APPROX_YEAR, 1934),
            death=DateValue(DatePrecision.YEAR, 2019),
            is_deceased=True,
        ),
    ],
)
def test_person_survives_a_round_trip(person):
    parsed = read_text(write_people([person]))

    assert [record.fields for record in parsed.people] == [person]
    assert (parsed.problems, parsed.omitted_counts) == ([], {})


def test_long_value_is_split_into_lines_of_at_most_255_bytes():
    text = write_people([PersonFields("😀" * 100, "😀" * 100, "😀" * 100)])

    assert max(len(line.encode()) for line in text.splitlines(keepends=True)) <= 255


def test_blended_family_survives_a_round_trip():
    wedding = DateValue(DatePrecision.DAY, 1990, 6, 10)
    relations = [
        ParsedRelation(0, 1, RelationType.PARTNER, RelationQualifier.DIVORCED, wedding),
        ParsedRelation(1, 2, RelationType.PARTNER, RelationQualifier.UNMARRIED),
        ParsedRelation(0, 3, RelationType.PARENT, RelationQualifier.BIOLOGICAL),
        ParsedRelation(1, 3, RelationType.PARENT, RelationQualifier.BIOLOGICAL),
        ParsedRelation(2, 3, RelationType.PARENT, RelationQualifier.STEP),
        ParsedRelation(1, 4, RelationType.PARENT, RelationQualifier.BIOLOGICAL),
        ParsedRelation(2, 4, RelationType.PARENT, RelationQualifier.ADOPTED),
        # These two are parents of one child without being partners.
        ParsedRelation(0, 5, RelationType.PARENT, RelationQualifier.ADOPTED),
        ParsedRelation(2, 5, RelationType.PARENT, RelationQualifier.ADOPTED),
    ]
    people = [PersonFields(f"Person {index}") for index in range(8)]

    parsed = read_text(
        write_people(people, relations=relations, sibling_groups=[[6, 7]], twin_groups=[[6, 7]])
    )

    assert set(parsed.relations) == set(relations)
    assert (parsed.sibling_groups, parsed.twin_groups) == ([[6, 7]], [[6, 7]])
