import re
from contextlib import closing
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import httpx
import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from rowan.cli import cli
from rowan.models.user import SignInCode
from tests.support.api_user import build_date


def find_midday_time_zone():
    """Return a zone where it is 12:00 to 12:59, so that reminders are due whenever this runs."""
    # The sign of an Etc/GMT zone is inverted.
    return f"Etc/GMT{datetime.now(UTC).hour - 12:+d}"


def sign_in_with_emailed_code(client, smtp_sink, email):
    client.post("/auth/request", json={"email": email}).raise_for_status()
    code = re.search(r"\d{6}", smtp_sink.messages.pop().text).group()
    token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"


def test_birthday_in_3_days_gives_one_email_from_two_job_runs(server, smtp_sink):
    time_zone = find_midday_time_zone()
    birthday = datetime.now(ZoneInfo(time_zone)) + timedelta(days=3)
    with httpx.Client(base_url=server.url, timeout=60) as client:
        sign_in_with_emailed_code(client, smtp_sink, "anna@example.com")
        profile = {"display_name": "Anna", "time_zone": time_zone, "newsletter_on": False}
        client.patch("/me", json=profile).raise_for_status()
        circle = client.post("/circles", json={"name": "Smiths", "type": "family"}).json()
        rose = {"first_name": "Rose", "birth": build_date(1940, birthday.month, birthday.day)}
        client.post(f"/circles/{circle['id']}/people", json=rose).raise_for_status()

    for _ in range(2):
        server.run_command("send-reminders").check_returncode()

    [email] = smtp_sink.messages
    assert re.search(r"Rose turns \d+ in 3 days", email.subject)


def test_production_server_has_no_dev_routes(server):
    response = httpx.post(f"{server.url}/dev/sessions", json={"email": "anna@example.com"})

    assert response.status_code == 404


def test_rate_limit_uses_the_client_address_that_the_proxy_reports(server):
    # The proxy appends the real address to whatever the client sent.
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    httpx.post(
        f"{server.url}/auth/request",
        json={"email": "anna@example.com"},
        headers=headers,
        timeout=60,
    )

    with closing(server.open_context().database) as database, database.begin_read() as session:
        assert session.scalar(select(SignInCode.client_address)) == "203.0.113.7"


def test_sigterm_stops_the_scheduler_and_exits_cleanly(server):
    assert server.stop() == 0
    assert "Scheduler has been shut down" in server.log_path.read_text()


@pytest.mark.parametrize("secret_key", [None, "too short"])
def test_serve_refuses_a_missing_or_short_secret_key(secret_key):
    result = CliRunner().invoke(cli, ["serve"], env={"ROWAN_SECRET_KEY": secret_key})

    assert result.exit_code == 2
    assert "ROWAN_SECRET_KEY: " in result.output
