import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.server.production_process import ProductionProcess
from rowan.backup import BackupError, create_backup, restore_backup
from tests.support.stories import build_jpeg


def add_story_with_photo(client, circle_path):
    photo = client.post(f"{circle_path}/photos", files={"file": build_jpeg()}).json()
    story = {"title": "Pie", "body": "", "kind": "memory", "visibility": "circle"}
    response = client.post(f"{circle_path}/stories", json={**story, "photo_ids": [photo["id"]]})
    return response.raise_for_status().json()["id"]


def test_backup_taken_under_writes_restores_every_story_with_its_photo(
    server, server_client, server_circle_path, smtp_sink, tmp_path
):
    client, circle_path = server_client, server_circle_path
    first_story_id = add_story_with_photo(client, circle_path)
    backup_finished = threading.Event()

    def write_until_backup_finishes():
        while not backup_finished.is_set():
            add_story_with_photo(client, circle_path)

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(write_until_backup_finishes)
        backup_result = server.run_command("backup", tmp_path / "backup")
        backup_finished.set()
    writer.result()
    backup_result.check_returncode()
    restored_server = ProductionProcess(tmp_path / "restored", smtp_sink)
    restored_server.run_command("restore", tmp_path / "backup").check_returncode()

    with restored_server:
        client.base_url = restored_server.url
        stories = client.get("/me/export").json()["circles"][0]["stories"]
        photo_statuses = {
            client.get(f"{circle_path}/photos/{story['photo_ids'][0]}").status_code
            for story in stories
        }
    assert first_story_id in [story["id"] for story in stories]
    assert photo_statuses == {200}


def test_backup_does_not_overwrite_a_directory(context, tmp_path):
    with pytest.raises(BackupError, match="already exists"):
        create_backup(context.settings, tmp_path)


def test_restore_does_not_overwrite_a_database(context, tmp_path):
    create_backup(context.settings, tmp_path / "backup")

    with pytest.raises(BackupError, match="already holds a database"):
        restore_backup(context.settings, tmp_path / "backup")


def test_restore_refuses_a_directory_that_is_not_a_backup(settings, tmp_path):
    with pytest.raises(BackupError, match="is not a backup"):
        restore_backup(settings, tmp_path / "missing")
