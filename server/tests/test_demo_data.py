import pytest

from dev.server.control_routes import sign_in_without_code
from dev.server.demo import seed_demo_data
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
