from uuid import UUID

from pydantic import Field

from rowan.domain.questions import QuestionTopic
from rowan.schemas.base import ResponseSchema


class QuestionRead(ResponseSchema):
    id: str
    topic: QuestionTopic
    text: str = Field(description="In the viewer's language.")


class ElderRead(ResponseSchema):
    """A living person who was born at least 70 calendar years ago."""

    person_id: UUID
    closed_count: int = Field(description="Questions skipped, or answered by a readable story.")
    next_question: QuestionRead | None


class PersonQuestions(ResponseSchema):
    open_questions: list[QuestionRead]
    answered_count: int
    skipped_count: int
