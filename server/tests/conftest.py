"""Fixtures for tests that go through HTTP, on a migrated temporary database."""

import shutil
from contextlib import contextmanager
from datetime import UTC, datetime

import anyio.from_thread
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from dev.server.control_routes import sign_in_without_code
from dev.server.fake_clock import FakeClock
from dev.server.smtp_sink import SmtpSink
from rowan.context import create_context
from rowan.main import create_api, create_app
from rowan.schema_upgrade import upgrade_schema
from rowan.settings import Settings
from tests.support.api_user import ApiUser


@pytest.fixture(scope="session")
def migrated_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "rowan.sqlite3"
    upgrade_schema(path)
    return path


@pytest.fixture(scope="session")
def openapi_document():
    return create_api().openapi()


@pytest.fixture(scope="session")
def event_loop_portal():
    """One event loop for all clients, as in the real server, so concurrent requests interleave."""
    with anyio.from_thread.start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def clock():
    return FakeClock(datetime(2027, 1, 11, 12, 0, tzinfo=UTC))


@pytest.fixture
def smtp_sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture
def settings(tmp_path, smtp_sink):
    return Settings(
        data_directory=tmp_path,
        secret_key="k" * 32,
        public_url="https://rowan.example.com",
        email_from="Rowan <rowan@example.com>",
        smtp_host=smtp_sink.host,
        smtp_port=smtp_sink.port,
        smtp_security="none",
        telegram_bot_token=None,
    )


@pytest.fixture
def context(settings, clock, migrated_database_path):
    shutil.copy(migrated_database_path, settings.database_path)
    app_context = create_context(settings, clock)
    yield app_context
    app_context.database.close()


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def client(app, event_loop_portal):
    """A client without a token."""
    anonymous_client = TestClient(app)
    anonymous_client.portal = event_loop_portal
    return anonymous_client


@pytest.fixture
def create_user(app, context, event_loop_portal):
    """create_user("anna", locale="ru") signs in anna@example.com and sets her profile."""

    def create(name, **profile):
        user = ApiUser(app, sign_in_without_code(context, f"{name}@example.com"))
        user.portal = event_loop_portal
        defaults = {"display_name": name.title(), "country": "GB", "time_zone": "Europe/London"}
        user.patch("/me", json={**defaults, **profile}).raise_for_status()
        return user

    return create


@pytest.fixture
def owner(create_user):
    return create_user("owner")


@pytest.fixture
def circle_path(owner):
    """/circles/<id> of the circle "Smiths", which `owner` owns."""
    return owner.create_circle()


@pytest.fixture
def add_member(create_user, owner, circle_path):
    """add_member("ben", role="editor", locale="ru") creates a user who joins the circle."""

    def add(name, role="contributor", **profile):
        member = create_user(name, **profile)
        invite = owner.post_json(f"{circle_path}/invites")
        member.post_json(f"/invites/{invite['token']}/accept")
        owner.patch(f"{circle_path}/members/{member.id}", json={"role": role}).raise_for_status()
        return member

    return add


@pytest.fixture
def editor(add_member):
    return add_member("editor", role="editor")


@pytest.fixture
def contributor(add_member):
    return add_member("contributor")


@pytest.fixture
def record_statements(context):
    """`with record_statements() as statements:` collects the SQL that runs inside."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_details):
            statements.append(statement)

        engines = (context.database.read_engine, context.database.write_engine)
        for engine in engines:
            event.listen(engine, "before_cursor_execute", append_statement)
        yield statements
        for engine in engines:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record
