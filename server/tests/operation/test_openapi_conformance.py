"""A short seeded Schemathesis run: no 5xx, and every response matches the OpenAPI document."""

import subprocess
import sys
from pathlib import Path

from tests.support.stories import build_jpeg

CHECKS = "not_a_server_error,status_code_conformance,response_schema_conformance"
# These would end the session or the circle that the other operations need.
EXCLUDED_OPERATIONS = ["sign_out", "delete_me", "delete_circle"]


def create_path_records(client, circle_path):
    """Return real values for path parameters, so that requests get past the 404."""

    def create(resource, **body):
        return client.post(f"{circle_path}/{resource}", **body).raise_for_status().json()["id"]

    person_id, child_id = (create("people", json={"first_name": name}) for name in ("Rose", "Leo"))
    link = {"from_person": person_id, "to_person": child_id, "type": "parent", "qualifier": "step"}
    date = {
        "kind": "event",
        "title": "Picnic",
        "rule_type": "fixed",
        "rule": {"month": 5, "day": 1},
    }
    story = {"title": "Pie", "body": "", "kind": "memory", "visibility": "circle"}
    return {
        "circle_id": circle_path.removeprefix("/circles/"),
        "person_id": person_id,
        "relation_id": create("relations", json=link),
        "event_id": create("dates", json=date),
        "story_id": create("stories", json=story),
        "photo_id": create("photos", files={"file": build_jpeg()}),
    }


def test_generated_requests_get_documented_responses(
    server, server_client, server_circle_path, tmp_path
):
    path_values = create_path_records(server_client, server_circle_path)
    parameter_lines = [f'"path.{name}" = "{value}"' for name, value in path_values.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *parameter_lines]))

    result = subprocess.run(
        [
            Path(sys.executable).with_name("schemathesis"),
            "run",
            f"{server.url}/openapi.json",
            f"--header=Authorization: {server_client.headers['Authorization']}",
            f"--checks={CHECKS}",
            *(f"--exclude-operation-id={operation}" for operation in EXCLUDED_OPERATIONS),
            "--phases=fuzzing",
            "--max-examples=10",
            "--seed=1",
            "--suppress-health-check=all",
            "--request-timeout=120",
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
