import pytest

from tests.support.api_user import get_field_errors
from tests.support.stories import create_story, list_story_titles, upload_photo


def test_lists_the_newest_story_first(owner, circle_path, clock):
    create_story(owner, circle_path, title="Older")
    clock.advance(minutes=1)
    create_story(owner, circle_path, title="Newer")

    assert list_story_titles(owner, circle_path) == ["Newer", "Older"]


def test_pages_hold_each_story_once_when_timestamps_are_equal(owner, circle_path):
    for title in "ABCD":
        create_story(owner, circle_path, title=title)

    first_page = owner.get_json(f"{circle_path}/stories", limit=2)
    last_page = owner.get_json(f"{circle_path}/stories", limit=2, cursor=first_page["next_cursor"])

    titles = [story["title"] for story in first_page["items"] + last_page["items"]]
    assert sorted(titles) == ["A", "B", "C", "D"]
    assert (last_page["next_cursor"], last_page["total_count"]) == (None, 4)


def test_new_story_does_not_shift_the_next_page(owner, circle_path, clock):
    for title in "AB":
        create_story(owner, circle_path, title=title)
        clock.advance(minutes=1)
    cursor = owner.get_json(f"{circle_path}/stories", limit=1)["next_cursor"]

    create_story(owner, circle_path, title="C")

    assert list_story_titles(owner, circle_path, cursor=cursor) == ["A"]


@pytest.mark.parametrize("cursor", ["", "abc", "1.2", "20270111120000000000.x"])
def test_refuses_a_malformed_cursor(owner, circle_path, cursor):
    response = owner.get(f"{circle_path}/stories", params={"cursor": cursor})

    assert get_field_errors(response) == {"cursor": "invalid"}


def test_combines_the_kind_and_person_filters(owner, circle_path):
    rose_id = owner.create_person(circle_path)["id"]
    create_story(owner, circle_path, title="Both", kind="tradition", person_ids=[rose_id])
    create_story(owner, circle_path, title="Kind", kind="tradition")
    create_story(owner, circle_path, title="Person", person_ids=[rose_id])

    assert list_story_titles(owner, circle_path, kind="tradition", person_id=rose_id) == ["Both"]


@pytest.mark.parametrize(
    ("search", "expected_titles"),
    [
        ("семен", ["Семён и Иван"]),
        ("ИВАН рыбалк", ["Семён и Иван"]),
        ("jose", ["Café"]),
        ("иван jose", []),
        ("%", ["Café"]),
        ("_", []),
    ],
)
def test_search_matches_every_word_without_case_or_accents(
    owner, circle_path, search, expected_titles
):
    create_story(owner, circle_path, title="Семён и Иван", body="На рыбалке")
    create_story(owner, circle_path, title="Café", body="José gave 100%")

    assert list_story_titles(owner, circle_path, search=search) == expected_titles


def test_search_follows_an_edit(owner, circle_path):
    story = create_story(owner, circle_path, body="plums")

    owner.patch(f"{circle_path}/stories/{story['id']}", json={"body": "pears"}).raise_for_status()

    assert list_story_titles(owner, circle_path, search="plums") == []
    assert list_story_titles(owner, circle_path, search="pears") == ["Apple pie"]


def test_statement_count_does_not_grow_with_stories(owner, circle_path, record_statements):
    def add_story_and_count_statements():
        person_ids = [owner.create_person(circle_path)["id"]]
        photo_ids = [upload_photo(owner, circle_path)]
        create_story(owner, circle_path, person_ids=person_ids, photo_ids=photo_ids)
        with record_statements() as statements:
            owner.get_json(f"{circle_path}/stories")
        return len(statements)

    assert add_story_and_count_statements() == add_story_and_count_statements()
