import pytest

from rowan.domain.search_text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Иван", "иван"),
        ("Семён", "семен"),
        ("José", "jose"),
        ("Jose\u0301", "jose"),
        ("Straße", "strasse"),
        ("Łukasz Søren", "lukasz soren"),
        ("Erdoğan İpek", "erdogan ipek"),
        ("O’Neil", "o'neil"),
        ("за\u0301мок", "замок"),
        ("  apple \n\t pie ", "apple pie"),
    ],
)
def test_ignores_case_accents_and_whitespace(text, expected):
    assert normalize_search_text(text) == expected


@pytest.mark.parametrize("text", ["ЙОД", "йод", "и\u0306од"])
def test_keeps_short_i_distinct_from_i(text):
    assert normalize_search_text(text) == "йод"
