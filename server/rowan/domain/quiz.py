"""Generates a newsletter's quiz. A question holds IDs only; its text is rendered per reader."""

from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from random import Random

from rowan.domain.date_value import DateValue
from rowan.domain.enums import DatePrecision, Gender, RelationQualifier, RelationType

MIN_PERSON_COUNT = 3
MAX_QUESTION_COUNT = 3
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 4
# Bounds the work in a large circle where few people suit a kind of question.
_MAX_SUBJECTS_PER_KIND = 200
_MONTH_OPTIONS = [str(month) for month in range(1, 13)]


class QuizKind(StrEnum):
    BIRTH_MONTH = "birth_month"
    OLDEST = "oldest"
    BIRTH_LAST_NAME = "birth_last_name"
    MOTHER = "mother"
    FATHER = "father"
    WIFE = "wife"
    HUSBAND = "husband"


_RELATIVE_KINDS = {
    QuizKind.MOTHER: (RelationType.PARENT, Gender.FEMALE),
    QuizKind.FATHER: (RelationType.PARENT, Gender.MALE),
    QuizKind.WIFE: (RelationType.PARTNER, Gender.FEMALE),
    QuizKind.HUSBAND: (RelationType.PARTNER, Gender.MALE),
}
# A step-parent or a former partner is neither a right nor a fair wrong option.
_ANSWER_QUALIFIERS = {
    RelationQualifier.BIOLOGICAL,
    RelationQualifier.ADOPTED,
    RelationQualifier.MARRIED,
}


@dataclass(frozen=True, slots=True)
class QuizRelative:
    """A parent or a partner of the QuizPerson that holds it."""

    type: RelationType
    qualifier: RelationQualifier


@dataclass(frozen=True, slots=True)
class QuizPerson:
    id: str
    name: str
    gender: Gender | None = None
    birth: DateValue | None = None
    last_name: str | None = None
    birth_last_name: str | None = None
    is_deceased: bool = False
    relatives: dict[str, QuizRelative] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class QuizQuestion:
    """options are month numbers for BIRTH_MONTH, and person IDs for every other kind."""

    kind: QuizKind
    subject_id: str
    options: list[str]
    answer_index: int

    def list_person_ids(self) -> list[str]:
        if self.kind is QuizKind.BIRTH_MONTH:
            return [self.subject_id]
        return [self.subject_id, *self.options]


@dataclass(frozen=True, slots=True)
class _Options:
    right: list[str]
    wrong: list[str]


def generate_quiz(people: list[QuizPerson], month: int, random: Random) -> list[QuizQuestion]:
    """Return up to MAX_QUESTION_COUNT questions, each of another kind and subject."""
    if len(people) < MIN_PERSON_COUNT:
        return []
    # A name that two people share would make a question or an option ambiguous.
    name_counts = Counter(person.name.casefold() for person in people)
    candidates = [person for person in people if name_counts[person.name.casefold()] == 1]

    questions: list[QuizQuestion] = []
    for kind in random.sample(list(QuizKind), len(QuizKind)):
        used_ids = {question.subject_id for question in questions}
        used_ids |= {question.options[question.answer_index] for question in questions}
        subjects = [
            person
            for person in candidates
            if person.id not in used_ids and _is_suitable_subject(kind, person, month)
        ]
        question = _generate_question(kind, subjects, candidates, random)
        if question is not None:
            questions.append(question)
        if len(questions) == MAX_QUESTION_COUNT:
            break
    return questions


def is_question_valid(question: QuizQuestion, people: Mapping[str, QuizPerson]) -> bool:
    """Return False once an edit, a deletion or a death leaves no single right option."""
    person_ids = set(question.list_person_ids())
    if not person_ids <= people.keys():
        return False
    named_people = [people[person_id] for person_id in person_ids]
    options = _classify_options(question.kind, people[question.subject_id], named_people)
    answer = question.options[question.answer_index]
    return options.right == [answer] and set(question.options) - {answer} <= set(options.wrong)


def _is_suitable_subject(kind: QuizKind, person: QuizPerson, month: int) -> bool:
    if kind in _RELATIVE_KINDS:
        return bool(person.relatives)
    if kind is QuizKind.BIRTH_MONTH:
        # The same issue lists the birthdays of its month, which would reveal the answer.
        return _get_living_birth_month(person) not in (None, month)
    return bool(_classify_options(kind, person, []).right)


