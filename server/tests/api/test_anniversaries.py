import pytest

from rowan.jobs.cleanup import clean_up
from tests.support.dates import create_event, list_occurrences


@pytest.fixture
def marriage(owner, circle_path):
    helen = owner.create_person(circle_path, "Helen")
    david = owner.create_person(circle_path, "David")
    return owner.post_json(
        f"{circle_path}/relations",
        from_person=helen["id"],
        to_person=david["id"],
        type="partner",
        qualifier="married",
    )


@pytest.fixture
def anniversary(owner, circle_path, marriage):
    return create_event(
        owner, circle_path, kind="anniversary", relation_id=marriage["id"], base_year=1987
    )


def divorce_couple(user, circle_path, marriage):
    path = f"{circle_path}/relations/{marriage['id']}"
    user.patch(path, json={"qualifier": "divorced"}).raise_for_status()


@pytest.fixture
def partner_paths(circle_path, marriage):
    return [f"{circle_path}/people/{marriage[side]}" for side in ("from_person", "to_person")]


def list_event_ids(user, circle_path):
    return [event["id"] for event in user.get_json(f"{circle_path}/dates")]


def test_wedding_anniversary_is_listed_for_each_partner(owner, circle_path, marriage, anniversary):
    for person_id in (marriage["from_person"], marriage["to_person"]):
        [event] = owner.get_json(f"{circle_path}/dates", person_id=person_id)

        assert event["next_occurrences"][0]["detail"] == "40th anniversary"


def test_wedding_anniversary_stops_after_divorce(owner, circle_path, marriage, anniversary):
    divorce_couple(owner, circle_path, marriage)

    assert list_occurrences(owner, circle_path) == []


def test_purging_a_former_partner_does_not_resume_the_anniversary(
    context, clock, owner, circle_path, marriage, anniversary, partner_paths
):
    divorce_couple(owner, circle_path, marriage)
    owner.delete(partner_paths[0]).raise_for_status()
    clock.advance(days=30)

    clean_up(context)

    assert list_event_ids(owner, circle_path) == []


def test_anniversary_is_deleted_with_a_partner(owner, circle_path, anniversary, partner_paths):
    owner.delete(partner_paths[0]).raise_for_status()

    assert list_occurrences(owner, circle_path) == []


def test_anniversary_is_restored_with_the_partner(owner, circle_path, anniversary, partner_paths):
    owner.delete(partner_paths[0]).raise_for_status()

    owner.post_json(f"{partner_paths[0]}/restore")

    assert list_event_ids(owner, circle_path) == [anniversary["id"]]


def test_anniversary_stays_deleted_while_one_partner_is(
    owner, circle_path, anniversary, partner_paths
):
    for path in partner_paths:
        owner.delete(path).raise_for_status()

    owner.post_json(f"{partner_paths[0]}/restore")

    assert list_event_ids(owner, circle_path) == []


def test_anniversary_is_kept_as_long_as_the_partner_deleted_last(
    context, clock, owner, circle_path, anniversary, partner_paths
):
    owner.delete(partner_paths[0]).raise_for_status()
    clock.advance(days=20)
    owner.delete(partner_paths[1]).raise_for_status()
    owner.post_json(f"{partner_paths[0]}/restore")
    clock.advance(days=20)
    clean_up(context)

    owner.post_json(f"{partner_paths[1]}/restore")

    assert list_event_ids(owner, circle_path) == [anniversary["id"]]


def test_anniversary_cannot_be_restored_before_its_partner(
    owner, circle_path, anniversary, partner_paths
):
    event_path = f"{circle_path}/dates/{anniversary['id']}"
    owner.delete(event_path).raise_for_status()
    owner.delete(partner_paths[0]).raise_for_status()

    response = owner.post(f"{event_path}/restore")

    assert (response.status_code, response.json()["code"]) == (409, "date_person_deleted")
