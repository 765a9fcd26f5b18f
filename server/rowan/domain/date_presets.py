"""Well-known holidays that fill the date editor. Their titles are in locales/*/dates.toml."""

from rowan.domain.recurrence import ADAR_II
from rowan.domain.rules import (
    LAST_WEEKDAY_OF_MONTH,
    ChineseRule,
    Church,
    EasterOffsetRule,
    FixedRule,
    HebrewRule,
    IslamicRule,
    NthWeekdayRule,
    Rule,
)

_SUNDAY = 7


def _build_sunday_rule(month: int, n: int) -> NthWeekdayRule:
    return NthWeekdayRule(month=month, weekday=_SUNDAY, n=n)


_DEFAULT_MOTHERS_DAY = _build_sunday_rule(month=5, n=2)
_MOTHERS_DAY_COUNTRIES: dict[Rule, set[str]] = {
    _build_sunday_rule(month=2, n=2): {"NO"},
    FixedRule(month=3, day=3): {"GE"},
    EasterOffsetRule(Church.WESTERN, offset_days=-21): {"GB", "IE"},
    FixedRule(month=3, day=21): {"AE", "EG", "JO", "LB", "SA"},
    FixedRule(month=4, day=7): {"AM"},
    _build_sunday_rule(month=5, n=1): {"ES", "HU", "LT", "PT", "RO"},
    FixedRule(month=5, day=10): {"GT", "MX", "SV"},
    _build_sunday_rule(month=5, n=3): {"KG"},
    FixedRule(month=5, day=26): {"PL"},
    _build_sunday_rule(month=5, n=LAST_WEEKDAY_OF_MONTH): {"FR", "SE"},
    FixedRule(month=8, day=12): {"TH"},
    _build_sunday_rule(month=9, n=3): {"KZ"},
    FixedRule(month=10, day=14): {"BY"},
    _build_sunday_rule(month=10, n=3): {"AR"},
    _build_sunday_rule(month=11, n=LAST_WEEKDAY_OF_MONTH): {"RU"},
    HebrewRule(month=11, day=30): {"IL"},
}

_DEFAULT_FATHERS_DAY = _build_sunday_rule(month=6, n=3)
_FATHERS_DAY_COUNTRIES: dict[Rule, set[str]] = {
    FixedRule(month=3, day=19): {"ES", "IT", "PT"},
    EasterOffsetRule(Church.WESTERN, offset_days=39): {"DE"},
    _build_sunday_rule(month=6, n=1): {"CH", "LT"},
    FixedRule(month=6, day=5): {"DK"},
    _build_sunday_rule(month=6, n=2): {"AT", "BE"},
    FixedRule(month=6, day=23): {"PL"},
    _build_sunday_rule(month=8, n=2): {"BR"},
    _build_sunday_rule(month=9, n=1): {"AU", "NZ"},
    _build_sunday_rule(month=9, n=2): {"LV"},
    _build_sunday_rule(month=10, n=3): {"RU"},
    FixedRule(month=10, day=21): {"BY"},
    _build_sunday_rule(month=11, n=2): {"EE", "FI", "IS", "NO", "SE"},
    FixedRule(month=12, day=5): {"TH"},
}


def _find_country_rule(countries_by_rule: dict[Rule, set[str]], country: str | None) -> Rule | None:
    for rule, countries in countries_by_rule.items():
        if country in countries:
            return rule
    return None


def build_presets(country: str | None) -> dict[str, Rule]:
    """Return rules by preset key, in display order."""
    return {
        "mothers_day": _find_country_rule(_MOTHERS_DAY_COUNTRIES, country) or _DEFAULT_MOTHERS_DAY,
        "fathers_day": _find_country_rule(_FATHERS_DAY_COUNTRIES, country) or _DEFAULT_FATHERS_DAY,
        "western_easter": EasterOffsetRule(Church.WESTERN, offset_days=0),
        "orthodox_easter": EasterOffsetRule(Church.ORTHODOX, offset_days=0),
        # The Monday that opens the week.
        "maslenitsa": EasterOffsetRule(Church.ORTHODOX, offset_days=-55),
        "rosh_hashanah": HebrewRule(month=7, day=1),
        "yom_kippur": HebrewRule(month=7, day=10),
        "hanukkah": HebrewRule(month=9, day=25),
        "purim": HebrewRule(month=ADAR_II, day=14),
        "passover": HebrewRule(month=1, day=15),
        "ramadan": IslamicRule(month=9, day=1),
        "eid_al_fitr": IslamicRule(month=10, day=1),
        "eid_al_adha": IslamicRule(month=12, day=10),
        "chinese_new_year": ChineseRule(month=1, day=1),
        "mid_autumn": ChineseRule(month=8, day=15),
    }
