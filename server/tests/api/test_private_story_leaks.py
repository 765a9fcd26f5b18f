"""Takes every GET route from the OpenAPI document, so a new route is covered automatically."""

import re
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from rowan.domain.questions import QUESTION_TOPICS
from tests.support.newsletters import create_quiz_people, run_newsletter_job
from tests.support.stories import create_story, upload_photo

MARKER = "zebrafinch"


@pytest.fixture
def people(owner, circle_path):
    return create_quiz_people(owner, circle_path)


@pytest.fixture
def author(add_member):
    return add_member("author")


def create_private_stories(author, contributor, circle_path, people):
    """Create a live story and a deleted one. `contributor` is their only viewer."""
    stories = [
        create_story(
            author,
            circle_path,
            title=f"Title {MARKER}",
            body=f"Body {MARKER}",
            visibility="private",
            viewer_ids=[contributor.id],
            person_ids=[people["Rose"]["id"]],
            photo_ids=[upload_photo(author, circle_path)],
            question_id=question_id,
            question_person_id=people["Rose"]["id"],
        )
        for question_id in list(QUESTION_TOPICS)[:2]
    ]
    author.delete(f"{circle_path}/stories/{stories[1]['id']}").raise_for_status()
    return stories


@pytest.fixture
def private_stories(author, contributor, circle_path, people):
    return create_private_stories(author, contributor, circle_path, people)


@pytest.fixture
def fetch_all_routes(openapi_document, owner, circle_path, people):
    """fetch_all_routes(user, story) returns {route: response}, with the story's IDs in paths."""

    def fetch(user, story):
        issues = owner.get_json(f"{circle_path}/newsletters")
        ids = {
            "circle_id": circle_path.split("/")[-1],
            "person_id": people["Rose"]["id"],
            "story_id": story["id"],
            "photo_id": story["photos"][0]["id"],
            "newsletter_id": issues[0]["id"],
        }
        return {
            route: user.get(
                re.sub(r"{(\w+)}", lambda match: ids.get(match[1], str(uuid4())), route)
            )
            for route, operations in openapi_document["paths"].items()
            if "get" in operations
        }

    return fetch


def read_content(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.content
    archive = ZipFile(BytesIO(response.content))
    return b"".join(name.encode() + archive.read(name) for name in archive.namelist())


def list_revealing_routes(responses, stories):
    secrets = [MARKER]
    for story in stories:
        secrets += [story["id"], story["photos"][0]["id"]]
    return {
        route
        for route, response in responses.items()
        if response.headers.get("Content-Type") == "image/jpeg"
        or any(secret.encode() in read_content(response) for secret in secrets)
    }


@pytest.mark.parametrize("role", ["owner", "editor"])
def test_no_route_reveals_a_private_story_to_a_member_who_is_not_a_viewer(
    owner, editor, private_stories, context, fetch_all_routes, role
):
    run_newsletter_job(context)

    responses = fetch_all_routes({"owner": owner, "editor": editor}[role], private_stories[0])

    assert list_revealing_routes(responses, private_stories) == set()
    assert {response.status_code for response in responses.values()} <= {200, 400, 403, 404, 422}


def test_a_private_story_changes_no_count_or_other_response_for_the_owner(
    owner, author, contributor, circle_path, people, context, fetch_all_routes
):
    public_story = create_story(author, circle_path, photo_ids=[upload_photo(author, circle_path)])
    run_newsletter_job(context)
    responses_before = fetch_all_routes(owner, public_story)

    create_private_stories(author, contributor, circle_path, people)

    changed_routes = [
        route
        for route, response in fetch_all_routes(owner, public_story).items()
        if read_content(response) != read_content(responses_before[route])
    ]
    assert changed_routes == []


def test_the_same_scan_finds_the_story_for_its_viewer(
    contributor, private_stories, context, fetch_all_routes
):
    run_newsletter_job(context)

    responses = fetch_all_routes(contributor, private_stories[0])

    assert list_revealing_routes(responses, private_stories) >= {
        "/circles/{circle_id}/stories",
        "/circles/{circle_id}/stories/{story_id}",
        "/circles/{circle_id}/photos/{photo_id}",
        "/me/export",
        "/me/export/archive",
    }


@pytest.mark.usefixtures("private_stories")
def test_no_newsletter_email_reveals_a_private_story(author, circle_path, context, smtp_sink):
    create_story(author, circle_path, title="For everyone")

    run_newsletter_job(context)

    texts = [message.text + message.html for message in smtp_sink.messages]
    assert len(texts) == 3
    assert all("For everyone" in text and MARKER not in text for text in texts)
