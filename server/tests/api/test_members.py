from tests.support.api_user import get_field_errors


def get_roles(user, circle_path):
    members = user.get_json(f"{circle_path}/members")
    return {member["display_name"]: member["role"] for member in members}


def test_owner_changes_a_role(owner, contributor, circle_path):
    owner.patch(f"{circle_path}/members/{contributor.id}", json={"role": "editor"})

    assert get_roles(owner, circle_path) == {"Owner": "owner", "Contributor": "editor"}


def test_editor_cannot_change_a_role(editor, contributor, circle_path):
    response = editor.patch(f"{circle_path}/members/{contributor.id}", json={"role": "editor"})

    assert response.status_code == 403


def test_role_switch_cannot_make_a_second_owner(owner, editor, circle_path):
    response = owner.patch(f"{circle_path}/members/{editor.id}", json={"role": "owner"})

    assert get_field_errors(response) == {"role": "invalid"}


def test_owner_cannot_demote_themselves(owner, circle_path):
    response = owner.patch(f"{circle_path}/members/{owner.id}", json={"role": "editor"})

    assert response.json()["code"] == "owner_must_transfer"


def test_editor_cannot_remove_another_member(editor, contributor, circle_path):
    assert editor.delete(f"{circle_path}/members/{contributor.id}").status_code == 403


def test_member_leaves(contributor, circle_path):
    contributor.delete(f"{circle_path}/members/{contributor.id}")

    assert contributor.get_json("/circles") == []


def test_owner_cannot_leave_without_transferring(owner, circle_path):
    response = owner.delete(f"{circle_path}/members/{owner.id}")

    assert (response.status_code, response.json()["code"]) == (409, "owner_must_transfer")


def test_transfer_makes_the_previous_owner_an_editor(owner, contributor, circle_path):
    owner.put(f"{circle_path}/owner", json={"user_id": contributor.id})

    assert get_roles(owner, circle_path) == {"Contributor": "owner", "Owner": "editor"}
    assert owner.get_json(circle_path)["owner_id"] == contributor.id


def test_transfer_to_a_non_member_is_refused(owner, circle_path, create_user):
    response = owner.put(f"{circle_path}/owner", json={"user_id": create_user("stranger").id})

    assert get_field_errors(response) == {"user_id": "not_found"}


def test_member_list_holds_no_email_address(owner, contributor, circle_path):
    assert "@" not in contributor.get(f"{circle_path}/members").text
