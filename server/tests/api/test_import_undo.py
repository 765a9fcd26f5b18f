import pytest

from tests.support.api_user import build_date
from tests.support.imports import (
    get_people_by_first_name,
    import_file,
    list_january_labels,
    list_relations,
    preview_file,
)


def undo_import(user, circle_path, result):
    return user.post_json(f"{circle_path}/imports/{result['id']}/undo")


@pytest.fixture
def import_result(owner, circle_path):
    return import_file(owner, circle_path)


@pytest.fixture
def anna(owner, circle_path, import_result):
    return get_people_by_first_name(owner, circle_path)["Anna"]


def test_undo_removes_people_relations_and_dates(owner, circle_path, import_result):
    result = undo_import(owner, circle_path, import_result)

    assert result == {"removed_person_count": 4, "kept_person_count": 0}
    assert owner.get_json(f"{circle_path}/people") == []
    assert list_relations(owner, circle_path) == []
    assert owner.get_json(f"{circle_path}/dates") == []
    assert owner.get_json(f"{circle_path}/imports") == []


def test_undone_person_can_be_restored(owner, circle_path, import_result, anna):
    undo_import(owner, circle_path, import_result)

    owner.post_json(f"{circle_path}/people/{anna['id']}/restore")

    assert list(get_people_by_first_name(owner, circle_path)) == ["Anna"]


def test_undone_anniversary_is_restored_with_its_couple(owner, circle_path, import_result):
    people = get_people_by_first_name(owner, circle_path)
    undo_import(owner, circle_path, import_result)

    for person in people.values():
        owner.post_json(f"{circle_path}/people/{person['id']}/restore")

    assert len(owner.get_json(f"{circle_path}/dates", kind="anniversary")) == 1


def test_undo_by_a_demoted_editor_leaves_the_people_of_others_unchanged(owner, editor, circle_path):
    owner.create_person(circle_path, "Ann", last_name="Lee", birth=build_date(1980, 4, 15))
    result = import_file(editor, circle_path, "Name,Birthday,Phone\nAnn Lee,1980-04-15,555 0101")
    owner.patch(f"{circle_path}/members/{editor.id}", json={"role": "contributor"})

    undo_import(editor, circle_path, result)

    ann = get_people_by_first_name(owner, circle_path)["Ann"]
    assert owner.get_json(f"{circle_path}/people/{ann['id']}")["phone"] == "555 0101"


def test_undo_keeps_a_person_edited_since(owner, circle_path, import_result, anna):
    owner.patch(f"{circle_path}/people/{anna['id']}", json={"phone": "555 0101"})

    result = undo_import(owner, circle_path, import_result)

    assert result == {"removed_person_count": 3, "kept_person_count": 1}
    assert list(get_people_by_first_name(owner, circle_path)) == ["Anna"]


def test_undo_keeps_a_members_own_person(owner, editor, circle_path, import_result, anna):
    editor.put(f"{circle_path}/me", json={"person_id": anna["id"]})

    undo_import(owner, circle_path, import_result)

    assert list(get_people_by_first_name(owner, circle_path)) == ["Anna"]


def test_undo_keeps_a_person_linked_since(owner, circle_path, import_result, anna):
    leo = owner.create_person(circle_path, "Leo")
    owner.post_json(
        f"{circle_path}/relations", from_person=anna["id"], to_person=leo["id"], type="parent"
    )

    undo_import(owner, circle_path, import_result)

    assert list_relations(owner, circle_path) == [("Anna", "parent", "biological", "Leo")]


@pytest.mark.parametrize(("visibility", "kept_count"), [("circle", 1), ("private", 0)])
def test_undo_keeps_a_tagged_person_only_for_a_readable_story(
    owner, editor, circle_path, import_result, anna, visibility, kept_count
):
    story = {"title": "Cello", "body": "At six.", "kind": "memory", "visibility": visibility}
    editor.post_json(f"{circle_path}/stories", **story, person_ids=[anna["id"]])

    assert undo_import(owner, circle_path, import_result)["kept_person_count"] == kept_count


def test_undo_reverts_what_the_import_added_to_existing_people(owner, circle_path):
    owner.create_person(circle_path, "David", last_name="Smith", birth=build_date(1960, 1, 20))
    approximate_year = build_date(1962, precision="approx_year")
    owner.create_person(circle_path, "Helen", last_name="Smith", birth=approximate_year)
    import_result = import_file(owner, circle_path)

    undo_import(owner, circle_path, import_result)

    assert get_people_by_first_name(owner, circle_path)["Helen"]["birth_last_name"] is None
    assert list_relations(owner, circle_path) == []
    assert list_january_labels(owner, circle_path) == ["David turns 67"]


def test_file_can_be_imported_again_after_an_undo(owner, circle_path, import_result):
    undo_import(owner, circle_path, import_result)

    assert import_file(owner, circle_path)["added_person_count"] == 4


def test_uncommitted_preview_cannot_be_undone(owner, circle_path):
    preview = preview_file(owner, circle_path)

    response = owner.post(f"{circle_path}/imports/{preview['id']}/undo")

    assert (response.status_code, response.json()["code"]) == (409, "import_not_committed")
