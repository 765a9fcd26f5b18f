from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.api_user import get_field_errors
from tests.support.dates import create_event
from tests.support.family import create_family


@pytest.fixture
def family(owner, circle_path):
    return create_family(owner, circle_path)


def get_error(response):
    return response.status_code, response.json()["code"]


def get_relation_path(family, relation):
    return f"{family.circle_path}/relations/{relation['id']}"


def test_acceptance_check_7_sons_wife_and_grandchild_are_labelled(family):
    family.add_people("Ben", "Dan", gender="male")
    family.add_people("Cara", gender="female")
    family.link("Anna", "Ben", qualifier="biological")
    family.link("Ben", "Cara", "partner", qualifier="married")
    family.link("Ben", "Dan", qualifier="biological")

    labels = family.get_labels()

    assert labels == {"Anna": None, "Ben": "son", "Cara": "son's wife", "Dan": "grandson"}


def test_labels_follow_each_viewers_person_and_locale(family, add_member):
    family.add_relative("Anna", "child", "Ben", "male")
    ben = add_member("ben", locale="ru")
    ben.put(f"{family.circle_path}/me", json={"person_id": family.ids["Ben"]})

    assert family.get_labels(ben) == {"Anna": "мама", "Ben": None}


def test_self_link_is_refused(family):
    assert get_error(family.post_relation("Anna", "Anna")) == (422, "relation_self_link")


def test_reversed_partner_link_is_refused(family):
    family.add_relative("Anna", "partner", "Mark")

    response = family.post_relation("Mark", "Anna", "partner")

    assert get_error(response) == (409, "relation_duplicate")


def test_third_biological_parent_is_refused(family):
    family.add_people("Mum", "Dad", "Other")
    family.link("Mum", "Anna")
    family.link("Dad", "Anna")

    assert get_error(family.post_relation("Other", "Anna")) == (409, "relation_too_many_parents")


def test_parent_cycle_is_refused(family):
    family.add_relative("Anna", "child", "Ben")
    family.add_relative("Ben", "child", "Dan")

    assert get_error(family.post_relation("Dan", "Anna")) == (409, "relation_cycle")


@pytest.mark.parametrize("relation_type", ["parent", "partner"])
def test_only_one_of_two_racing_opposite_links_is_stored(family, relation_type):
    family.add_people("Ben")
    pairs = [("Anna", "Ben"), ("Ben", "Anna")]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda pair: family.post_relation(*pair, relation_type), pairs)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_racing_requests_store_at_most_two_biological_parents(family):
    names = ["First", "Second", "Third", "Fourth"]
    family.add_people(*names)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda name: family.post_relation(name, "Anna"), names)

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409]


def test_qualifier_of_another_type_is_refused(family):
    family.add_people("Ben")

    response = family.post_relation("Anna", "Ben", qualifier="married")

    assert get_field_errors(response) == {"qualifier": "invalid"}


def test_person_from_another_circle_is_refused(family, owner):
    family.ids["Stranger"] = owner.create_person(owner.create_circle("Others"))["id"]

    assert get_field_errors(family.post_relation("Anna", "Stranger")) == {"to_person": "not_found"}


def test_retried_create_adds_nothing(family):
    family.add_people("Ben")
    relation_id = str(uuid4())

    family.link("Anna", "Ben", id=relation_id)
    family.link("Anna", "Ben", id=relation_id)

    assert [relation["id"] for relation in family.get_relations()] == [relation_id]


def test_remarried_couple_has_one_relation(family, owner):
    family.add_people("Eve", gender="female")
    path = get_relation_path(family, family.link("Anna", "Eve", "partner"))

    owner.patch(path, json={"qualifier": "divorced"}).raise_for_status()
    owner.patch(path, json={"qualifier": "married"}).raise_for_status()

    assert family.get_links() == {("Anna", "married", "Eve")}
    assert family.get_labels()["Eve"] == "wife"


def test_update_to_a_third_biological_parent_is_refused(family, owner):
    family.add_people("Mum", "Dad", "Stepdad")
    family.link("Mum", "Anna")
    family.link("Dad", "Anna")
    path = get_relation_path(family, family.link("Stepdad", "Anna", qualifier="step"))

    response = owner.patch(path, json={"qualifier": "biological"})

    assert get_error(response) == (409, "relation_too_many_parents")


