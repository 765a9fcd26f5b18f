from uuid import uuid4

import pytest

from tests.support.api_user import get_field_errors
from tests.support.stories import create_story, list_story_titles


@pytest.fixture
def author(add_member):
    return add_member("author")


@pytest.fixture
def story_path(author, editor, circle_path):
    """A private story that `editor` can read and `owner` cannot."""
    story = create_story(author, circle_path, visibility="private", viewer_ids=[editor.id])
    return f"{circle_path}/stories/{story['id']}"


@pytest.mark.usefixtures("story_path")
def test_private_story_is_listed_only_for_its_author_and_viewers(
    author, editor, owner, circle_path
):
    assert list_story_titles(author, circle_path) == ["Apple pie"]
    assert list_story_titles(editor, circle_path) == ["Apple pie"]
    assert list_story_titles(owner, circle_path) == []


@pytest.mark.usefixtures("story_path")
def test_search_neither_finds_nor_counts_an_unreadable_story(owner, circle_path):
    page = owner.get_json(f"{circle_path}/stories", search="apple")

    assert page == {"items": [], "next_cursor": None, "total_count": 0}


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_unreadable_story_answers_like_a_missing_one(owner, circle_path, story_path, method):
    response = owner.request(method, story_path, json={})
    missing_response = owner.request(method, f"{circle_path}/stories/{uuid4()}", json={})

    assert (response.status_code, response.json()) == (404, missing_response.json())


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_editor_who_is_a_viewer_cannot_change_a_private_story(editor, story_path, method):
    response = editor.request(method, story_path, json={})

    assert (response.status_code, response.json()["code"]) == (403, "private_story_author_only")
    assert editor.get_json(story_path)["can_edit"] is False


def test_only_the_author_restores_a_private_story(author, editor, owner, story_path):
    author.delete(story_path).raise_for_status()

    statuses = [user.post(f"{story_path}/restore").status_code for user in (owner, editor, author)]

    assert statuses == [404, 403, 200]


def test_only_the_author_changes_visibility(author, owner, circle_path):
    story = create_story(author, circle_path)

    response = owner.patch(f"{circle_path}/stories/{story['id']}", json={"visibility": "private"})

    assert (response.status_code, response.json()["code"]) == (403, "visibility_author_only")


def test_editor_may_resend_the_unchanged_visibility(author, editor, circle_path):
    story = create_story(author, circle_path)
    changes = {"title": "Tart", "visibility": "circle", "viewer_ids": []}

    assert editor.patch(f"{circle_path}/stories/{story['id']}", json=changes).status_code == 200


def test_removing_a_viewer_ends_their_access(author, editor, story_path):
    author.patch(story_path, json={"viewer_ids": []}).raise_for_status()

    assert editor.get(story_path).status_code == 404


def test_viewers_do_not_return_when_a_story_becomes_private_again(author, editor, story_path):
    author.patch(story_path, json={"visibility": "circle"}).raise_for_status()
    author.patch(story_path, json={"visibility": "private"}).raise_for_status()

    assert editor.get(story_path).status_code == 404


def test_removed_member_is_no_longer_a_viewer(author, editor, owner, circle_path, story_path):
    owner.delete(f"{circle_path}/members/{editor.id}").raise_for_status()

    assert author.get_json(story_path)["viewer_ids"] == []


def test_viewer_must_be_a_member(author, create_user, story_path):
    response = author.patch(story_path, json={"viewer_ids": [create_user("stranger").id]})

    assert get_field_errors(response) == {"viewer_ids": "not_found"}


def test_create_with_the_id_of_an_unreadable_story_returns_no_record(
    owner, circle_path, story_path
):
    story = {"title": "Mine", "body": "", "kind": "memory", "visibility": "circle"}

    response = owner.post(f"{circle_path}/stories", json={**story, "id": story_path.split("/")[-1]})

    assert response.status_code == 409
    assert "Apple pie" not in response.text
