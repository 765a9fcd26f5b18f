import pytest

from tests.support.api_user import get_field_errors


def test_profile_update_keeps_omitted_fields(owner):
    user = owner.patch("/me", json={"locale": "ru", "email_on": False}).json()

    assert (user["locale"], user["email_on"], user["display_name"]) == ("ru", False, "Owner")


@pytest.mark.parametrize(
    ("field", "value"),
    [("country", "ZZ"), ("time_zone", "Mars/Base"), ("locale", "de"), ("display_name", " ")],
)
def test_invalid_profile_value_is_refused_naming_the_field(owner, field, value):
    assert list(get_field_errors(owner.patch("/me", json={field: value}))) == [field]


def test_time_zone_alias_reported_by_a_device_is_accepted(owner):
    assert owner.patch("/me", json={"time_zone": "Asia/Calcutta"}).status_code == 200


def test_countries_are_named_in_the_requested_language(client):
    countries = client.get("/reference/countries?locale=ru").json()

    assert {"code": "GB", "name": "Великобритания"} in countries


def test_time_zones_have_a_city_and_the_current_offset(client):
    zones = {zone["id"]: zone for zone in client.get("/reference/time-zones?locale=ru").json()}

    moscow = zones["Europe/Moscow"]
    assert (moscow["city"], moscow["utc_offset_minutes"]) == ("Москва", 180)
