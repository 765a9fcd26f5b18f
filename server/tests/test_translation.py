import pytest

from rowan.domain.enums import Locale
from rowan.translation import load_catalog, translate

PLURAL_CATEGORIES = {"one", "two", "few", "many", "other"}


def flatten_catalog(entry, key=""):
    """Map each dotted key to a text or to a table of plural forms."""
    if isinstance(entry, str) or set(entry) <= PLURAL_CATEGORIES:
        return {key: entry}
    return {
        child_key: value
        for name, child in entry.items()
        for child_key, value in flatten_catalog(child, f"{key}.{name}".lstrip(".")).items()
    }


def test_both_locales_have_the_same_keys():
    english_keys = flatten_catalog(load_catalog(Locale.EN)).keys()
    russian_keys = flatten_catalog(load_catalog(Locale.RU)).keys()

    assert english_keys ^ russian_keys == set()


@pytest.mark.parametrize(
    ("locale", "categories"), [(Locale.EN, {"one", "other"}), (Locale.RU, {"one", "few", "many"})]
)
def test_plurals_have_every_form_of_their_locale(locale, categories):
    incomplete_keys = [
        key
        for key, entry in flatten_catalog(load_catalog(locale)).items()
        if isinstance(entry, dict) and not categories <= entry.keys()
    ]

    assert incomplete_keys == []


def test_placeholder_syntax_in_a_value_stays_text():
    text = translate(Locale.EN, "email.sign_in.subject", code="{count}")

    assert text == "{count} is your Rowan code"


def test_unknown_key_raises_an_error_that_names_it():
    with pytest.raises(KeyError, match=r"email\.missing"):
        translate(Locale.EN, "email.missing")
