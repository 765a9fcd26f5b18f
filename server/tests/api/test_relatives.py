from uuid import uuid4

import pytest

from tests.support.api_user import get_field_errors
from tests.support.family import create_family


@pytest.fixture
def family(owner, circle_path):
    return create_family(owner, circle_path)


def test_child_is_linked_to_the_second_parent(family):
    family.add_relative("Anna", "partner", "Mark")

    family.add_relative(
        "Anna", "child", "Leo", qualifier="step", second_parent_id=family.ids["Mark"]
    )

    assert family.get_links() == {
        ("Anna", "married", "Mark"),
        ("Anna", "step", "Leo"),
        ("Mark", "biological", "Leo"),
    }


def test_partner_becomes_the_parent_of_the_chosen_children(family):
    family.add_relative("Anna", "child", "Leo")
    family.add_relative("Anna", "child", "Mia", qualifier="adopted")
    family.add_relative("Anna", "child", "Sam")

    family.add_relative("Anna", "partner", "Mark", child_ids=[family.ids["Leo"], family.ids["Mia"]])

    assert {link for link in family.get_links() if link[0] == "Mark"} == {
        ("Mark", "biological", "Leo"),
        ("Mark", "adopted", "Mia"),
    }


def test_parent_is_linked_to_the_other_parent(family):
    family.add_relative("Anna", "parent", "Mum")

    family.add_relative(
        "Anna",
        "parent",
        "Dad",
        second_parent_id=family.ids["Mum"],
        second_parent_qualifier="divorced",
    )

    assert ("Mum", "divorced", "Dad") in family.get_links()


def test_sibling_shares_all_parents_except_step_parents(family):
    family.add_relative("Anna", "parent", "Mum")
    family.add_relative("Anna", "parent", "Dad")
    family.add_relative("Anna", "parent", "Stepdad", qualifier="step")

    family.add_relative("Anna", "sibling", "Tom")

    assert {parent for parent, _, child in family.get_links() if child == "Tom"} == {"Mum", "Dad"}


def test_sibling_with_one_shared_and_one_other_parent_is_a_half_sibling(family):
    family.add_relative("Anna", "parent", "Mum")
    family.add_relative("Anna", "parent", "Dad")

    family.add_relative("Anna", "sibling", "Tom", "male", shared_parent_ids=[family.ids["Mum"]])
    family.add_relative("Tom", "parent", "Other")

    assert family.get_labels()["Tom"] == "half-brother"


def test_shared_parent_must_be_a_parent_of_the_person(family):
    family.add_people("Stranger")

    response = family.post_relative(
        "Anna", "sibling", "Tom", shared_parent_ids=[family.ids["Stranger"]]
    )

    assert get_field_errors(response) == {"shared_parent_ids": "invalid"}


def test_person_without_parents_takes_those_of_an_existing_sibling(family):
    family.add_people("Tom")
    family.add_relative("Tom", "parent", "Mum")

    family.add_relative("Anna", "sibling", "Tom")

    assert family.get_links() == {("Mum", "biological", "Tom"), ("Mum", "biological", "Anna")}


def test_siblings_without_parents_share_one_unlisted_placeholder(family):
    family.add_relative("Anna", "sibling", "Tom", "male")
    family.add_relative("Tom", "sibling", "Eve", "female")

    assert family.get_labels() == {"Anna": None, "Tom": "brother", "Eve": "sister"}
    assert [link["has_placeholder_parent"] for link in family.get_relations()] == [True] * 3


def test_existing_sibling_is_a_duplicate(family):
    family.add_relative("Anna", "sibling", "Tom")

    assert family.post_relative("Tom", "sibling", "Anna").json()["code"] == "relation_duplicate"


def test_parent_of_all_siblings_replaces_their_placeholder(family):
    family.add_relative("Anna", "sibling", "Tom")

    family.add_relative("Anna", "parent", "Mum", child_ids=[family.ids["Tom"]])

    assert family.get_links() == {("Mum", "biological", "Anna"), ("Mum", "biological", "Tom")}


def test_parent_of_one_sibling_keeps_their_placeholder(family):
    family.add_relative("Anna", "sibling", "Tom", "male")

    family.add_relative("Anna", "parent", "Dad")

    assert family.get_labels()["Tom"] == "brother"


def test_deleted_sibling_is_restored_under_the_parent_who_replaced_the_placeholder(family, owner):
    family.add_relative("Anna", "sibling", "Tom")
    tom_path = f"{family.circle_path}/people/{family.ids['Tom']}"
    owner.delete(tom_path)
    family.add_relative("Anna", "parent", "Mum")

    owner.post_json(f"{tom_path}/restore")

    assert family.get_links() == {("Mum", "biological", "Anna"), ("Mum", "biological", "Tom")}


def test_placeholder_is_deleted_when_it_no_longer_links_siblings(family, owner):
    family.add_relative("Anna", "sibling", "Tom")

    owner.delete(f"{family.circle_path}/relations/{family.get_relations()[0]['id']}")

    assert family.get_links() == set()


def test_twins_stay_twins_when_their_placeholder_is_replaced(family):
    family.add_relative("Anna", "twin", "Eve", "female")

    family.add_relative("Anna", "parent", "Mum", child_ids=[family.ids["Eve"]])

    assert family.get_labels()["Eve"] == "twin sister"


def test_existing_sibling_joins_the_twin_group(family):
    family.add_relative("Anna", "twin", "Eve", "female")
    family.add_relative("Anna", "sibling", "Tom", "male")

    family.add_relative("Tom", "twin", "Eve")

    assert family.get_labels() == {"Anna": None, "Eve": "twin sister", "Tom": "twin brother"}


def test_twin_removed_from_the_group_is_a_sibling(family, owner):
    family.add_relative("Anna", "twin", "Eve", "female")

    owner.delete(f"{family.circle_path}/people/{family.ids['Eve']}/twin-group")

    assert family.get_labels()["Eve"] == "sister"


def test_refused_link_does_not_create_the_new_person(family):
    family.add_relative("Anna", "parent", "Mum")
    family.add_relative("Anna", "parent", "Dad")

    response = family.post_relative("Anna", "parent", "Third")

    assert response.json()["code"] == "relation_too_many_parents"
    assert family.get_labels().keys() == {"Anna", "Mum", "Dad"}


def test_retried_request_adds_nothing(family):
    fields = {"id": str(uuid4()), "new_person": {"id": str(uuid4()), "first_name": "Tom"}}

    responses = [family.post_relative("Anna", "sibling", "Tom", **fields) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert len(family.get_relations()) == 2


def test_request_without_a_relative_is_refused(family):
    response = family.post_relative("Anna", "child", "Leo", new_person=None)

    assert get_field_errors(response) == {"relative_id": "invalid"}
