from datetime import date

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision
from rowan.domain.imports.files import read_file
from rowan.domain.imports.records import InvalidImportError, PersonFields

TODAY = date(2027, 1, 11)
COUPLE_AND_CHILD = """
0 @I1@ INDI
1 NAME Иван /Орлов/
0 @I2@ INDI
1 NAME Анна /Белова/
0 @I3@ INDI
1 NAME Мария /Орлова/
"""
FAMILY = "0 @F1@ FAM\n1 HUSB @I1@\n1 WIFE @I2@\n"


def build_gedcom(records, charset="UTF-8"):
    return f"0 HEAD\n1 CHAR {charset}\n{records}\n0 TRLR\n"


def read_content(content):
    return read_file(content, None, TODAY)


def read_records(records):
    return read_content(build_gedcom(records).encode())


def read_person(lines):
    return read_records(f"0 @I1@ INDI\n{lines}").people[0].fields


def list_qualifiers(parsed, relation_type):
    return [relation.qualifier for relation in parsed.relations if relation.type == relation_type]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        ("1 NAME Иван Петрович /Орлов/", ("Иван", "Петрович", "Орлов", None)),
        ("1 NAME Иван /Орлов/\n2 _PATN Петрович", ("Иван", "Петрович", "Орлов", None)),
        ("1 NAME Анна /Орлова (Белова)/", ("Анна", None, "Орлова", "Белова")),
        ("1 NAME Ann /Lee/\n2 _MARNM Smith", ("Ann", None, "Smith", "Lee")),
        ("1 NAME Ann /Smith/\n1 NAME Ann /Lee/\n2 TYPE BIRTH", ("Ann", None, "Smith", "Lee")),
        ("1 NAME Ann /Lee/\n1 NAME /Smith/\n2 TYPE married", ("Ann", None, "Smith", "Lee")),
        ("1 NAME /Li/ Wei", ("Wei", None, "Li", None)),
        ("1 NAME Catherine of_Braganza //", ("Catherine of Braganza", None, None, None)),
        ("1 NAME ? /Lee/", (None, None, "Lee", None)),
        ("1 SEX U", (None, None, None, None)),
    ],
)
def test_name_is_split_into_its_parts(lines, expected):
    assert read_person(lines) == PersonFields(*expected)


def test_fathers_last_name_identifies_the_last_name_at_birth():
    records = COUPLE_AND_CHILD.replace("/Орлова/", "/Орлова (Жукова)/") + FAMILY + "1 CHIL @I3@"

    daughter = read_records(records).people[2].fields

    assert (daughter.last_name, daughter.birth_last_name) == ("Жукова", "Орлова")


def test_death_without_a_date_marks_the_person_as_deceased():
    assert read_person("1 NAME Ann\n1 DEAT Y") == PersonFields("Ann", is_deceased=True)


def test_invalid_date_is_reported_and_the_person_is_kept():
    parsed = read_records("0 @I1@ INDI\n1 NAME Ann\n1 BIRT\n2 DATE 31 FEB 1990")

    assert parsed.people[0].fields == PersonFields("Ann")
    assert [(p.code, p.name, p.value) for p in parsed.problems] == [
        ("invalid_date", "Ann", "31 FEB 1990")
    ]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1251"])
def test_file_is_read_with_a_byte_order_mark_or_a_code_page(encoding):
    parsed = read_content(build_gedcom(COUPLE_AND_CHILD, "ANSI").encode(encoding))

    assert parsed.people[0].fields.full_name == "Иван Орлов"


def test_ansel_file_is_decoded_and_composed():
    content = b"0 HEAD\n1 CHAR ANSEL\n0 @I1@ INDI\n1 NAME Jos\xe2e\n0 TRLR\n"

    assert read_content(content).people[0].fields.first_name == "José"


def test_wrongly_declared_ansel_is_rejected_with_the_actual_encoding():
    with pytest.raises(InvalidImportError) as raised:
        read_content(build_gedcom(COUPLE_AND_CHILD, "ANSEL").encode("cp1251"))

    assert (raised.value.code, raised.value.value) == ("import_encoding_mismatch", "Windows-1251")


def test_character_split_across_conc_lines_is_intact():
    name = "Семён".encode()
    content = b"0 HEAD\r\n0 @I1@ INDI\r\n1 NAME %b\r\n2 CONC %b\r\n0 TRLR" % (name[:3], name[3:])

    assert read_content(content).people[0].fields.first_name == "Семён"


def test_indented_lines_with_carriage_returns_are_read():
    content = b"0 HEAD\r0 @I1@ INDI\r  1 NAME Ann /Lee/\r\r0 TRLR\r\x1a"

    assert read_content(content).people[0].fields.full_name == "Ann Lee"


