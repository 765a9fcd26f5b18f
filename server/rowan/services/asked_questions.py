"""Ask in time: which questions are still open for whom."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from rowan.authorization import Viewer
from rowan.domain.enums import Locale
from rowan.domain.lifespan import is_person_deceased
from rowan.domain.questions import (
    MIN_ELDER_AGE,
    QUESTION_TOPICS,
    QuestionStatus,
    list_open_question_ids,
)
from rowan.errors import InvalidFieldError, NotFoundError
from rowan.models.person import Person
from rowan.models.question import AskedQuestion
from rowan.models.story import Story
from rowan.schemas.questions import ElderRead, PersonQuestions, QuestionRead
from rowan.services.records import get_record
from rowan.translation import translate


def list_elders(session: Session, viewer: Viewer, offset: int, limit: int) -> list[ElderRead]:
    """List one page of the circle's elders, the oldest first."""
    elder_ids = _list_elder_ids(session, viewer)[offset : offset + limit]
    statuses = _load_question_statuses(session, elder_ids)
    elders = []
    for person_id in elder_ids:
        open_ids = list_open_question_ids(person_id, statuses[person_id])
        next_question = _render_question(open_ids[0], viewer.user.locale) if open_ids else None
        elders.append(
            ElderRead(
                person_id=person_id,
                closed_count=len(statuses[person_id]),
                next_question=next_question,
            )
        )
    return elders


def get_person_questions(session: Session, viewer: Viewer, person_id: UUID) -> PersonQuestions:
    if person_id not in _list_elder_ids(session, viewer, person_id):
        raise NotFoundError("Elder")
    statuses = _load_question_statuses(session, [person_id])[person_id]
    closed_statuses = list(statuses.values())
    return PersonQuestions(
        open_questions=[
            _render_question(question_id, viewer.user.locale)
            for question_id in list_open_question_ids(person_id, statuses)
        ],
        answered_count=closed_statuses.count(QuestionStatus.ANSWERED),
        skipped_count=closed_statuses.count(QuestionStatus.SKIPPED),
    )


def skip_question(session: Session, viewer: Viewer, person_id: UUID, question_id: str) -> None:
    """Close the question for the whole circle. Repeating the request changes nothing."""
    if question_id not in QUESTION_TOPICS:
        raise NotFoundError("Question")
    restore_skipped_questions(session, viewer, person_id, question_id)
    session.add(
        AskedQuestion(
            circle_id=viewer.circle.id,
            person_id=person_id,
            question_id=question_id,
            status=QuestionStatus.SKIPPED,
        )
    )


def restore_skipped_questions(
    session: Session, viewer: Viewer, person_id: UUID, question_id: str | None
) -> None:
    """Remove the skip of `question_id`, or with None every skip of the person."""
    get_record(session, viewer, Person, person_id)
    statement = delete(AskedQuestion).where(
        AskedQuestion.person_id == person_id, AskedQuestion.status == QuestionStatus.SKIPPED
    )
    if question_id is not None:
        statement = statement.where(AskedQuestion.question_id == question_id)
    session.execute(statement)


def mark_question_answered(
    session: Session, circle_id: UUID, person_id: UUID, question_id: str, story_id: UUID
) -> None:
    if question_id not in QUESTION_TOPICS:
        raise InvalidFieldError("question_id", "not_found", "question_id is not in the catalog.")
    # A person who was deleted while the story was a draft must not block saving it.
    found_person_id = session.scalar(
        select(Person.id)
        .where(Person.id == person_id, Person.circle_id == circle_id)
        .execution_options(include_deleted=True)
    )
    if found_person_id is None:
        raise InvalidFieldError(
            "question_person_id", "not_found", "question_person_id is not in this circle."
        )
    session.add(
        AskedQuestion(
            circle_id=circle_id,
            person_id=person_id,
            question_id=question_id,
            status=QuestionStatus.ANSWERED,
            story_id=story_id,
        )
    )


def _list_elder_ids(session: Session, viewer: Viewer, person_id: UUID | None = None) -> list[UUID]:
    statement = select(Person.id, Person.birth).where(
        Person.circle_id == viewer.circle.id,
        Person.birth.is_not(None),
        Person.death.is_(None),
        Person.is_deceased.is_(False),
    )
    if person_id is not None:
        statement = statement.where(Person.id == person_id)

    today = viewer.today
    birth_years = {
        row.id: row.birth.year
        for row in session.execute(statement.order_by(Person.id))
        if row.birth.year is not None
        and today.year - row.birth.year >= MIN_ELDER_AGE
        and not is_person_deceased(False, row.birth, None, today)
    }
    return sorted(birth_years, key=lambda elder_id: birth_years[elder_id])


def _load_question_statuses(
    session: Session, person_ids: Collection[UUID]
) -> defaultdict[UUID, dict[str, QuestionStatus]]:
    """Return {person_id: {question_id: status}}. An answer takes precedence over a skip."""
    # The row rules apply to the join, so an unreadable or deleted story answers nothing.
    rows = session.execute(
        select(AskedQuestion.person_id, AskedQuestion.question_id, AskedQuestion.status)
        .outerjoin(Story, Story.id == AskedQuestion.story_id)
        .where(
            AskedQuestion.person_id.in_(person_ids),
            or_(AskedQuestion.status == QuestionStatus.SKIPPED, Story.id.is_not(None)),
        )
        .order_by(AskedQuestion.status == QuestionStatus.ANSWERED)
    )
    statuses: defaultdict[UUID, dict[str, QuestionStatus]] = defaultdict(dict)
    for row in rows:
        statuses[row.person_id][row.question_id] = row.status
    return statuses


def _render_question(question_id: str, locale: Locale) -> QuestionRead:
    return QuestionRead(
        id=question_id,
        topic=QUESTION_TOPICS[question_id],
        text=translate(locale, f"questions.{question_id}"),
    )
