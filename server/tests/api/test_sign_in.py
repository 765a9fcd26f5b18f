import re

import pytest
from sqlalchemy import select

from rowan.models.user import SignInCode
from tests.support.api_user import get_field_errors

EMAIL = "anna@example.com"


@pytest.fixture
def request_code(client, smtp_sink):
    def request(email=EMAIL, **fields):
        response = client.post("/auth/request", json={"email": email, **fields})
        assert response.status_code == 204, response.text
        return re.search(r"\d{6}", smtp_sink.messages[-1].text).group()

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_emailed_code_gives_a_working_token(client, request_code):
    token = verify_code(client, request_code()).json()["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["email"], user["display_name"]) == (EMAIL, None)


def test_addresses_compare_case_insensitively(client, request_code, create_user):
    existing_user = create_user("anna")

    response = verify_code(client, request_code("Anna@Example.com"), "ANNA@example.com")

    assert response.json()["user"]["id"] == existing_user.id


def test_new_user_gets_the_language_of_the_request(client, request_code):
    response = verify_code(client, request_code(locale="ru"))

    assert response.json()["user"]["locale"] == "ru"


def test_code_is_not_stored_in_plain_text(request_code, context):
    code = request_code()

    with context.database.begin_read() as session:
        code_hash = session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


def test_wrong_code_is_refused(client, request_code):
    response = verify_code(client, build_wrong_code(request_code()))

    assert get_field_errors(response) == {"code": "code_wrong"}


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert get_field_errors(verify_code(client, code)) == {"code": "code_expired"}


def test_code_expires_after_10_minutes(client, request_code, clock):
    code = request_code()
    clock.advance(minutes=10)

    assert get_field_errors(verify_code(client, code)) == {"code": "code_expired"}


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(client, build_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_resend_within_30_seconds_is_rate_limited(client, request_code, clock):
    request_code()
    clock.advance(seconds=20)

    response = client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "10")


def test_sixth_code_in_an_hour_is_rate_limited(client, request_code, clock):
    for _ in range(5):
        request_code()
        clock.advance(minutes=1)

    assert client.post("/auth/request", json={"email": EMAIL}).status_code == 429


def test_client_address_is_rate_limited_across_emails(client, request_code, monkeypatch):
    monkeypatch.setattr("rowan.services.sign_in.MAX_CODES_PER_CLIENT", 1)
    request_code()

    assert client.post("/auth/request", json={"email": "ben@example.com"}).status_code == 429


def test_smtp_outage_gives_a_clear_error(client, smtp_sink):
    smtp_sink.stop()

    response = client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


def test_unsent_code_does_not_count_towards_the_rate_limit(client, smtp_sink):
    smtp_sink.stop()
    client.post("/auth/request", json={"email": EMAIL})
    smtp_sink.start()

    assert client.post("/auth/request", json={"email": EMAIL}).status_code == 204


def test_address_rejected_by_the_mail_server_is_a_field_error(client, smtp_sink):
    smtp_sink.refusals[EMAIL] = "550 5.1.1 User unknown"

    response = client.post("/auth/request", json={"email": EMAIL})

    assert get_field_errors(response) == {"email": "email_rejected"}


def test_sign_out_revokes_only_that_session(create_user):
    phone, tablet = create_user("anna"), create_user("anna")

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_session_expires(owner, clock):
    clock.advance(days=730)

    assert owner.get("/me").status_code == 401


def test_malformed_token_is_unauthorized(client):
    assert client.get("/me", headers={"Authorization": "Bearer abc"}).status_code == 401
