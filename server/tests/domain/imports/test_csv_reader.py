from datetime import date

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision, Gender
from rowan.domain.imports.files import read_file
from rowan.domain.imports.records import InvalidImportError, PersonFields
from rowan.domain.imports.written_dates import DateOrder

TODAY = date(2027, 1, 11)
APRIL_15_1980 = DateValue(DatePrecision.DAY, 1980, 4, 15)


def read_csv(text, date_order=None, encoding="utf-8"):
    return read_file(text.encode(encoding), date_order, TODAY)


def read_people(text, **options):
    return [person.fields for person in read_csv(text, **options).people]


def read_births(*texts, date_order=None):
    rows = "".join(f'Person {index},"{text}"\n' for index, text in enumerate(texts))
    return [person.birth for person in read_people(f"Name,Birthday\n{rows}", date_order=date_order)]


@pytest.mark.parametrize(
    "text",
    [
        "Name,Birthday\nAnn Lee,1980-04-15\n",
        "\ufeffNAME;BIRTHDAY\r\nAnn Lee;15.04.1980\r\n",
        "First name\tLast name\tDate of birth\nAnn\tLee\t4/15/1980",
        "sep=;\nName;Birthday (DD/MM/YYYY)\nAnn Lee;15/04/1980\n",
        "Family birthdays,\n,\nName,Birthday\n,\nAnn Lee,1980-04-15\n\n",
        'Full name, DOB\n"Lee, Ann", "April 15, 1980"\n',
        "Timestamp,Your name,Your birthday\n1/5/2027 10:00:00,Ann Lee,4/15/1980\n",
        "Name,Surname,Born\nAnn,Lee,15-Apr-80\n",
        "Name,Birthday\nAnn Lee,1980-04-15\nName,Birthday\n",
    ],
)
def test_spreadsheet_variants_give_the_same_person(text):
    assert read_people(text) == [PersonFields("Ann", None, "Lee", birth=APRIL_15_1980)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1251", "utf-16"])
def test_russian_excel_file_is_read_in_each_encoding(encoding):
    text = "Фамилия;Имя;Отчество;Пол;Дата рождения\r\nОрлов;Семён;Петрович;м;15.04.1980\r\n"

    assert read_people(text, encoding=encoding) == [
        PersonFields("Семён", "Петрович", "Орлов", gender=Gender.MALE, birth=APRIL_15_1980)
    ]


@pytest.mark.parametrize(
    ("header", "name"),
    [
        ("ФИО", "Орлов Иван Петрович"),
        ("ФИО", "Иван Петрович Орлов"),
        ("Имя", "Орлов Иван Петрович"),
    ],
)
def test_patronymic_decides_the_order_of_a_full_name(header, name):
    assert read_people(f"{header}\n{name}\n") == [PersonFields("Иван", "Петрович", "Орлов")]


def test_google_contacts_export_is_read():
    text = (
        "First Name,Middle Name,Last Name,Birthday,Phone 1 - Label,Phone 1 - Value\n"
        "Ann,,Lee,--03-05,,+1 555 0101 ::: +1 555 0102\n"
    )

    assert read_people(text) == [
        PersonFields(
            "Ann", None, "Lee", birth=DateValue(DatePrecision.DAY, None, 3, 5), phone="+1 555 0101"
        )
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15 апреля 1980 г.", APRIL_15_1980),
        ("1980-04-15 00:00:00", APRIL_15_1980),
        ("15-е апреля 1980", APRIL_15_1980),
        ("19800415", APRIL_15_1980),
        ("29326", APRIL_15_1980),
        ("15.04.80", APRIL_15_1980),
        ("29 Feb", DateValue(DatePrecision.DAY, None, 2, 29)),
        ("1604-04-15", DateValue(DatePrecision.DAY, None, 4, 15)),
        ("5-Mar-45", DateValue(DatePrecision.DAY, 1945, 3, 5)),
        ("04.1980", DateValue(DatePrecision.MONTH, 1980, 4)),
        ("1934", DateValue(DatePrecision.YEAR, 1934)),
        ("около 1934", DateValue(DatePrecision.APPROX_YEAR, 1934)),
        ("-", None),
    ],
)
def test_date_spelling_is_read(text, expected):
    assert read_births(text) == [expected]


def test_date_without_a_year_stays_yearless_beside_a_full_date():
    assert read_births("4/15/1980", "4/16") == [
        APRIL_15_1980,
        DateValue(DatePrecision.DAY, None, 4, 16),
    ]


def test_one_unambiguous_date_decides_the_order_for_the_file():
    assert read_births("03/05/1990", "15/04/1980")[0] == DateValue(DatePrecision.DAY, 1990, 5, 3)


