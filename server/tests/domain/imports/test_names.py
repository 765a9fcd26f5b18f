import pytest

from rowan.domain.imports.names import split_full_name
from rowan.domain.imports.records import PersonFields


@pytest.mark.parametrize("is_last_name_first", [False, True])
@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Иванов Иван", PersonFields("Иван", None, "Иванов")),
        ("Марина Петрова", PersonFields("Марина", None, "Петрова")),
        ("Яков Шевченко", PersonFields("Яков", None, "Шевченко")),
        ("Илья Петрович", PersonFields("Илья", "Петрович")),
        ("Станкевич Иван Петрович", PersonFields("Иван", "Петрович", "Станкевич")),
        ("Орлова (Белова) Мария Ивановна", PersonFields("Мария", "Ивановна", "Орлова", "Белова")),
        ("Тётя Люба", PersonFields("Тётя Люба")),
    ],
)
def test_russian_name_is_split_by_its_form_under_any_header(
    full_name, is_last_name_first, expected
):
    assert split_full_name(full_name, is_last_name_first=is_last_name_first) == expected


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Анна Станкевич", PersonFields("Анна", None, "Станкевич")),
        ("Aunt Sue", PersonFields("Aunt Sue")),
        ("Dr. Ann Lee", PersonFields("Dr. Ann", None, "Lee")),
        ("Martin King, Jr.", PersonFields("Martin", None, "King Jr.")),
        ("Smith, John Jr.", PersonFields("John", None, "Smith Jr.")),
        ("Anna van der Berg", PersonFields("Anna", None, "van der Berg")),
        ("Van Morrison", PersonFields("Van", None, "Morrison")),
        ("Mary Smith (née Jones)", PersonFields("Mary", None, "Smith", "Jones")),
        ("Robert (Bob) Smith", PersonFields("Robert", "(Bob)", "Smith")),
    ],
)
def test_name_with_the_first_name_first_is_split(full_name, expected):
    assert split_full_name(full_name) == expected
