from datetime import date

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision
from rowan.domain.imports.gedcom.dates import parse_gedcom_date

TODAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 MAR 1990", (1990, 3, 5)),
        ("5 June 1990", (1990, 6, 5)),
        ("5 марта 1990", (1990, 3, 5)),
        ("1990-03-05", (1990, 3, 5)),
        ("25.03.1990", (1990, 3, 25)),
        ("5 MAR", (None, 3, 5)),
        ("MAR 5", (None, 3, 5)),
        ("(29 FEB)", (None, 2, 29)),
        ("INT 5 MAR 1990 (from a letter)", (1990, 3, 5)),
        ("12 FEB 1699/00", (1700, 2, 12)),
        ("@#DJULIAN@ 26 MAY 1799", (1799, 6, 6)),
        ("JULIAN 25 OCT 1917", (1917, 11, 7)),
        ("@#DJULIAN@ 11 FEB 1731/32", (1732, 2, 22)),
        ("@#DHEBREW@ 1 TSH 5786", (2025, 9, 23)),
        ("@#DFRENCH R@ 18 BRUM 8", (1799, 11, 9)),
    ],
)
def test_day_is_converted_to_the_gregorian_calendar(text, expected):
    assert parse_gedcom_date(text, TODAY) == DateValue(DatePrecision.DAY, *expected)


@pytest.mark.parametrize(
    "text",
    [
        "ABT 1934",
        "Abt. 1934",
        "EST 1934",
        "CAL MAR 1934",
        "BEF 5 MAR 1934",
        "after 1934",
        "BET 1930 AND 1938",
        "FROM 1933 TO 1935",
        "ABT @#DJULIAN@ 1934",
        "1934/35",
    ],
)
def test_qualified_date_becomes_an_approximate_year(text):
    assert parse_gedcom_date(text, TODAY) == DateValue(DatePrecision.APPROX_YEAR, 1934)


@pytest.mark.parametrize("text", ["MAR 1990", "3/1990", "March 1990"])
def test_month_keeps_its_precision(text):
    assert parse_gedcom_date(text, TODAY) == DateValue(DatePrecision.MONTH, 1990, 3)


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("31 FEB 1990", "not a calendar date"),
        ("44 B.C.", "before the Common Era"),
        ("5 XYZ 1990", "unknown month"),
        ("(in the war)", "not a date"),
        ("03/05/1990", "both orders"),
    ],
)
def test_invalid_or_ambiguous_date_raises(text, message):
    with pytest.raises(ValueError, match=message):
        parse_gedcom_date(text, TODAY)
