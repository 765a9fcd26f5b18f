from concurrent.futures import ThreadPoolExecutor

import pytest


@pytest.fixture
def invite(owner, circle_path):
    return owner.post_json(f"{circle_path}/invites")


@pytest.fixture
def invitee(create_user):
    return create_user("invitee")


def accept_invite(user, invite):
    return user.post(f"/invites/{invite['token']}/accept")


def test_invite_url_is_the_public_join_page(invite):
    assert invite["url"] == f"https://rowan.example.com/join/{invite['token']}"
    assert len(invite["token"]) == 32


def test_preview_names_the_circle_and_the_inviter(invitee, invite):
    preview = invitee.get_json(f"/invites/{invite['token']}")

    assert (preview["circle_name"], preview["inviter_name"]) == ("Smiths", "Owner")


def test_invitee_joins_as_contributor(invitee, invite):
    circle = accept_invite(invitee, invite).json()

    assert (circle["role"], circle["member_count"]) == ("contributor", 2)


def test_revoked_invite_is_gone(owner, circle_path, invitee, invite):
    owner.delete(f"{circle_path}/invites/{invite['id']}")

    assert accept_invite(invitee, invite).status_code == 410


def test_revoking_all_invites_empties_the_list(owner, circle_path, invite):
    owner.delete(f"{circle_path}/invites")

    assert owner.get_json(f"{circle_path}/invites") == []


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(335, 200), (336, 410)])
def test_invite_is_valid_for_14_days(invitee, invite, clock, elapsed_hours, expected_status):
    clock.advance(hours=elapsed_hours)

    assert accept_invite(invitee, invite).status_code == expected_status


def test_unknown_token_is_invalid(invitee):
    assert invitee.post("/invites/unknown/accept").json()["code"] == "invite_invalid"


def test_existing_member_keeps_their_role(owner, invite):
    assert accept_invite(owner, invite).json()["role"] == "owner"


def test_simultaneous_accepts_make_one_membership(owner, circle_path, invitee, invite):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(accept_invite, [invitee] * 2, [invite] * 2))

    assert [response.json()["member_count"] for response in responses] == [2, 2]
    assert owner.get_json(f"{circle_path}/invites")[0]["uses"] == 1


def test_accept_past_the_member_limit_is_refused(invitee, invite, monkeypatch):
    monkeypatch.setattr("rowan.services.invites.MAX_MEMBERS_PER_CIRCLE", 1)

    assert accept_invite(invitee, invite).json()["code"] == "too_many_members"


def test_join_page_opens_the_app(client, invite):
    page = client.get(f"/join/{invite['token']}").text

    assert f'href="rowan://join/{invite["token"]}"' in page


def test_join_page_reveals_nothing_about_the_circle(client, invite):
    page = client.get(f"/join/{invite['token']}").text
    page_of_unknown_token = client.get("/join/unknown").text

    assert page.replace(invite["token"], "unknown") == page_of_unknown_token


def test_join_page_follows_the_browser_language(client):
    page = client.get("/join/token", headers={"Accept-Language": "de,ru-RU;q=0.9,en;q=0.8"}).text

    assert "Вас приглашают" in page


def test_join_page_escapes_the_token(client):
    assert "<b>" not in client.get("/join/<b>").text