def test_stale_update_is_refused(family, owner):
    family.add_people("Mark")
    path = get_relation_path(family, family.link("Anna", "Mark", "partner"))
    owner.patch(path, json={"qualifier": "divorced", "version": 1})

    response = owner.patch(path, json={"qualifier": "unmarried", "version": 1})

    assert get_error(response) == (409, "stale_version")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_contributor_cannot_change_another_members_relation(family, contributor, method):
    family.add_people("Ben")
    path = get_relation_path(family, family.link("Anna", "Ben"))

    response = contributor.request(method, path, json={"qualifier": "step"})

    assert get_error(response) == (403, "not_record_creator")


def test_contributor_deletes_own_relation(family, contributor):
    family.add_people("Ben")
    relation = family.link("Anna", "Ben", user=contributor)

    contributor.delete(get_relation_path(family, relation))

    assert family.get_links() == set()


def test_deleting_a_relation_moves_its_anniversary_to_recently_deleted(family, owner):
    family.add_people("Mark")
    relation = family.link("Anna", "Mark", "partner")
    event = create_event(owner, family.circle_path, kind="anniversary", relation_id=relation["id"])

    owner.delete(get_relation_path(family, relation))

    assert owner.get_json(f"{family.circle_path}/dates") == []
    assert owner.post(f"{family.circle_path}/dates/{event['id']}/restore").is_success


def test_restore_skips_and_reports_a_relation_that_now_breaks_a_rule(family, owner):
    family.add_relative("Anna", "parent", "Dad")
    family.add_relative("Dad", "parent", "Grandma")
    dad_path = f"{family.circle_path}/people/{family.ids['Dad']}"
    owner.delete(dad_path)
    family.add_relative("Anna", "parent", "Mum")
    family.add_relative("Anna", "parent", "Other")

    result = owner.post_json(f"{dad_path}/restore")

    assert result["skipped_relation_count"] == 1
    assert {link for link in family.get_links() if "Dad" in link} == {
        ("Grandma", "biological", "Dad")
    }


def test_relation_between_two_deleted_people_returns_with_the_second(family, owner):
    family.add_relative("Anna", "partner", "Mark")
    anna_path, mark_path = (f"{family.circle_path}/people/{id_}" for id_ in family.ids.values())
    owner.delete(anna_path)
    owner.delete(mark_path)

    owner.post_json(f"{anna_path}/restore")
    links_after_first = family.get_links()
    owner.post_json(f"{mark_path}/restore")

    assert (links_after_first, family.get_links()) == (set(), {("Anna", "married", "Mark")})


def test_kinship_labels_close_relatives_from_the_person(family, owner):
    family.add_relative("Anna", "parent", "Mum", "female")
    family.add_relative("Mum", "sibling", "Uncle", "male")
    family.add_relative("Uncle", "child", "Cousin")

    kinship = owner.get_json(f"{family.circle_path}/people/{family.ids['Mum']}/kinship")

    labels = {relative["person_id"]: relative["label"] for relative in kinship["close_relatives"]}
    assert labels == {family.ids["Anna"]: "daughter", family.ids["Uncle"]: "brother"}


def test_kinship_chain_runs_from_the_viewer_to_the_person(family, owner):
    family.add_relative("Anna", "parent", "Mum", "female")
    family.add_relative("Mum", "sibling", "Uncle", "male")

    kinship = owner.get_json(f"{family.circle_path}/people/{family.ids['Uncle']}/kinship")

    assert kinship["chain"] == [
        {"person_id": family.ids["Mum"], "label": "mum"},
        {"person_id": family.ids["Uncle"], "label": "brother"},
    ]


@pytest.mark.parametrize("path", ["relations", "people", "people/{Anna}/kinship"])
def test_statement_count_does_not_grow_with_the_family(family, owner, record_statements, path):
    def count_statements():
        with record_statements() as statements:
            owner.get_json(f"{family.circle_path}/{path.format(**family.ids)}")
        return len(statements)

    family.add_relative("Anna", "child", "First")
    initial_count = count_statements()
    for index in range(5):
        family.add_relative("Anna", "child", f"Child {index}")

    assert count_statements() == initial_count
