from dataclasses import replace
from random import Random

import pytest

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision, Gender, RelationQualifier, RelationType
from rowan.domain.quiz import (
    QuizKind,
    QuizPerson,
    QuizQuestion,
    QuizRelative,
    generate_quiz,
    is_question_valid,
)

PARENT = QuizRelative(RelationType.PARENT, RelationQualifier.BIOLOGICAL)
STEP_PARENT = QuizRelative(RelationType.PARENT, RelationQualifier.STEP)
SPOUSE = QuizRelative(RelationType.PARTNER, RelationQualifier.MARRIED)
FORMER_SPOUSE = QuizRelative(RelationType.PARTNER, RelationQualifier.DIVORCED)


def build_person(name, gender, year, month, **fields):
    birth = DateValue(DatePrecision.DAY, year, month, 10)
    return QuizPerson(id=name, name=name, gender=gender, birth=birth, **fields)


FAMILY = [
    build_person("George", Gender.MALE, 1934, 2, is_deceased=True, relatives={"Rose": SPOUSE}),
    build_person(
        "Rose", Gender.FEMALE, 1937, 1, birth_last_name="Walker", relatives={"George": SPOUSE}
    ),
    build_person(
        "David",
        Gender.MALE,
        1960,
        3,
        relatives={"Rose": PARENT, "George": PARENT, "Helen": SPOUSE, "Carol": FORMER_SPOUSE},
    ),
    build_person("Carol", Gender.FEMALE, 1961, 4, relatives={"David": FORMER_SPOUSE}),
    build_person("Helen", Gender.FEMALE, 1962, 5, relatives={"David": SPOUSE}),
    build_person(
        "Anna",
        Gender.FEMALE,
        1990,
        6,
        relatives={"David": PARENT, "Carol": PARENT, "Helen": STEP_PARENT},
    ),
    build_person("Mark", Gender.MALE, 1988, 7),
]
FAMILY_BY_ID = {person.id: person for person in FAMILY}


def generate_questions(people=FAMILY, kind=None):
    quizzes = [generate_quiz(people, month=1, random=Random(seed)) for seed in range(200)]
    return [question for quiz in quizzes for question in quiz if kind in (None, question.kind)]


def collect_answers(kind):
    return {
        (question.subject_id, question.options[question.answer_index])
        for question in generate_questions(kind=kind)
    }


def test_quiz_is_empty_for_two_people():
    assert generate_quiz(FAMILY[1:3], month=1, random=Random(1)) == []


def test_quiz_is_empty_when_people_have_only_names():
    people = [QuizPerson(id=name, name=name) for name in ("Ann", "Bob", "Cy")]

    assert generate_quiz(people, month=1, random=Random(1)) == []


@pytest.mark.parametrize("seed", range(10))
def test_quiz_has_three_questions_of_different_kinds(seed):
    quiz = generate_quiz(FAMILY, month=1, random=Random(seed))

    assert len({question.kind for question in quiz}) == len(quiz) == 3


@pytest.mark.parametrize(
    ("kind", "expected_answers"),
    [
        (QuizKind.MOTHER, {("David", "Rose"), ("Anna", "Carol")}),
        (QuizKind.FATHER, {("David", "George"), ("Anna", "David")}),
        (QuizKind.WIFE, {("David", "Helen")}),
        (QuizKind.HUSBAND, {("Helen", "David")}),
        (QuizKind.BIRTH_LAST_NAME, {("Rose", "Rose")}),
    ],
)
def test_answer_index_points_to_the_right_person(kind, expected_answers):
    assert collect_answers(kind) == expected_answers


def test_birth_month_omits_the_deceased_and_the_month_of_the_issue():
    assert collect_answers(QuizKind.BIRTH_MONTH) == {
        ("David", "3"),
        ("Carol", "4"),
        ("Helen", "5"),
        ("Anna", "6"),
        ("Mark", "7"),
    }


def test_oldest_answer_has_the_earliest_birth_year():
    for question in generate_questions(kind=QuizKind.OLDEST):
        birth_years = [FAMILY_BY_ID[option].birth.year for option in question.options]
        assert birth_years.index(min(birth_years)) == question.answer_index


def test_oldest_never_offers_a_deceased_person():
    questions = generate_questions(kind=QuizKind.OLDEST)

    options = {option for question in questions for option in question.options}
    assert options == {"Rose", "David", "Carol", "Helen", "Anna", "Mark"}


def test_stepmother_is_not_offered_as_a_wrong_mother():
    questions = generate_questions(kind=QuizKind.MOTHER)

    options = {frozenset(item.options) for item in questions if item.subject_id == "Anna"}
    assert options == {frozenset({"Carol", "Rose"})}


def test_people_who_share_a_name_are_not_used():
    people = [*FAMILY, replace(FAMILY_BY_ID["Mark"], id="Mark junior")]

    used_ids = {
        person_id
        for question in generate_questions(people)
        for person_id in question.list_person_ids()
    }
    assert used_ids == {"George", "Rose", "David", "Carol", "Helen", "Anna"}


def test_generated_questions_are_valid():
    assert all(is_question_valid(question, FAMILY_BY_ID) for question in generate_questions())


@pytest.mark.parametrize(
    "changed_fields",
    [{"is_deceased": True}, {"birth": DateValue(DatePrecision.YEAR, 1930)}, {"birth": None}],
)
def test_oldest_question_is_invalid_after_an_option_changes(changed_fields):
    question = QuizQuestion(QuizKind.OLDEST, "Rose", ["David", "Rose"], answer_index=1)
    people = {**FAMILY_BY_ID, "David": replace(FAMILY_BY_ID["David"], **changed_fields)}

    assert not is_question_valid(question, people)


def test_question_is_invalid_after_an_option_is_deleted():
    question = QuizQuestion(QuizKind.OLDEST, "Rose", ["David", "Rose"], answer_index=1)

    assert not is_question_valid(question, {"Rose": FAMILY_BY_ID["Rose"]})
