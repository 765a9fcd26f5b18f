from datetime import date
from uuid import UUID

from pydantic import Field

from rowan.schemas.base import RequestSchema, ResponseSchema


class NewsletterSummary(ResponseSchema):
    id: UUID
    month: str = Field(description="YYYY-MM")
    story_count: int
    latest_story_title: str | None
    has_unplayed_quiz: bool


class NewsletterBirthday(ResponseSchema):
    person_id: UUID
    date: date
    label: str
    detail: str = Field(description="The weekday and the reader's kinship label for the person.")


class NewsletterStory(ResponseSchema):
    id: UUID
    title: str
    excerpt: str
    author_name: str | None = Field(description="Null after the author deletes their account.")


class QuizResult(ResponseSchema):
    option_index: int = Field(description="The option that the reader chose.")
    answer_index: int = Field(description="The right option.")


class QuizQuestionRead(ResponseSchema):
    index: int = Field(description="Stays the same when another question is withdrawn.")
    question: str
    options: list[str]
    result: QuizResult | None = Field(description="Null until the reader has answered.")


class NewsletterRead(ResponseSchema):
    """The lists hold the first entries; the counts are the totals."""

    id: UUID
    month: str = Field(description="YYYY-MM")
    birthdays: list[NewsletterBirthday]
    birthday_count: int
    stories: list[NewsletterStory]
    story_count: int
    quiz: list[QuizQuestionRead]


class QuizAnswerCreate(RequestSchema):
    question_index: int = Field(ge=0)
    option_index: int = Field(ge=0)