def _generate_question(
    kind: QuizKind, subjects: list[QuizPerson], people: list[QuizPerson], random: Random
) -> QuizQuestion | None:
    for subject in random.sample(subjects, min(len(subjects), _MAX_SUBJECTS_PER_KIND)):
        options = _classify_options(kind, subject, people)
        if len(options.right) != 1 or len(options.wrong) < MIN_OPTION_COUNT - 1:
            continue
        wrong_options = options.wrong
        if kind is QuizKind.BIRTH_MONTH:
            wrong_options = random.sample(wrong_options, len(wrong_options))
        chosen_options = [*options.right, *wrong_options[: MAX_OPTION_COUNT - 1]]
        random.shuffle(chosen_options)
        return QuizQuestion(
            kind, subject.id, chosen_options, chosen_options.index(options.right[0])
        )
    return None


def _classify_options(kind: QuizKind, subject: QuizPerson, people: list[QuizPerson]) -> _Options:
    """Return the right options and the certainly wrong ones, the most plausible first."""
    others = [person for person in people if person.id != subject.id]
    match kind:
        case QuizKind.BIRTH_MONTH:
            return _classify_months(subject)
        case QuizKind.OLDEST:
            return _classify_by_age(subject, others)
        case QuizKind.BIRTH_LAST_NAME:
            return _classify_by_birth_last_name(subject, others)
        case _:
            return _classify_by_relation(kind, subject, others)


def _classify_months(subject: QuizPerson) -> _Options:
    birth_month = _get_living_birth_month(subject)
    if birth_month is None:
        return _Options([], [])
    answer = str(birth_month)
    return _Options([answer], [month for month in _MONTH_OPTIONS if month != answer])


def _classify_by_age(subject: QuizPerson, others: list[QuizPerson]) -> _Options:
    subject_birth = _get_comparable_birth(subject)
    if subject_birth is None:
        return _Options([], [])
    younger_people = [
        person
        for person in others
        if (birth := _get_comparable_birth(person)) and subject_birth.is_before(birth)
    ]
    return _Options([subject.id], _sort_ids_by_age_gap(younger_people, subject))


def _classify_by_birth_last_name(subject: QuizPerson, others: list[QuizPerson]) -> _Options:
    last_name = subject.birth_last_name
    if not last_name or last_name == subject.last_name:
        return _Options([], [])
    wrong_people = [
        person
        for person in others
        if person.gender == subject.gender
        and last_name not in (person.last_name, person.birth_last_name)
    ]
    return _Options([subject.id], _sort_ids_by_age_gap(wrong_people, subject))


def _classify_by_relation(
    kind: QuizKind, subject: QuizPerson, others: list[QuizPerson]
) -> _Options:
    relation_type, gender = _RELATIVE_KINDS[kind]
    # "Who is her husband?" is in the present tense, so it is asked about the living only.
    if relation_type is RelationType.PARTNER:
        others = [person for person in others if not (person.is_deceased or subject.is_deceased)]
    same_gender_people = [person for person in others if person.gender == gender]
    right_people = [
        person
        for person in same_gender_people
        if (relative := subject.relatives.get(person.id))
        and relative.type == relation_type
        and relative.qualifier in _ANSWER_QUALIFIERS
    ]
    if not right_people:
        return _Options([], [])
    wrong_people = [person for person in same_gender_people if person.id not in subject.relatives]
    return _Options(
        [person.id for person in right_people], _sort_ids_by_age_gap(wrong_people, right_people[0])
    )


def _get_living_birth_month(person: QuizPerson) -> int | None:
    if person.is_deceased or person.birth is None:
        return None
    return person.birth.month


def _get_comparable_birth(person: QuizPerson) -> DateValue | None:
    birth = person.birth
    if person.is_deceased or birth is None or birth.year is None:
        return None
    return None if birth.precision is DatePrecision.APPROX_YEAR else birth


def _sort_ids_by_age_gap(people: Iterable[QuizPerson], reference: QuizPerson) -> list[str]:
    def get_birth_year(person: QuizPerson) -> int:
        return (person.birth and person.birth.year) or 0

    reference_year = get_birth_year(reference)
    sorted_people = sorted(people, key=lambda person: abs(get_birth_year(person) - reference_year))
    return [person.id for person in sorted_people]
