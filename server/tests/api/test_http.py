import logging

from rowan.domain.limits import MAX_BODY_BYTES


def test_unchanged_list_costs_a_304(owner, circle_path):
    etag = owner.get(f"{circle_path}/people").headers["ETag"]

    response = owner.get(f"{circle_path}/people", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_list_is_sent_again(owner, circle_path):
    etag = owner.get(f"{circle_path}/people").headers["ETag"]
    owner.create_person(circle_path)

    response = owner.get(f"{circle_path}/people", headers={"If-None-Match": etag})

    assert len(response.json()) == 1


def test_large_list_is_compressed(client):
    assert client.get("/reference/countries").headers["Content-Encoding"] == "gzip"


def test_responses_are_not_stored_by_http_caches(owner):
    assert owner.get("/me").headers["Cache-Control"] == "no-store"


def test_oversized_body_gets_an_error_that_names_the_limit(owner):
    response = owner.post("/circles", content=b" " * (MAX_BODY_BYTES + 1))

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "The body exceeds 1 MB.",
        "field_errors": {},
    }


def test_unknown_path_has_the_common_error_shape(client):
    assert client.get("/nothing").json()["code"] == "not_found"


def test_access_log_records_the_route_template_without_the_token(owner, caplog):
    with caplog.at_level(logging.INFO, logger="rowan.access"):
        owner.post("/invites/secret-token/accept")

    [line] = [record.getMessage() for record in caplog.records if record.name == "rowan.access"]
    assert line.startswith("POST /invites/{token}/accept 404")


def test_access_log_records_the_prefix_of_a_route(owner, circle_path, caplog):
    with caplog.at_level(logging.INFO, logger="rowan.access"):
        owner.get(f"{circle_path}/people")

    assert "GET /circles/{circle_id}/people 200" in caplog.text
