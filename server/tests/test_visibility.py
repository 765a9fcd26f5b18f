"""The row rules hold for any shape of ORM statement, including those that no route uses yet."""

from uuid import UUID

import pytest
from sqlalchemy import delete, exists, func, select, union_all, update
from sqlalchemy.orm import aliased

from rowan.models.person import Person
from rowan.models.photo import Photo
from rowan.models.story import Story, StoryPerson, StoryViewer
from tests.support.stories import create_story, upload_photo

STORY_ID_COLUMNS = [Story.id, StoryPerson.story_id, StoryViewer.story_id, Photo.story_id]

# Each builds a statement that returns rows only if the private story's row is readable.
STATEMENT_BUILDERS = {
    "entity": lambda column: select(column.class_),
    "column": select,
    "alias": lambda column: select(aliased(column.class_)),
    "count": lambda column: select(Person.id).where(
        select(func.count()).select_from(column.class_).scalar_subquery() > 0
    ),
    "exists": lambda column: select(Person.id).where(exists().where(column.is_not(None))),
    "join": lambda column: select(Person.id).join(column.class_, column.is_not(None)),
    "subquery": lambda column: select(select(column).subquery()),
    "union": lambda column: union_all(select(column), select(column)),
    "update": lambda column: update(column.class_).values({column: column}).returning(column),
    "delete": lambda column: delete(column.class_).returning(column),
}


@pytest.fixture(autouse=True)
def private_story(contributor, editor, circle_path):
    return create_story(
        contributor,
        circle_path,
        visibility="private",
        viewer_ids=[editor.id],
        person_ids=[contributor.create_person(circle_path)["id"]],
        photo_ids=[upload_photo(contributor, circle_path)],
    )


def list_readable_models(context, viewer_id, build_statement):
    model_names = []
    for column in STORY_ID_COLUMNS:
        with context.database.begin_write(viewer_id) as session:
            if session.execute(build_statement(column)).all():
                model_names.append(column.class_.__name__)
            session.rollback()
    return model_names


@pytest.mark.parametrize("shape", STATEMENT_BUILDERS)
def test_statement_reaches_private_rows_only_for_a_reader(context, owner, editor, shape):
    build_statement = STATEMENT_BUILDERS[shape]

    viewer_models = list_readable_models(context, UUID(editor.id), build_statement)
    owner_models = list_readable_models(context, UUID(owner.id), build_statement)

    assert viewer_models == ["Story", "StoryPerson", "StoryViewer", "Photo"]
    assert owner_models == []


def test_session_without_a_viewer_reads_no_private_row(context):
    assert list_readable_models(context, None, select) == []


def test_join_of_two_story_models_matches_rows_of_the_same_story(context, owner, circle_path):
    circle_story = create_story(
        owner, circle_path, person_ids=[owner.create_person(circle_path)["id"]]
    )
    statement = select(StoryPerson.story_id).join(Story, Story.id == StoryPerson.story_id)

    with context.database.begin_read(UUID(owner.id)) as session:
        assert session.scalars(statement).all() == [UUID(circle_story["id"])]
