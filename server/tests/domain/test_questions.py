from itertools import pairwise
from uuid import UUID

import pytest

from rowan.domain.enums import Locale
from rowan.domain.questions import QUESTION_TOPICS, list_open_question_ids
from rowan.translation import translate


@pytest.mark.parametrize("locale", Locale)
def test_catalog_has_72_distinct_questions(locale):
    texts = {translate(locale, f"questions.{question_id}") for question_id in QUESTION_TOPICS}

    assert len(texts) == 72
    assert all(text.endswith("?") for text in texts)


def test_consecutive_questions_have_different_topics():
    topics = [QUESTION_TOPICS[item] for item in list_open_question_ids(UUID(int=40), set())]

    assert all(first != second for first, second in pairwise(topics))


def test_first_question_depends_on_the_person():
    first_ids = [list_open_question_ids(UUID(int=number), set())[0] for number in (0, 1)]

    assert first_ids == ["kitchen_smell", "mothers_hands"]


def test_closed_questions_are_omitted():
    open_ids = list_open_question_ids(UUID(int=0), {"kitchen_smell"})

    assert (open_ids[0], len(open_ids)) == ("mothers_hands", 71)
