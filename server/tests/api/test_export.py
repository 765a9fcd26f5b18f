from tests.support.api_user import build_date
from tests.support.newsletters import run_newsletter_job
from tests.support.stories import create_story


def export_circle(user):
    [circle] = user.get_json("/me/export")["circles"]
    return circle


def test_export_names_its_format_and_version(owner):
    export = owner.get_json("/me/export")

    assert (export["format"], export["format_version"]) == ("rowan-export", 1)


def test_export_holds_every_circle_of_the_user(owner, circle_path, create_user):
    owner.create_circle("Office", "work")
    create_user("stranger").create_circle("Walkers")

    circles = owner.get_json("/me/export")["circles"]

    assert {circle["name"] for circle in circles} == {"Smiths", "Office"}


def test_export_holds_people_and_their_birthdays(owner, contributor, circle_path):
    rose = owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 11))

    circle = export_circle(contributor)

    [birthday] = circle["dates"]
    assert [person["first_name"] for person in circle["people"]] == ["Rose"]
    assert (birthday["person_id"], birthday["rule"]["day"]) == (rose["id"], 11)


def test_exported_story_has_its_author_and_people(owner, circle_path):
    rose = owner.create_person(circle_path)
    create_story(owner, circle_path, person_ids=[rose["id"]])

    [story] = export_circle(owner)["stories"]

    assert (story["author_id"], story["person_ids"]) == (owner.id, [rose["id"]])


def test_private_story_is_exported_only_for_its_readers(owner, editor, contributor, circle_path):
    create_story(editor, circle_path, visibility="private", viewer_ids=[contributor.id])

    story_counts = [len(export_circle(user)["stories"]) for user in (editor, contributor, owner)]

    assert story_counts == [1, 1, 0]


def test_export_holds_no_other_members_email_address(owner, editor):
    assert editor.email not in owner.get("/me/export").text


def test_removed_member_exports_nothing_of_the_circle(owner, editor, circle_path):
    create_story(editor, circle_path, visibility="private")

    owner.delete(f"{circle_path}/members/{editor.id}")

    assert editor.get_json("/me/export")["circles"] == []


def test_shared_records_of_a_removed_member_stay_in_the_export(owner, editor, circle_path):
    create_story(editor, circle_path, title="Shared")
    create_story(editor, circle_path, title="Private", visibility="private")

    owner.delete(f"{circle_path}/members/{editor.id}")

    assert [story["title"] for story in export_circle(owner)["stories"]] == ["Shared"]


def test_export_holds_a_skipped_question_with_its_text(owner, circle_path):
    rose = owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 11))
    [elder] = owner.get_json(f"{circle_path}/elders")
    question = elder["next_question"]
    owner.put(f"{circle_path}/people/{rose['id']}/skipped-questions/{question['id']}")

    [exported] = export_circle(owner)["questions"]

    assert (exported["status"], exported["text"]) == ("skipped", question["text"])


def test_private_answer_is_exported_only_for_its_readers(owner, editor, circle_path):
    rose = owner.create_person(circle_path, "Rose", birth=build_date(1937, 1, 11))
    answer_fields = {"question_id": "kitchen_smell", "question_person_id": rose["id"]}
    story = create_story(editor, circle_path, visibility="private", **answer_fields)

    assert [item["story_id"] for item in export_circle(editor)["questions"]] == [story["id"]]
    assert export_circle(owner)["questions"] == []


def test_exported_newsletter_omits_a_story_that_became_private(context, owner, circle_path):
    shared_story = create_story(owner, circle_path)
    private_story = create_story(owner, circle_path)
    run_newsletter_job(context)
    owner.patch(f"{circle_path}/stories/{private_story['id']}", json={"visibility": "private"})

    [newsletter] = export_circle(owner)["newsletters"]

    assert (newsletter["month"], newsletter["story_ids"]) == ("2027-02", [shared_story["id"]])
