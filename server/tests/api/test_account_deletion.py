from sqlalchemy import select

from rowan.models.story import Story
from tests.support.stories import create_story


def test_owner_cannot_delete_their_account(owner, circle_path):
    response = owner.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "owns_circles")


def test_former_owner_can_delete_their_account(owner, editor, circle_path):
    owner.put(f"{circle_path}/owner", json={"user_id": editor.id})

    assert owner.delete("/me").status_code == 204


def test_token_stops_working_at_once(editor):
    editor.delete("/me")

    assert editor.get("/me").status_code == 401


def test_membership_is_removed(owner, editor, circle_path):
    editor.delete("/me")

    assert owner.get_json(circle_path)["member_count"] == 1


def test_people_stay_with_the_circle(owner, editor, circle_path):
    editor.create_person(circle_path, "Rose")

    editor.delete("/me")

    assert [person["first_name"] for person in owner.get_json(f"{circle_path}/people")] == ["Rose"]


def test_only_circle_visible_stories_remain_in_the_database(editor, circle_path, context):
    create_story(editor, circle_path, title="Shared")
    create_story(editor, circle_path, title="Private", visibility="private")
    deleted_story = create_story(editor, circle_path, title="Deleted", visibility="private")
    editor.delete(f"{circle_path}/stories/{deleted_story['id']}")

    editor.delete("/me")

    all_stories = select(Story.title, Story.created_by).execution_options(
        include_deleted=True, include_private=True
    )
    with context.database.begin_read() as session:
        assert session.execute(all_stories).all() == [("Shared", None)]


def test_private_story_in_a_former_circle_is_deleted(owner, editor, circle_path):
    create_story(editor, circle_path, visibility="private", viewer_ids=[owner.id])
    editor.delete(f"{circle_path}/members/{editor.id}")

    editor.delete("/me")

    assert owner.get_json(f"{circle_path}/stories")["items"] == []
