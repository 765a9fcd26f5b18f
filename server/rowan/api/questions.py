from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.schemas.questions import ElderRead, PersonQuestions
from rowan.services import asked_questions

MAX_ELDERS_PER_PAGE = 100

router = APIRouter(prefix="/circles/{circle_id}", tags=["questions"])


@router.get("/elders")
def list_elders(
    session: DbSession,
    viewer: CurrentViewer,
    offset: Annotated[int, Query(ge=0)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_ELDERS_PER_PAGE)] = 20,
) -> list[ElderRead]:
    """List the people whom Ask in time suggests, the oldest first."""
    return asked_questions.list_elders(session, viewer, offset, limit)


@router.get("/people/{person_id}/questions")
def get_person_questions(
    person_id: UUID, session: DbSession, viewer: CurrentViewer
) -> PersonQuestions:
    """404 unless the person is an elder."""
    return asked_questions.get_person_questions(session, viewer, person_id)


@router.put(
    "/people/{person_id}/skipped-questions/{question_id}", status_code=HTTPStatus.NO_CONTENT
)
def skip_question(
    person_id: UUID, question_id: str, session: DbSession, viewer: CurrentViewer
) -> None:
    asked_questions.skip_question(session, viewer, person_id, question_id)


@router.delete("/people/{person_id}/skipped-questions", status_code=HTTPStatus.NO_CONTENT)
def restore_skipped_questions(
    person_id: UUID, session: DbSession, viewer: CurrentViewer, question_id: str | None = None
) -> None:
    """Reopen the skipped `question_id`, or without it every skipped question of the person."""
    asked_questions.restore_skipped_questions(session, viewer, person_id, question_id)
