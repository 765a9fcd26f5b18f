import datetime
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from rowan.domain.enums import RuleType
from rowan.domain.rules import Church, InvalidRuleError, Rule, build_rule
from rowan.errors import InvalidFieldError
from rowan.schemas.base import RequestSchema, ResponseSchema

MAX_PREVIEW_COUNT = 100

_OMITTED_IF_NONE = Field(exclude_if=lambda value: value is None)


class RuleFields(BaseModel):
    """Only the fields of the rule type are present.

    fixed, hebrew, islamic and chinese: month, day. nth_weekday: month, weekday, n.
    easter_offset: church, offset_days. one_time: date.
    """

    model_config = ConfigDict(extra="forbid", from_attributes=True)

    month: Annotated[int | None, _OMITTED_IF_NONE] = None
    day: Annotated[int | None, _OMITTED_IF_NONE] = None
    weekday: Annotated[int | None, _OMITTED_IF_NONE] = None
    n: Annotated[int | None, _OMITTED_IF_NONE] = None
    church: Annotated[Church | None, _OMITTED_IF_NONE] = None
    offset_days: Annotated[int | None, _OMITTED_IF_NONE] = None
    date: Annotated[datetime.date | None, _OMITTED_IF_NONE] = None

    def to_rule(self, rule_type: RuleType) -> Rule:
        """Raise a 422 that names the field, such as rule.day."""
        try:
            return build_rule(rule_type, self.model_dump())
        except InvalidRuleError as error:
            raise InvalidFieldError(f"rule.{error.field_name}", "invalid", f"{error}.") from error


class DatePreviewRequest(RequestSchema):
    rule_type: RuleType
    rule: RuleFields
    from_date: datetime.date | None = Field(default=None, description="Today by default.")
    occurrence_count: int = Field(default=3, ge=1, le=MAX_PREVIEW_COUNT)


class DatePreviewRead(ResponseSchema):
    dates: list[datetime.date]


class DatePresetRead(ResponseSchema):
    key: str
    title: str
    rule_type: RuleType
    rule: RuleFields
    next_date: datetime.date | None


class LunarRulesRead(ResponseSchema):
    """Each is null if the date is outside the range of that calendar."""

    hebrew: RuleFields | None
    islamic: RuleFields | None
    chinese: RuleFields | None
