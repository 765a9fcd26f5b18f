"""Loads the people that a quiz is about, and renders its questions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rowan.domain.enums import Locale, RelationType
from rowan.domain.lifespan import is_person_deceased
from rowan.domain.quiz import QuizKind, QuizPerson, QuizQuestion, QuizRelative, is_question_valid
from rowan.models.newsletter import Newsletter
from rowan.models.person import Person
from rowan.models.relation import Relation
from rowan.schemas.newsletters import QuizQuestionRead, QuizResult
from rowan.translation import get_babel_locale, translate


@dataclass(frozen=True)
class Quiz:
    # The questions that are still valid, by their index in Newsletter.quiz.
    questions: dict[int, QuizQuestion]
    people: dict[str, QuizPerson]


def load_quiz_people(
    session: Session, circle_id: UUID, today: date, person_ids: Collection[UUID] | None = None
) -> dict[str, QuizPerson]:
    """Load the circle's named people by ID; with `person_ids`, only those."""
    person_statement = select(Person).where(Person.first_name != "", ~Person.is_placeholder)
    relation_statement = select(
        Relation.from_person, Relation.to_person, Relation.type, Relation.qualifier
    )
    if person_ids is None:
        person_statement = person_statement.where(Person.circle_id == circle_id)
        relation_statement = relation_statement.where(Relation.circle_id == circle_id)
    else:
        person_statement = person_statement.where(Person.id.in_(person_ids))
        relation_statement = relation_statement.where(Relation.to_person.in_(person_ids))

    people = {
        str(person.id): _build_quiz_person(person, today)
        for person in session.scalars(person_statement.order_by(Person.id))
    }
    for row in session.execute(relation_statement):
        from_id, to_id = str(row.from_person), str(row.to_person)
        if from_id in people and to_id in people:
            relative = QuizRelative(row.type, row.qualifier)
            people[to_id].relatives[from_id] = relative
            if row.type is RelationType.PARTNER:
                people[from_id].relatives[to_id] = relative
    return people


def load_quiz(session: Session, newsletter: Newsletter, today: date) -> Quiz:
    questions = [
        QuizQuestion(**{**fields, "kind": QuizKind(fields["kind"])}) for fields in newsletter.quiz
    ]
    person_ids = {UUID(item) for question in questions for item in question.list_person_ids()}
    people = load_quiz_people(session, newsletter.circle_id, today, person_ids)
    valid_questions = {
        index: question
        for index, question in enumerate(questions)
        if is_question_valid(question, people)
    }
    return Quiz(valid_questions, people)


def render_quiz(
    quiz: Quiz, locale: Locale, chosen_options: dict[int, int]
) -> list[QuizQuestionRead]:
    """`chosen_options` maps a question's index to the reader's option. Only those get a result."""
    rendered_questions = []
    for index, question in quiz.questions.items():
        subject = quiz.people[question.subject_id]
        text = translate(
            locale,
            f"newsletter.quiz.{question.kind}",
            name=subject.name,
            birth_last_name=subject.birth_last_name,
        )
        result = None
        if index in chosen_options:
            result = QuizResult(
                option_index=chosen_options[index], answer_index=question.answer_index
            )
        options = _render_options(quiz, question, locale)
        rendered_questions.append(
            QuizQuestionRead(index=index, question=text, options=options, result=result)
        )
    return rendered_questions


def get_month_name(month: int, locale: Locale) -> str:
    """Return the nominative form, which is lowercase in Russian."""
    return str(get_babel_locale(locale).months["stand-alone"]["wide"][month])


def _render_options(quiz: Quiz, question: QuizQuestion, locale: Locale) -> list[str]:
    if question.kind is QuizKind.BIRTH_MONTH:
        return [get_month_name(int(month), locale).capitalize() for month in question.options]
    return [quiz.people[person_id].name for person_id in question.options]


def _build_quiz_person(person: Person, today: date) -> QuizPerson:
    return QuizPerson(
        id=str(person.id),
        name=f"{person.first_name} {person.last_name or ''}".strip(),
        gender=person.gender,
        birth=person.birth,
        last_name=person.last_name,
        birth_last_name=person.birth_last_name,
        is_deceased=is_person_deceased(person.is_deceased, person.birth, person.death, today),
    )
