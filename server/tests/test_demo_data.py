from datetime import UTC, datetime

import pytest

from dev.server.control_routes import sign_in_without_code
from dev.server.demo import seed_demo_data
from dev.server.fake_clock import FakeClock
from tests.support.api_user import ApiUser, build_date


@pytest.fixture
def open_demo_circle(app, context, event_loop_portal):
    seed_demo_data(context)

    def open_circle(email):
        user = ApiUser(app, sign_in_without_code(context, email))
        user.portal = event_loop_portal
        [circle] = user.get_json("/circles")
        return user, f"/circles/{circle['id']}"

    return open_circle


@pytest.mark.parametrize(
    ("email", "first_name", "expected_label"),
    [("anna@example.com", "Rose", "grandma"), ("olga@example.com", "Вера", "бабушка")],
)
def test_demo_grandmother_turns_90_today(open_demo_circle, email, first_name, expected_label):
    user, circle_path = open_demo_circle(email)

    people = {person["first_name"]: person for person in user.get_json(f"{circle_path}/people")}

    assert people[first_name]["birth"] == build_date(1937, 1, 11)
    assert people[first_name]["kinship_label"] == expected_label


@pytest.mark.parametrize(
    ("email", "expected_count"),
    [("anna@example.com", 8), ("tom@example.com", 8), ("helen@example.com", 7)],
)
def test_one_demo_story_is_private(open_demo_circle, email, expected_count):
    user, circle_path = open_demo_circle(email)

    assert len(user.get_json(f"{circle_path}/stories")["items"]) == expected_count


@pytest.mark.parametrize(
    "clock",
    [
        FakeClock(datetime(2027, 12, 31, 23, 30, tzinfo=UTC)),
        FakeClock(datetime(2028, 2, 29, 12, 0, tzinfo=UTC)),
    ],
)
def test_demo_data_has_four_newsletters_on_edge_dates(open_demo_circle):
    user, circle_path = open_demo_circle("olga@example.com")

    assert len(user.get_json(f"{circle_path}/newsletters")) == 4


def test_demo_story_has_a_readable_photo(open_demo_circle):
    user, circle_path = open_demo_circle("anna@example.com")
    [photo] = user.get_json(f"{circle_path}/stories")["items"][0]["photos"]

    response = user.get(f"{circle_path}/photos/{photo['id']}")

    assert response.headers["Content-Type"] == "image/jpeg"
