import pytest
from sqlalchemy import func, select

from rowan.jobs.cleanup import clean_up
from rowan.models.person import Person
from rowan.models.user import SignInCode, UserSession
from tests.support.api_user import build_date
from tests.support.dates import create_event, list_dates_and_labels
from tests.support.stories import create_story


@pytest.fixture
def deleted_person_path(owner, circle_path):
    rose = owner.create_person(circle_path, "Rose", last_name="Smith", birth=build_date(1937, 2, 1))
    path = f"{circle_path}/people/{rose['id']}"
    owner.delete(path)
    return path


def list_deleted_titles(user, circle_path):
    records = user.get_json(f"{circle_path}/deleted-records")
    return [(record["type"], record["title"]) for record in records]


def count_rows(context, model):
    statement = select(func.count()).select_from(model).execution_options(include_deleted=True)
    with context.database.begin_read() as session:
        return session.scalar(statement)


def test_each_record_type_is_listed_newest_first(owner, circle_path, deleted_person_path, clock):
    event = create_event(owner, circle_path, title="Picnic")
    story = create_story(owner, circle_path, title="The pie")
    for path in (f"dates/{event['id']}", f"stories/{story['id']}"):
        clock.advance(minutes=1)
        owner.delete(f"{circle_path}/{path}")

    assert list_deleted_titles(owner, circle_path) == [
        ("story", "The pie"),
        ("date", "Picnic"),
        ("person", "Rose Smith"),
    ]


def test_deleted_private_story_is_listed_only_for_its_author(owner, editor, circle_path):
    story = create_story(
        editor, circle_path, title="Mine", visibility="private", viewer_ids=[owner.id]
    )
    editor.delete(f"{circle_path}/stories/{story['id']}")

    assert list_deleted_titles(editor, circle_path) == [("story", "Mine")]
    assert list_deleted_titles(owner, circle_path) == []


def test_deleted_person_has_no_birthday(owner, circle_path, deleted_person_path):
    assert list_dates_and_labels(owner, circle_path) == []


def test_restore_brings_back_the_birthday(owner, circle_path, deleted_person_path):
    owner.post_json(f"{deleted_person_path}/restore")

    assert list_dates_and_labels(owner, circle_path) == [("2027-02-01", "Rose turns 90")]


def test_contributor_cannot_restore_another_members_person(contributor, deleted_person_path):
    assert contributor.post(f"{deleted_person_path}/restore").status_code == 403


def test_restore_is_not_possible_after_30_days(owner, deleted_person_path, clock):
    clock.advance(days=30)

    assert owner.post(f"{deleted_person_path}/restore").status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_row_count"), [(29, 1), (30, 0)])
def test_clean_up_purges_after_30_days(
    deleted_person_path, context, clock, elapsed_days, expected_row_count
):
    clock.advance(days=elapsed_days)

    clean_up(context)

    assert count_rows(context, Person) == expected_row_count


def test_clean_up_deletes_expired_codes_and_sessions(client, owner, context, clock):
    client.post("/auth/request", json={"email": "anna@example.com"})
    clock.advance(days=730)

    clean_up(context)

    assert (count_rows(context, SignInCode), count_rows(context, UserSession)) == (0, 0)
