"""Shortcuts for the import routes."""

from pathlib import Path

# David and Helen, married, with a daughter Anna; David's sibling has no first name.
FAMILY_GEDCOM = (Path(__file__).parents[1] / "data" / "family.ged").read_text(encoding="utf-8")


def upload_file(user, circle_path, text, **params):
    return user.post(f"{circle_path}/imports", files={"file": text.encode()}, params=params)


def preview_file(user, circle_path, text=FAMILY_GEDCOM, **params):
    response = upload_file(user, circle_path, text, **params)
    assert response.status_code == 201, response.text
    return response.json()


def commit_preview(user, circle_path, preview, **body):
    return user.post_json(f"{circle_path}/imports/{preview['id']}/commit", **body)


def import_file(user, circle_path, text=FAMILY_GEDCOM):
    return commit_preview(user, circle_path, preview_file(user, circle_path, text))


def get_people_by_first_name(user, circle_path):
    return {person["first_name"]: person for person in user.get_json(f"{circle_path}/people")}


def list_january_labels(user, circle_path):
    occurrences = user.get_json(
        f"{circle_path}/occurrences", from_date="2027-01-11", to_date="2027-01-31"
    )
    return [occurrence["label"] for occurrence in occurrences if occurrence["event_id"]]


def list_relations(user, circle_path):
    """Return sorted (from, type, qualifier, to) tuples, with "?" for a placeholder."""
    names = {
        person["id"]: person["first_name"] for person in user.get_json(f"{circle_path}/people")
    }
    return sorted(
        (
            names.get(relation["from_person"], "?"),
            relation["type"],
            relation["qualifier"],
            names.get(relation["to_person"], "?"),
        )
        for relation in user.get_json(f"{circle_path}/relations")
    )
