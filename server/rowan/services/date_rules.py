"""Answers for the date editor that need no stored record."""

from datetime import date

from rowan.domain.date_presets import build_presets
from rowan.domain.enums import Locale, RuleType
from rowan.domain.recurrence import compute_next_dates, derive_rule
from rowan.schemas.rules import (
    DatePresetRead,
    DatePreviewRead,
    DatePreviewRequest,
    LunarRulesRead,
    RuleFields,
)
from rowan.translation import translate


def preview_dates(request: DatePreviewRequest, today: date) -> DatePreviewRead:
    rule = request.rule.to_rule(request.rule_type)
    dates = compute_next_dates(rule, request.from_date or today, request.occurrence_count)
    return DatePreviewRead(dates=dates)


def list_presets(country: str | None, locale: Locale, today: date) -> list[DatePresetRead]:
    return [
        DatePresetRead(
            key=key,
            title=translate(locale, f"dates.presets.{key}"),
            rule_type=rule.rule_type,
            rule=RuleFields.model_validate(rule),
            next_date=min(compute_next_dates(rule, today, 1), default=None),
        )
        for key, rule in build_presets(country).items()
    ]


def derive_lunar_rules(day: date) -> LunarRulesRead:
    lunar_types = (RuleType.HEBREW, RuleType.ISLAMIC, RuleType.CHINESE)
    return LunarRulesRead.model_validate(
        {rule_type.value: derive_rule(rule_type, day) for rule_type in lunar_types}
    )
