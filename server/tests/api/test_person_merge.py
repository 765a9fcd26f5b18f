import pytest

from tests.support.api_user import build_date, get_field_errors
from tests.support.imports import (
    get_people_by_first_name,
    import_file,
    list_january_labels,
    list_relations,
)


@pytest.fixture
def rose(owner, circle_path):
    return owner.create_person(circle_path, "Rose", birth=build_date(1937, precision="year"))


@pytest.fixture
def duplicate(owner, circle_path):
    return owner.create_person(
        circle_path, "Rosie", last_name="Smith", birth=build_date(None, 1, 20)
    )


def merge_people(user, circle_path, person, duplicate):
    return user.post(
        f"{circle_path}/people/{person['id']}/merge", json={"duplicate_id": duplicate["id"]}
    )


def create_relation(user, circle_path, from_person, relation_type, to_person):
    return user.post_json(
        f"{circle_path}/relations",
        from_person=from_person["id"],
        to_person=to_person["id"],
        type=relation_type,
    )


def create_story(user, circle_path, people, visibility="circle"):
    story = {"title": "Pie", "body": "Sundays.", "kind": "memory", "visibility": visibility}
    person_ids = [person["id"] for person in people]
    return user.post_json(f"{circle_path}/stories", **story, person_ids=person_ids)


def test_merge_keeps_own_values_and_completes_missing_ones(owner, circle_path, rose, duplicate):
    merge_people(owner, circle_path, rose, duplicate)

    [person] = owner.get_json(f"{circle_path}/people")
    assert (person["first_name"], person["last_name"]) == ("Rose", "Smith")
    assert person["birth"] == build_date(1937, 1, 20)


def test_merge_leaves_one_birthday_and_the_duplicates_other_dates(
    owner, circle_path, rose, duplicate
):
    name_day = {"kind": "event", "title": "Name day", "rule_type": "fixed"}
    owner.post_json(
        f"{circle_path}/dates", **name_day, rule={"month": 1, "day": 25}, person_id=duplicate["id"]
    )

    merge_people(owner, circle_path, rose, duplicate)

    assert list_january_labels(owner, circle_path) == ["Rose turns 90", "Name day"]


@pytest.mark.parametrize(
    "changes",
    [{"rule_type": "hebrew", "rule": {"month": 11, "day": 8}}, {"offsets_days": [14, 0]}],
)
def test_merge_keeps_the_settings_of_the_duplicates_birthday(owner, circle_path, changes):
    birth = build_date(1937, 1, 20)
    person = owner.create_person(circle_path, "Rose", birth=birth)
    duplicate = owner.create_person(circle_path, "Rosie")
    birthday_path = f"{circle_path}/people/{duplicate['id']}/dates/birthday"
    owner.put(birthday_path, json={"date": birth, **changes}).raise_for_status()

    merge_people(owner, circle_path, person, duplicate)

    [birthday] = owner.get_json(f"{circle_path}/dates")
    assert {name: birthday[name] for name in changes} == changes


def test_creator_of_the_duplicate_cannot_edit_the_birthday_that_moved(
    owner, contributor, circle_path, rose
):
    duplicate = contributor.create_person(circle_path, "Rosie", birth=build_date(1937, 1, 20))

    merge_people(owner, circle_path, rose, duplicate)

    [birthday] = contributor.get_json(f"{circle_path}/dates")
    assert birthday["can_edit"] is False


def test_merge_moves_relations_without_duplicating_them(owner, circle_path, rose, duplicate):
    david, george = (owner.create_person(circle_path, name) for name in ("David", "George"))
    create_relation(owner, circle_path, rose, "parent", david)
    create_relation(owner, circle_path, duplicate, "parent", david)
    create_relation(owner, circle_path, george, "partner", duplicate)

    result = merge_people(owner, circle_path, rose, duplicate).json()

    assert result["skipped_relation_count"] == 0
    assert list_relations(owner, circle_path) == [
        ("George", "partner", "married", "Rose"),
        ("Rose", "parent", "biological", "David"),
    ]


def test_merge_keeps_the_anniversary_of_a_duplicate_relation(owner, circle_path):
    import_file(owner, circle_path)
    people = get_people_by_first_name(owner, circle_path)
    nell = owner.create_person(circle_path, "Nell")
    create_relation(owner, circle_path, nell, "partner", people["David"])

    merge_people(owner, circle_path, nell, people["Helen"])

    assert "David & Helen" in list_january_labels(owner, circle_path)


