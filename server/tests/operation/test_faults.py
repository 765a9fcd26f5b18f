"""Crashes and storage faults. tests/jobs covers the faults of SMTP, Telegram and job runs."""

import sqlite3
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing

import httpx
import pytest
from sqlalchemy import event

from tests.support.stories import build_jpeg, create_story, list_story_titles

IMPORTED_PERSON_COUNT = 3000


def is_write_lock_held(database_path):
    with closing(sqlite3.connect(database_path, timeout=0)) as connection:
        try:
            connection.execute("BEGIN IMMEDIATE")
        except sqlite3.OperationalError:
            return True
    return False


def test_acknowledged_write_survives_a_kill(server, server_client, server_circle_path):
    people_path = f"{server_circle_path}/people"
    server_client.post(people_path, json={"first_name": "Rose"}).raise_for_status()

    server.kill()
    server.start()

    assert [person["first_name"] for person in server_client.get(people_path).json()] == ["Rose"]


def test_import_killed_in_its_commit_is_atomic_and_can_be_repeated(
    server, server_client, server_circle_path, tmp_path
):
    rows = [f"Person{index},1950-01-15" for index in range(IMPORTED_PERSON_COUNT)]
    content = "\n".join(["Name,Birthday", *rows]).encode()
    preview = server_client.post(f"{server_circle_path}/imports", files={"file": content}).json()
    commit_path = f"{server_circle_path}/imports/{preview['id']}/commit"

    with ThreadPoolExecutor() as executor:
        commit = executor.submit(server_client.post, commit_path, json={})
        while not commit.done() and not is_write_lock_held(tmp_path / "data" / "rowan.sqlite3"):
            wait([commit], timeout=0.02)
        server.kill()
    server.start()

    count_after_kill = len(server_client.get(f"{server_circle_path}/people").json())
    server_client.post(commit_path, json={}).raise_for_status()
    count_after_retry = len(server_client.get(f"{server_circle_path}/people").json())
    assert count_after_kill in (0, IMPORTED_PERSON_COUNT)
    assert count_after_retry == IMPORTED_PERSON_COUNT


def test_upload_killed_halfway_leaves_no_file_and_can_be_repeated(
    server, server_client, server_circle_path, tmp_path
):
    photos_path = f"{server_circle_path}/photos"
    request = server_client.build_request("POST", photos_path, files={"file": build_jpeg()})
    body = request.read()

    def send_half_and_kill_server():
        yield body[: len(body) // 2]
        server.kill()
        yield body[len(body) // 2 :]

    with pytest.raises(httpx.TransportError):
        server_client.post(
            photos_path, content=send_half_and_kill_server(), headers=request.headers
        )
    server.start()

    assert list((tmp_path / "data").glob("photos/*/*")) == []
    assert server_client.send(request).status_code == 201


def test_full_disk_gives_a_clear_error_and_keeps_earlier_records(owner, circle_path, context):
    create_story(owner, circle_path, title="Earlier")

    @event.listens_for(context.database.write_engine, "begin")
    def forbid_growth(connection):
        # SQLite raises the value to the current size, and then reports a full disk.
        connection.exec_driver_sql("PRAGMA max_page_count=1")

    story = {"title": "Long", "body": "x" * 50_000, "kind": "memory", "visibility": "circle"}
    response = owner.post(f"{circle_path}/stories", json=story)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list_story_titles(owner, circle_path) == ["Earlier"]
