import re
from uuid import uuid4

import pytest

from tests.support.routes import CIRCLE_PREFIX, CIRCLE_ROUTES


def send_request(user, method, route, circle_path):
    path = route.replace(CIRCLE_PREFIX, circle_path)
    return user.request(method, re.sub(r"{\w+}", str(uuid4()), path))


@pytest.mark.parametrize(("method", "route"), CIRCLE_ROUTES)
def test_circle_route_answers_only_members(
    client, create_user, owner, editor, circle_path, method, route
):
    owner.delete(f"{circle_path}/members/{editor.id}")
    callers = {"no token": client, "non-member": create_user("stranger"), "removed member": editor}

    responses = {
        name: send_request(caller, method, route, circle_path) for name, caller in callers.items()
    }

    assert {name: (item.status_code, item.json()["code"]) for name, item in responses.items()} == {
        "no token": (401, "unauthorized"),
        "non-member": (404, "circle_not_found"),
        "removed member": (404, "circle_not_found"),
    }