def test_merge_reports_a_relation_that_would_close_a_cycle(owner, circle_path, rose, duplicate):
    david = owner.create_person(circle_path, "David")
    create_relation(owner, circle_path, rose, "parent", david)
    create_relation(owner, circle_path, david, "parent", duplicate)

    result = merge_people(owner, circle_path, rose, duplicate).json()

    assert result["skipped_relation_count"] == 1
    assert list_relations(owner, circle_path) == [("Rose", "parent", "biological", "David")]


def test_merge_leaves_one_tag_on_a_story_about_both(owner, circle_path, rose, duplicate):
    story = create_story(owner, circle_path, [rose, duplicate])

    merge_people(owner, circle_path, rose, duplicate)

    assert owner.get_json(f"{circle_path}/stories/{story['id']}")["person_ids"] == [rose["id"]]


@pytest.mark.parametrize("is_about_both", [False, True])
def test_merge_moves_the_tag_of_a_private_story_that_the_merger_cannot_read(
    owner, contributor, circle_path, rose, duplicate, is_about_both
):
    people = [duplicate, rose] if is_about_both else [duplicate]
    story = create_story(contributor, circle_path, people, "private")
    story_path = f"{circle_path}/stories/{story['id']}"

    merge_people(owner, circle_path, rose, duplicate)

    assert contributor.get_json(story_path)["person_ids"] == [rose["id"]]
    assert owner.get(story_path).status_code == 404


def test_merge_moves_skipped_and_answered_questions(owner, circle_path, rose):
    duplicate = owner.create_person(circle_path, "Rosie", birth=build_date(1937, 1, 20))
    duplicate_path = f"{circle_path}/people/{duplicate['id']}"
    skipped, answered, *_ = owner.get_json(f"{duplicate_path}/questions")["open_questions"]
    owner.put(f"{duplicate_path}/skipped-questions/{skipped['id']}").raise_for_status()
    owner.post_json(
        f"{circle_path}/stories",
        title="Cello",
        body="At six.",
        kind="memory",
        visibility="circle",
        question_id=answered["id"],
        question_person_id=duplicate["id"],
    )

    merge_people(owner, circle_path, rose, duplicate)

    questions = owner.get_json(f"{circle_path}/people/{rose['id']}/questions")
    assert (questions["skipped_count"], questions["answered_count"]) == (1, 1)


def test_merge_gives_a_contributor_no_right_to_edit_a_moved_date(owner, contributor, circle_path):
    person, duplicate = (contributor.create_person(circle_path, name) for name in ("Ann", "Annie"))
    owner.post_json(
        f"{circle_path}/dates",
        kind="event",
        title="Name day",
        rule_type="fixed",
        rule={"month": 1, "day": 25},
        person_id=duplicate["id"],
    )

    merge_people(contributor, circle_path, person, duplicate)

    [event] = contributor.get_json(f"{circle_path}/dates")
    assert (event["person_id"], event["can_edit"]) == (person["id"], False)


def test_merge_moves_a_members_own_person(owner, editor, circle_path, rose, duplicate):
    editor.put(f"{circle_path}/me", json={"person_id": duplicate["id"]})

    merge_people(owner, circle_path, rose, duplicate)

    assert editor.get_json(f"{circle_path}/people/{rose['id']}")["is_me"] is True


def test_people_of_two_members_cannot_be_merged(owner, editor, circle_path, rose, duplicate):
    owner.put(f"{circle_path}/me", json={"person_id": rose["id"]})
    editor.put(f"{circle_path}/me", json={"person_id": duplicate["id"]})

    response = merge_people(owner, circle_path, rose, duplicate)

    assert (response.status_code, response.json()["code"]) == (409, "merge_two_members")


def test_contributor_cannot_merge_a_person_created_by_another_member(
    contributor, circle_path, duplicate
):
    own_person = contributor.create_person(circle_path)

    assert merge_people(contributor, circle_path, own_person, duplicate).status_code == 403


def test_person_cannot_be_merged_with_themselves(owner, circle_path, rose):
    response = merge_people(owner, circle_path, rose, rose)

    assert get_field_errors(response) == {"duplicate_id": "invalid"}


def test_duplicate_from_another_circle_is_rejected(owner, circle_path, rose):
    stranger = owner.create_person(owner.create_circle("Others"))

    response = merge_people(owner, circle_path, rose, stranger)

    assert get_field_errors(response) == {"duplicate_id": "not_found"}


def test_merged_person_is_not_imported_again(owner, circle_path, rose):
    import_file(owner, circle_path)
    merge_people(owner, circle_path, rose, get_people_by_first_name(owner, circle_path)["Anna"])

    assert import_file(owner, circle_path)["added_person_count"] == 0