def test_file_without_a_trailer_is_rejected_as_truncated():
    with pytest.raises(InvalidImportError) as raised:
        read_content(f"0 HEAD{COUPLE_AND_CHILD}".encode())

    assert raised.value.code == "import_file_truncated"


def test_record_with_too_many_lines_is_rejected_as_malformed():
    with pytest.raises(InvalidImportError) as raised:
        read_records("0 @I1@ INDI\n" + "stray text\n" * 100_000)

    assert raised.value.code == "import_gedcom_malformed"


def test_people_with_a_duplicate_or_missing_xref_are_all_kept():
    parsed = read_records("0 @I1@ INDI\n1 NAME Ann\n0 @I1@ INDI\n1 NAME Bob\n0 INDI\n1 NAME Cy")

    assert [person.fields.first_name for person in parsed.people] == ["Ann", "Bob", "Cy"]
    assert [problem.code for problem in parsed.problems] == ["duplicate_reference"]


def test_invalid_line_and_unknown_reference_are_reported():
    parsed = read_records(f"{COUPLE_AND_CHILD}stray text\n{FAMILY}1 CHIL @I9@\n1 CHIL @VOID@")

    assert [(problem.code, problem.value) for problem in parsed.problems] == [
        ("invalid_line", "stray text"),
        ("unknown_reference", "@I9@"),
    ]


@pytest.mark.parametrize(
    ("events", "expected"),
    [
        ("", "married"),
        ("1 DIV N", "married"),
        ("1 MARR Y\n1 DIV Y", "divorced"),
        ("1 _STAT NOT MARRIED", "unmarried"),
        ("1 NO MARR", "unmarried"),
    ],
)
def test_family_events_decide_the_partner_qualifier(events, expected):
    parsed = read_records(COUPLE_AND_CHILD + FAMILY + events)

    assert list_qualifiers(parsed, "partner") == [expected]


@pytest.mark.parametrize("second_family", ["", FAMILY.replace("F1", "F2")])
def test_remarriage_gives_one_married_relation_with_the_latest_wedding(second_family):
    first_marriage = "1 MARR\n2 DATE 1 APR 1911\n1 DIV\n2 DATE 2 MAY 1912\n"
    second_marriage = "1 MARR\n2 DATE 4 JUL 1914"

    parsed = read_records(
        COUPLE_AND_CHILD + FAMILY + first_marriage + second_family + second_marriage
    )

    assert [(relation.qualifier, relation.wedding) for relation in parsed.relations] == [
        ("married", DateValue(DatePrecision.DAY, 1914, 7, 4))
    ]


@pytest.mark.parametrize(
    ("child_lines", "family_lines", "expected"),
    [
        ("", "1 CHIL @I3@", ["biological", "biological"]),
        ("1 FAMC @F1@\n2 PEDI adopted\n", "", ["adopted", "adopted"]),
        ("1 ADOP\n2 FAMC @F1@\n3 ADOP WIFE\n", "1 CHIL @I3@", ["biological", "adopted"]),
        ("", "1 CHIL @I3@\n2 _FREL Step\n2 _MREL Natural", ["step", "biological"]),
        ("1 FAMC @F1@\n2 PEDI OTHER\n3 PHRASE Step\n", "", ["step", "step"]),
    ],
)
def test_pedigree_decides_the_parent_qualifiers(child_lines, family_lines, expected):
    parsed = read_records(COUPLE_AND_CHILD + child_lines + FAMILY + family_lines)

    assert list_qualifiers(parsed, "parent") == expected


def test_content_without_an_equivalent_is_counted():
    parsed = read_records(
        "0 @I1@ INDI\n1 NAME Ann\n1 BIRT\n2 PLAC York\n2 SOUR @S1@\n1 OCCU Baker\n1 NOTE Kind\n"
        "1 OBJE @M1@\n0 @S1@ SOUR\n0 @M1@ OBJE\n0 @N1@ NOTE Family legend"
    )

    assert parsed.omitted_counts == {
        "places": 1,
        "sources": 1,
        "notes": 2,
        "media": 1,
        "other_facts": 1,
    }


def test_source_key_survives_an_edit_elsewhere_in_the_file():
    original = read_records(COUPLE_AND_CHILD)
    extended = read_records(f"{COUPLE_AND_CHILD}0 @I4@ INDI\n1 NAME Ann")

    assert extended.people[:3] == original.people


def test_nameless_records_of_different_files_have_different_source_keys():
    first = read_records("0 @I1@ INDI\n0 @I2@ INDI\n1 NAME Ann")
    second = read_records("0 @I1@ INDI\n0 @I2@ INDI\n1 NAME Bob")

    assert first.people[0].source_key != second.people[0].source_key
