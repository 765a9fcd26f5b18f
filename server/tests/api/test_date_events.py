from uuid import uuid4

import pytest

from tests.support.api_user import get_field_errors
from tests.support.dates import build_event_payload, create_event, list_occurrences


def get_event_path(circle_path, event):
    return f"{circle_path}/dates/{event['id']}"


@pytest.mark.parametrize(
    ("rule_type", "rule", "expected_date"),
    [
        ("fixed", {"month": 2, "day": 29}, "2027-02-28"),
        ("nth_weekday", {"month": 5, "weekday": 7, "n": -1}, "2027-05-30"),
        ("easter_offset", {"church": "orthodox", "offset_days": 0}, "2027-05-02"),
        ("hebrew", {"month": 13, "day": 14}, "2027-03-23"),
        ("islamic", {"month": 9, "day": 1}, "2027-02-08"),
        ("chinese", {"month": 1, "day": 1}, "2027-02-06"),
        ("one_time", {"date": "2027-01-23"}, "2027-01-23"),
    ],
)
def test_each_rule_type_is_stored_and_occurs(owner, circle_path, rule_type, rule, expected_date):
    event = create_event(owner, circle_path, rule_type=rule_type, rule=rule)

    assert (event["rule_type"], event["rule"]) == (rule_type, rule)
    assert [item["date"] for item in list_occurrences(owner, circle_path)] == [expected_date]


def test_event_reminds_three_days_before_and_on_the_day_by_default(owner, circle_path):
    assert create_event(owner, circle_path)["offsets_days"] == [3, 0]


def test_offsets_are_ordered_and_unique(owner, circle_path):
    assert create_event(owner, circle_path, offsets_days=[0, 7, 0])["offsets_days"] == [7, 0]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"kind": "birthday"}, "kind"),
        ({"rule": {"month": 4, "day": 31}}, "rule.day"),
        ({"start_time": "13:00", "duration_min": 0}, "duration_min"),
        ({"start_time": "13:00", "duration_min": 10081}, "duration_min"),
        ({"duration_min": 60}, "start_time"),
        ({"start_time": "13:00+02:00"}, "start_time"),
        ({"offsets_days": [31]}, "offsets_days.0"),
        ({"base_year": 87}, "base_year"),
        ({"rule_type": "one_time", "rule": {"date": "2027-05-01"}, "base_year": 2028}, "base_year"),
        ({"relation_id": "00000000-0000-4000-8000-000000000000"}, "relation_id"),
    ],
)
def test_invalid_event_gets_422_naming_the_field(owner, circle_path, fields, expected_field):
    response = owner.post(f"{circle_path}/dates", json=build_event_payload(**fields))

    assert list(get_field_errors(response)) == [expected_field]


def test_event_cannot_link_a_person_of_another_circle(owner, circle_path):
    person = owner.create_person(owner.create_circle("Work"))

    response = owner.post(f"{circle_path}/dates", json=build_event_payload(person_id=person["id"]))

    assert get_field_errors(response) == {"person_id": "not_found"}


def test_retried_create_adds_nothing(owner, circle_path):
    event_id = str(uuid4())
    create_event(owner, circle_path, id=event_id)

    create_event(owner, circle_path, id=event_id)

    assert [event["id"] for event in owner.get_json(f"{circle_path}/dates")] == [event_id]


def test_events_are_listed_by_next_occurrence_with_past_ones_last(owner, circle_path):
    create_event(
        owner, circle_path, title="Past", rule_type="one_time", rule={"date": "2020-01-01"}
    )
    create_event(owner, circle_path, title="Yesterday", rule={"month": 1, "day": 10})
    create_event(owner, circle_path, title="Today", rule={"month": 1, "day": 11})

    events = owner.get_json(f"{circle_path}/dates")

    assert [event["title"] for event in events] == ["Today", "Yesterday", "Past"]


def test_update_changes_only_the_given_fields(owner, circle_path):
    event = create_event(owner, circle_path, offsets_days=[7], base_year=1990)

    response = owner.patch(
        get_event_path(circle_path, event), json={"rule": {"month": 6, "day": 2}}
    )

    updated = response.json()
    assert (updated["offsets_days"], updated["base_year"], updated["version"]) == ([7], 1990, 2)
    assert [item["date"] for item in updated["next_occurrences"]] == [
        "2027-06-02",
        "2028-06-02",
        "2029-06-02",
    ]


def test_update_cannot_clear_the_title(owner, circle_path):
    event = create_event(owner, circle_path)

    response = owner.patch(get_event_path(circle_path, event), json={"title": None})

    assert get_field_errors(response) == {"title": "required"}


def test_update_with_a_stale_version_gets_409(owner, circle_path):
    path = get_event_path(circle_path, create_event(owner, circle_path))
    owner.patch(path, json={"title": "Lunch", "version": 1}).raise_for_status()

    response = owner.patch(path, json={"title": "Dinner", "version": 1})

    assert (response.status_code, owner.get_json(path)["title"]) == (409, "Lunch")


def test_update_from_another_time_zone_keeps_the_event_time_zone(owner, circle_path, add_member):
    event = create_event(owner, circle_path, start_time="13:00")
    editor = add_member("aroha", role="editor", time_zone="Pacific/Auckland")

    response = editor.patch(get_event_path(circle_path, event), json={"start_time": "14:00"})

    assert response.json()["time_zone"] == "Europe/London"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_contributor_cannot_change_an_event_of_another_member(
    owner, contributor, circle_path, method
):
    path = get_event_path(circle_path, create_event(owner, circle_path))

    response = contributor.request(method, path, json={"title": "Mine"})

    assert (response.status_code, contributor.get_json(path)["can_edit"]) == (403, False)


def test_deleted_event_no_longer_occurs(owner, circle_path):
    path = get_event_path(circle_path, create_event(owner, circle_path))

    owner.delete(path).raise_for_status()

    assert (list_occurrences(owner, circle_path), owner.get(path).status_code) == ([], 404)


def test_restored_event_occurs_again(owner, circle_path):
    path = get_event_path(circle_path, create_event(owner, circle_path))
    owner.delete(path).raise_for_status()

    owner.post_json(f"{path}/restore")

    assert len(list_occurrences(owner, circle_path)) == 1


def test_event_cannot_be_restored_while_its_person_is_deleted(owner, circle_path):
    person = owner.create_person(circle_path)
    path = get_event_path(circle_path, create_event(owner, circle_path, person_id=person["id"]))
    owner.delete(f"{circle_path}/people/{person['id']}").raise_for_status()

    response = owner.post(f"{path}/restore")

    assert (response.status_code, response.json()["code"]) == (409, "date_person_deleted")


def test_mute_applies_only_to_the_member_who_set_it(owner, contributor, circle_path):
    path = get_event_path(circle_path, create_event(owner, circle_path))

    contributor.put(f"{path}/mute").raise_for_status()

    assert list_occurrences(contributor, circle_path)[0]["is_muted"] is True
    assert list_occurrences(owner, circle_path)[0]["is_muted"] is False


def test_one_unmute_reverts_repeated_mutes(owner, circle_path):
    path = get_event_path(circle_path, create_event(owner, circle_path))
    owner.put(f"{path}/mute").raise_for_status()
    owner.put(f"{path}/mute").raise_for_status()

    owner.delete(f"{path}/mute").raise_for_status()

    assert owner.get_json(path)["is_muted"] is False
