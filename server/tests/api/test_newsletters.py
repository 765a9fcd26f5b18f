from datetime import timedelta

import pytest

from tests.support.api_user import build_date, get_field_errors
from tests.support.newsletters import (
    FEBRUARY_SEND_TIME,
    create_quiz_people,
    get_latest_issue,
    run_newsletter_job,
)
from tests.support.stories import create_story

OLDEST_QUESTION = "Which of them was born first?"


@pytest.fixture
def people(context, owner, circle_path):
    """The people of a February issue that has a quiz."""
    people = create_quiz_people(owner, circle_path)
    run_newsletter_job(context)
    return people


@pytest.fixture
def answers_path(people, owner, circle_path):
    return f"{circle_path}/newsletters/{get_latest_issue(owner, circle_path)['id']}/quiz-answers"


def find_oldest_question(user, circle_path):
    quiz = get_latest_issue(user, circle_path)["quiz"]
    return next((item for item in quiz if item["question"] == OLDEST_QUESTION), None)


def test_issue_lists_the_birthdays_of_living_people_in_its_month(context, owner, circle_path):
    owner.create_person(circle_path, "Rose", birth=build_date(1937, 2, 11))
    owner.create_person(circle_path, "Leap", birth=build_date(2000, 2, 29))
    owner.create_person(circle_path, "March", birth=build_date(1990, 3, 1))
    owner.create_person(
        circle_path, "George", birth=build_date(1934, 2, 5), is_deceased=True, remembrance_on=True
    )

    run_newsletter_job(context)

    birthdays = get_latest_issue(owner, circle_path)["birthdays"]
    assert [(item["date"], item["label"]) for item in birthdays] == [
        ("2027-02-11", "Rose turns 90"),
        ("2027-02-28", "Leap turns 27"),
    ]


def test_issue_lists_only_the_stories_of_the_previous_month(context, clock, owner, circle_path):
    create_story(owner, circle_path, title="January")
    clock.current_time = FEBRUARY_SEND_TIME + timedelta(days=1)
    create_story(owner, circle_path, title="February")

    run_newsletter_job(context, clock.now())

    stories = get_latest_issue(owner, circle_path)["stories"]
    assert [(story["title"], story["author_name"]) for story in stories] == [("January", "Owner")]


@pytest.mark.parametrize(
    ("method", "body"), [("PATCH", {"visibility": "private"}), ("DELETE", None)]
)
def test_story_made_private_or_deleted_leaves_the_archive(
    context, owner, circle_path, method, body
):
    story = create_story(owner, circle_path)
    run_newsletter_job(context)

    owner.request(method, f"{circle_path}/stories/{story['id']}", json=body).raise_for_status()

    [summary] = owner.get_json(f"{circle_path}/newsletters")
    issue = get_latest_issue(owner, circle_path)
    assert (summary["story_count"], summary["latest_story_title"]) == (0, None)
    assert (issue["story_count"], issue["stories"]) == (0, [])


def test_long_issue_lists_twelve_stories_and_counts_all(context, owner, circle_path):
    for _ in range(13):
        create_story(owner, circle_path)

    run_newsletter_job(context)

    issue = get_latest_issue(owner, circle_path)
    assert (len(issue["stories"]), issue["story_count"]) == (12, 13)


@pytest.mark.parametrize(
    ("body", "expected_excerpt"),
    [("First.\n\nSecond.", "First. Second."), ("Yes, " * 40, "Yes, " * 29 + "Yes…")],
)
def test_excerpt_is_one_line_that_ends_at_a_word(
    context, owner, circle_path, body, expected_excerpt
):
    create_story(owner, circle_path, body=body)

    run_newsletter_job(context)

    assert get_latest_issue(owner, circle_path)["stories"][0]["excerpt"] == expected_excerpt


def test_issue_has_no_quiz_for_two_people(context, owner, circle_path):
    owner.create_person(circle_path, "Rose", birth=build_date(1937, 2, 11))
    owner.create_person(circle_path, "David", birth=build_date(1960, 4, 2))

    run_newsletter_job(context)

    assert get_latest_issue(owner, circle_path)["quiz"] == []


@pytest.mark.usefixtures("people")
def test_unanswered_quiz_does_not_reveal_its_answers(owner, circle_path):
    issue = get_latest_issue(owner, circle_path)

    assert [question["result"] for question in issue["quiz"]] == [None, None]
    assert "answer_index" not in str(issue)


@pytest.mark.usefixtures("people")
def test_quiz_is_rendered_in_the_language_of_its_reader(circle_path, add_member):
    quiz = get_latest_issue(add_member("olga", locale="ru"), circle_path)["quiz"]

    assert "Кто из них старше всех?" in [question["question"] for question in quiz]


def test_server_checks_an_answer(owner, circle_path, answers_path):
    question = find_oldest_question(owner, circle_path)
    options = question["options"]

    result = owner.post_json(
        answers_path, question_index=question["index"], option_index=options.index("Anna")
    )

    expected_answer = "Rose" if "Rose" in options else "David"
    assert options[result["option_index"]] == "Anna"
    assert options[result["answer_index"]] == expected_answer


def test_first_answer_is_final(owner, circle_path, answers_path):
    first_result = owner.post_json(answers_path, question_index=0, option_index=1)

    second_result = owner.post_json(answers_path, question_index=0, option_index=0)

    assert second_result == first_result
    assert get_latest_issue(owner, circle_path)["quiz"][0]["result"] == first_result


def test_answer_belongs_to_its_reader(owner, circle_path, answers_path, editor):
    owner.post_json(answers_path, question_index=0, option_index=1)

    assert get_latest_issue(editor, circle_path)["quiz"][0]["result"] is None
    assert editor.get_json(f"{circle_path}/newsletters")[0]["has_unplayed_quiz"]
    assert not owner.get_json(f"{circle_path}/newsletters")[0]["has_unplayed_quiz"]


@pytest.mark.parametrize("field", ["question_index", "option_index"])
def test_answer_with_an_index_out_of_range_is_refused(owner, answers_path, field):
    response = owner.post(answers_path, json={"question_index": 0, "option_index": 0, field: 9})

    assert get_field_errors(response) == {field: "out_of_range"}


def test_age_question_is_withdrawn_after_a_death(owner, circle_path, people, answers_path):
    question = find_oldest_question(owner, circle_path)
    owner.patch(f"{circle_path}/people/{people['Anna']['id']}", json={"is_deceased": True})

    response = owner.post(
        answers_path, json={"question_index": question["index"], "option_index": 0}
    )

    assert (response.status_code, response.json()["code"]) == (409, "quiz_question_withdrawn")
    assert find_oldest_question(owner, circle_path) is None


@pytest.mark.usefixtures("people")
def test_issue_of_another_circle_is_not_found(owner, circle_path):
    issue = get_latest_issue(owner, circle_path)

    response = owner.get(f"{owner.create_circle('Work')}/newsletters/{issue['id']}")

    assert response.status_code == 404


def test_statement_count_does_not_grow_with_the_issue(context, owner, record_statements):
    circle_paths = {size: owner.create_circle() for size in (3, 9)}
    for size, circle_path in circle_paths.items():
        for index in range(size):
            owner.create_person(circle_path, f"P{index}", birth=build_date(1950 + index, 2, 1))
            create_story(owner, circle_path)
    run_newsletter_job(context)

    statement_counts = []
    for circle_path in circle_paths.values():
        with record_statements() as statements:
            get_latest_issue(owner, circle_path)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
