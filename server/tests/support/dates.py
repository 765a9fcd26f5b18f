"""Shortcuts that arrange and read dates through the API."""


def build_event_payload(**fields):
    defaults = {
        "kind": "event",
        "title": "Picnic",
        "rule_type": "fixed",
        "rule": {"month": 5, "day": 1},
    }
    return {**defaults, **fields}


def create_event(user, circle_path, **fields):
    return user.post_json(f"{circle_path}/dates", **build_event_payload(**fields))


def list_occurrences(user, circle_path, from_date="2027-01-01", to_date="2027-12-31"):
    return user.get_json(f"{circle_path}/occurrences", from_date=from_date, to_date=to_date)


def list_dates_and_labels(user, circle_path, **bounds):
    return [(item["date"], item["label"]) for item in list_occurrences(user, circle_path, **bounds)]
