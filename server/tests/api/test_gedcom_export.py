from rowan.domain.imports.records import PERSON_FIELD_NAMES
from tests.support.imports import (
    get_people_by_first_name,
    import_file,
    list_january_labels,
    list_relations,
)


def export_gedcom(user, circle_path):
    response = user.get(f"{circle_path}/gedcom")
    assert response.status_code == 200
    return response.text


def describe_circle(user, circle_path):
    people = {
        first_name: [person[field] for field in PERSON_FIELD_NAMES]
        for first_name, person in get_people_by_first_name(user, circle_path).items()
    }
    return people, list_relations(user, circle_path), list_january_labels(user, circle_path)


def test_importing_an_export_gives_the_same_people_relations_and_dates(owner, circle_path):
    import_file(owner, circle_path)
    copy_path = owner.create_circle("Copy")

    import_file(owner, copy_path, export_gedcom(owner, circle_path))

    assert describe_circle(owner, copy_path) == describe_circle(owner, circle_path)


def test_importing_an_export_into_its_own_circle_adds_nothing(owner, circle_path):
    import_file(owner, circle_path)
    owner.create_person(circle_path, "Leo")

    result = import_file(owner, circle_path, export_gedcom(owner, circle_path))

    assert (result["added_person_count"], result["added_relation_count"]) == (0, 0)


def test_export_leaves_out_a_deleted_person(owner, contributor, circle_path):
    owner.create_person(circle_path, "Rose")
    leo = owner.create_person(circle_path, "Leo")
    owner.delete(f"{circle_path}/people/{leo['id']}")

    lines = export_gedcom(contributor, circle_path).splitlines()

    assert [line for line in lines if line.startswith("2 GIVN")] == ["2 GIVN Rose"]