@pytest.mark.parametrize("other_dates", [[], ["15/04/1980", "4/15/1981"], ["31/02/1990"]])
def test_ambiguous_date_requires_a_date_order(other_dates):
    with pytest.raises(InvalidImportError) as raised:
        read_births("03/05/1990", *other_dates)

    assert (raised.value.code, raised.value.value) == ("import_date_order_required", "03/05/1990")


def test_given_date_order_resolves_an_ambiguous_date():
    births = read_births("03/05/1990", date_order=DateOrder.MONTH_FIRST)

    assert births == [DateValue(DatePrecision.DAY, 1990, 3, 5)]


def test_two_digit_year_that_fits_two_centuries_is_reported():
    problems = read_csv("Name,Birthday\nAnn Lee,15.04.25\n").problems

    assert [(problem.code, problem.value) for problem in problems] == [("assumed_century", "2025")]


def test_three_unreadable_rows_give_three_reasons_and_no_people():
    parsed = read_csv("Name,Birthday\nAnn,31/31/1980\n,1980-04-15\nBob,March 5, 1990\n")

    assert parsed.people == []
    assert [(problem.row_number, problem.code) for problem in parsed.problems] == [
        (2, "row_with_invalid_date"),
        (3, "row_without_name"),
        (4, "row_with_extra_cells"),
    ]


def test_repeated_row_is_read_once():
    parsed = read_csv("Name,Birthday\nAnn Lee,1980-04-15\nAnn Lee,15.04.1980\n")

    assert len(parsed.people) == 1
    assert [problem.code for problem in parsed.problems] == ["duplicate_record"]


def test_unknown_column_with_values_is_reported():
    problems = read_csv("Name,Gift idea,Notes\nAnn Lee,Tea,\n").problems

    assert [(problem.code, problem.value) for problem in problems] == [
        ("ignored_column", "Gift idea")
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Name,Day,Month,Year\nAnn,15,April,1980", APRIL_15_1980),
        ("Имя;Месяц;Число;Год рождения\nАнна;апрель;15;1980", APRIL_15_1980),
        ("Name,Month,Day,Year\nAnn,5,3,", DateValue(DatePrecision.DAY, None, 5, 3)),
        ("Name,Year of birth,Birthday\nAnn,1980,April 15", APRIL_15_1980),
        ("Name,Birthday,Year\nAnn,4/15/2026,1980", APRIL_15_1980),
        ("Name,Birthday,Birth year\nAnn,,1934", DateValue(DatePrecision.YEAR, 1934)),
        ("Name,Month,Day,Birthday\nAnn,April,Tuesday,4/15/1980", APRIL_15_1980),
    ],
)
def test_birth_is_read_from_several_columns(text, expected):
    assert read_people(text)[0].birth == expected


def test_day_without_a_month_is_not_read_as_a_month():
    problems = read_csv("Name,Day,Month,Year\nAnn,5,,1980").problems

    assert [problem.code for problem in problems] == ["row_with_invalid_date"]


def test_birthday_in_a_future_year_is_kept_without_the_year():
    parsed = read_csv("Name,Birthday\nAnn Lee,12/25/2027\n")

    assert parsed.people[0].fields.birth == DateValue(DatePrecision.DAY, None, 12, 25)
    assert [problem.code for problem in parsed.problems] == ["future_birth_year"]


def test_phone_in_scientific_notation_is_left_out_and_reported():
    parsed = read_csv("Name;Phone\nAnn Lee;7,91612E+10\n")

    assert parsed.people[0].fields.phone is None
    assert [problem.code for problem in parsed.problems] == ["invalid_phone"]


def test_future_birth_without_a_day_is_left_out_and_reported():
    parsed = read_csv("Name,Birthday\nAnn Lee,2080\n")

    assert parsed.people[0].fields.birth is None
    assert [problem.code for problem in parsed.problems] == ["future_date"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (b"", "import_file_empty"),
        (b" \r\n", "import_file_empty"),
        (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "import_file_binary"),
        (b"Ann Lee,1980-04-15\n", "import_header_missing"),
        (b"Name,Birthday\n", "import_no_people"),
        (b'Name,Birthday\n"Ann Le', "import_csv_malformed"),
        (b"Name\n" + b"Ann\n" * 20_001, "import_too_many_people"),
    ],
    ids=["empty", "blank", "binary", "no header", "header only", "open quote", "too many rows"],
)
def test_invalid_file_is_rejected_with_its_cause(content, code):
    with pytest.raises(InvalidImportError) as raised:
        read_file(content, None, TODAY)

    assert raised.value.code == code
