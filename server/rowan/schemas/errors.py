from pydantic import Field

from rowan.schemas.base import ResponseSchema


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: dict[str, str] = Field(
        description="Maps the path of each rejected field, such as rule.day, to an error code."
    )
