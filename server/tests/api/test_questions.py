import pytest

from tests.support.api_user import build_date, get_field_errors
from tests.support.stories import create_story

QUESTION_ID = "kitchen_smell"


@pytest.fixture
def rose(owner, circle_path):
    return owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 11))


@pytest.fixture
def person_path(circle_path, rose):
    return f"{circle_path}/people/{rose['id']}"


@pytest.fixture
def answer_question(circle_path, rose):
    def answer(user, **fields):
        return create_story(
            user, circle_path, question_id=QUESTION_ID, question_person_id=rose["id"], **fields
        )

    return answer


def get_open_questions(user, person_path):
    questions = user.get_json(f"{person_path}/questions")["open_questions"]
    return {question["id"]: question["text"] for question in questions}


@pytest.mark.parametrize(
    ("fields", "expected_count"),
    [
        ({"birth": build_date(1957, 12, 31)}, 1),
        ({"birth": build_date(1934, precision="approx_year")}, 1),
        ({"birth": build_date(1958, 1, 1)}, 0),
        ({"birth": build_date(None, 3, 5)}, 0),
        ({"birth": build_date(1900, 3, 5)}, 0),
        ({"birth": build_date(1937, 1, 11), "is_deceased": True}, 0),
        ({"birth": build_date(1937, 1, 11), "death": build_date(2020, precision="year")}, 0),
        ({}, 0),
    ],
)
def test_elders_are_living_people_born_70_years_back(owner, circle_path, fields, expected_count):
    owner.create_person(circle_path, **fields)

    assert len(owner.get_json(f"{circle_path}/elders")) == expected_count


def test_elders_are_paged_from_the_oldest(owner, circle_path):
    ids = {
        year: owner.create_person(circle_path, birth=build_date(year, 1, 1))["id"]
        for year in (1950, 1930, 1955, 1940)
    }

    elders = owner.get_json(f"{circle_path}/elders", offset=1, limit=2)

    assert [elder["person_id"] for elder in elders] == [ids[1940], ids[1950]]


def test_younger_person_has_no_questions(owner, circle_path):
    person = owner.create_person(circle_path, birth=build_date(1990, 1, 1))

    assert owner.get(f"{circle_path}/people/{person['id']}/questions").status_code == 404


def test_questions_are_in_the_language_of_the_viewer(add_member, person_path):
    questions = get_open_questions(add_member("olga", locale="ru"), person_path)

    assert questions[QUESTION_ID] == "Чем пахло на кухне вашего детства?"


def test_skipped_question_is_closed_for_the_circle(owner, contributor, person_path):
    contributor.put(f"{person_path}/skipped-questions/{QUESTION_ID}").raise_for_status()

    assert QUESTION_ID not in get_open_questions(owner, person_path)


def test_skip_advances_the_next_question(owner, circle_path, person_path):
    first_id, second_id, *_ = get_open_questions(owner, person_path)

    owner.put(f"{person_path}/skipped-questions/{first_id}").raise_for_status()

    [elder] = owner.get_json(f"{circle_path}/elders")
    assert (elder["next_question"]["id"], elder["closed_count"]) == (second_id, 1)


def test_elder_has_no_next_question_after_all_are_skipped(owner, circle_path, person_path):
    for question_id in get_open_questions(owner, person_path):
        owner.put(f"{person_path}/skipped-questions/{question_id}").raise_for_status()

    assert owner.get_json(f"{circle_path}/elders")[0]["next_question"] is None


@pytest.mark.parametrize(("params", "expected_count"), [({"question_id": "lullaby"}, 1), ({}, 0)])
def test_skipped_questions_can_be_restored(owner, person_path, params, expected_count):
    for question_id in (QUESTION_ID, "lullaby"):
        owner.put(f"{person_path}/skipped-questions/{question_id}").raise_for_status()

    owner.delete(f"{person_path}/skipped-questions", params=params).raise_for_status()

    assert owner.get_json(f"{person_path}/questions")["skipped_count"] == expected_count


def test_unknown_question_cannot_be_skipped(owner, person_path):
    assert owner.put(f"{person_path}/skipped-questions/unknown").status_code == 404


def test_person_of_another_circle_cannot_be_skipped(owner, rose):
    path = f"{owner.create_circle('Work')}/people/{rose['id']}/skipped-questions/{QUESTION_ID}"

    assert owner.put(path).status_code == 404


def test_answered_question_is_closed_for_the_circle(owner, editor, person_path, answer_question):
    answer_question(editor)

    assert QUESTION_ID not in get_open_questions(owner, person_path)
    assert owner.get_json(f"{person_path}/questions")["answered_count"] == 1


def test_private_answer_closes_the_question_for_its_viewer(
    editor, contributor, person_path, answer_question
):
    answer_question(contributor, visibility="private", viewer_ids=[editor.id])

    assert QUESTION_ID not in get_open_questions(editor, person_path)


def test_private_answer_changes_no_response_for_other_members(
    owner, contributor, circle_path, person_path, answer_question
):
    paths = [f"{circle_path}/elders", f"{person_path}/questions"]
    expected_responses = [owner.get_json(path) for path in paths]

    answer_question(contributor, visibility="private")

    assert [owner.get_json(path) for path in paths] == expected_responses


def test_deleting_the_answer_reopens_the_question(owner, circle_path, person_path, answer_question):
    story = answer_question(owner)

    owner.delete(f"{circle_path}/stories/{story['id']}").raise_for_status()

    assert QUESTION_ID in get_open_questions(owner, person_path)


def test_story_cannot_answer_for_a_person_of_another_circle(owner, rose):
    story = {"title": "Pie", "body": "Text", "kind": "memory", "visibility": "circle"}

    response = owner.post(
        f"{owner.create_circle('Work')}/stories",
        json={**story, "question_id": QUESTION_ID, "question_person_id": rose["id"]},
    )

    assert get_field_errors(response) == {"question_person_id": "not_found"}


def test_statement_count_does_not_grow_with_elders(owner, circle_path, record_statements):
    statement_counts = []
    for _ in range(3):
        owner.create_person(circle_path, birth=build_date(1937, 1, 11))
        with record_statements() as statements:
            owner.get_json(f"{circle_path}/elders")
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1
