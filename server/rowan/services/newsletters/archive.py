from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.errors import ConflictError, InvalidFieldError, NotFoundError
from rowan.models.newsletter import Newsletter, QuizAnswer
from rowan.models.story import Story
from rowan.schemas.newsletters import (
    NewsletterRead,
    NewsletterSummary,
    QuizAnswerCreate,
    QuizResult,
)
from rowan.services.kinship import get_kinship_labels
from rowan.services.newsletters.issue import IS_CIRCLE_STORY, load_issue_content, render_issue
from rowan.services.newsletters.quiz import load_quiz


def list_newsletters(session: Session, viewer: Viewer) -> list[NewsletterSummary]:
    has_answer = exists().where(
        QuizAnswer.newsletter_id == Newsletter.id, QuizAnswer.user_id == viewer.user.id
    )
    newsletter_rows = session.execute(
        select(Newsletter, has_answer)
        .where(Newsletter.circle_id == viewer.circle.id, ~Newsletter.is_empty)
        .order_by(Newsletter.month.desc())
    )
    stories = session.execute(
        select(Story.id, Story.title)
        .where(Story.circle_id == viewer.circle.id, IS_CIRCLE_STORY)
        .order_by(Story.created_at, Story.id)
    ).all()
    indexes_by_id = {str(story_id): index for index, (story_id, _) in enumerate(stories)}

    summaries = []
    for newsletter, is_quiz_played in newsletter_rows:
        story_ids = indexes_by_id.keys() & newsletter.content["story_ids"]
        story_indexes = [indexes_by_id[story_id] for story_id in story_ids]
        latest_story = stories[max(story_indexes)] if story_indexes else None
        summaries.append(
            NewsletterSummary(
                id=newsletter.id,
                month=newsletter.month,
                story_count=len(story_ids),
                latest_story_title=latest_story.title if latest_story else None,
                has_unplayed_quiz=bool(newsletter.quiz) and not is_quiz_played,
            )
        )
    return summaries


def get_newsletter(session: Session, viewer: Viewer, newsletter_id: UUID) -> NewsletterRead:
    newsletter = _load_newsletter(session, viewer, newsletter_id)
    content = load_issue_content(session, newsletter, viewer.today)
    person_ids = {item.event.person.id for item in content.birthdays if item.event.person}
    return render_issue(
        content,
        viewer.user.locale,
        get_kinship_labels(session, viewer, person_ids),
        _load_chosen_options(session, viewer, newsletter_id),
    )


def answer_quiz_question(
    session: Session, viewer: Viewer, newsletter_id: UUID, answer: QuizAnswerCreate
) -> QuizResult:
    newsletter = _load_newsletter(session, viewer, newsletter_id)
    if answer.question_index >= len(newsletter.quiz):
        message = f"question_index must be less than {len(newsletter.quiz)}."
        raise InvalidFieldError("question_index", "out_of_range", message)
    question = load_quiz(session, newsletter, viewer.today).questions.get(answer.question_index)
    if question is None:
        raise ConflictError(
            "quiz_question_withdrawn",
            f"question_index={answer.question_index} no longer has exactly one right option.",
        )
    if answer.option_index >= len(question.options):
        message = f"option_index must be less than {len(question.options)}."
        raise InvalidFieldError("option_index", "out_of_range", message)

    option_index = _load_chosen_options(session, viewer, newsletter_id).get(answer.question_index)
    if option_index is None:
        option_index = answer.option_index
        session.add(QuizAnswer(newsletter_id=newsletter_id, user_id=viewer.user.id, **dict(answer)))
    return QuizResult(option_index=option_index, answer_index=question.answer_index)


def _load_newsletter(session: Session, viewer: Viewer, newsletter_id: UUID) -> Newsletter:
    newsletter = session.get(Newsletter, newsletter_id)
    if newsletter is None or newsletter.circle_id != viewer.circle.id:
        raise NotFoundError("Newsletter")
    return newsletter


def _load_chosen_options(session: Session, viewer: Viewer, newsletter_id: UUID) -> dict[int, int]:
    rows = session.execute(
        select(QuizAnswer.question_index, QuizAnswer.option_index).where(
            QuizAnswer.newsletter_id == newsletter_id, QuizAnswer.user_id == viewer.user.id
        )
    )
    return {row.question_index: row.option_index for row in rows}
