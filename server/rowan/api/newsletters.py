from uuid import UUID

from fastapi import APIRouter

from rowan.api.dependencies import CurrentViewer, DbSession
from rowan.schemas.newsletters import (
    NewsletterRead,
    NewsletterSummary,
    QuizAnswerCreate,
    QuizResult,
)
from rowan.services.newsletters import archive

router = APIRouter(prefix="/circles/{circle_id}/newsletters", tags=["newsletters"])


@router.get("")
def list_newsletters(session: DbSession, viewer: CurrentViewer) -> list[NewsletterSummary]:
    """List the issues, the newest first."""
    return archive.list_newsletters(session, viewer)


@router.get("/{newsletter_id}")
def get_newsletter(
    newsletter_id: UUID, session: DbSession, viewer: CurrentViewer
) -> NewsletterRead:
    return archive.get_newsletter(session, viewer, newsletter_id)


@router.post("/{newsletter_id}/quiz-answers")
def answer_quiz_question(
    newsletter_id: UUID, payload: QuizAnswerCreate, session: DbSession, viewer: CurrentViewer
) -> QuizResult:
    """Check an answer. The first answer is final: a later one returns the first one's result."""
    return archive.answer_quiz_question(session, viewer, newsletter_id, payload)
