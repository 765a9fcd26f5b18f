import pytest

from benchmarks.family_data import generate_circle
from benchmarks.read_routes import READ_ROUTES, prepare_path_values
from dev.server.control_routes import sign_in_without_code
from tests.support.api_user import ApiUser


@pytest.fixture
def count_statements(app, context, event_loop_portal, record_statements):
    """Return {route: SQL statement count} for every GET route, on a new circle of that size."""

    def count(person_count, story_count):
        circle = generate_circle(context, person_count, story_count)
        owner = ApiUser(app, sign_in_without_code(context, circle.member_emails[0]))
        owner.portal = event_loop_portal
        path_values = prepare_path_values(owner, circle, context.clock.now().date())
        statement_counts = {}
        for route in READ_ROUTES:
            url = route.removeprefix("GET ").format_map(path_values)
            # The first request of the holidays also stores them.
            owner.get(url).raise_for_status()
            with record_statements() as statements:
                owner.get(url)
            statement_counts[route] = len(statements)
        return statement_counts

    return count


def test_no_get_route_runs_more_statements_for_a_larger_circle(count_statements):
    small_counts = count_statements(person_count=50, story_count=40)
    large_counts = count_statements(person_count=200, story_count=160)

    assert large_counts == small_counts
