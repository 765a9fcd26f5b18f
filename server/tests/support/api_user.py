"""A signed-in HTTP client, with shortcuts that arrange test data through the API."""

from fastapi.testclient import TestClient


def build_date(year=None, month=None, day=None, precision="day"):
    return {"precision": precision, "year": year, "month": month, "day": day}


def get_field_errors(response):
    """Return {field: code} of a 422 response."""
    assert response.status_code == 422, response.text
    return response.json()["field_errors"]


class ApiUser(TestClient):
    def __init__(self, app, sign_in_result):
        super().__init__(app, headers={"Authorization": f"Bearer {sign_in_result.token}"})
        self.id = str(sign_in_result.user.id)
        self.email = sign_in_result.user.email

    def get_json(self, path, **params):
        response = self.get(path, params=params or None)
        assert response.status_code == 200, response.text
        return response.json()

    def post_json(self, path, **body):
        response = self.post(path, json=body)
        assert response.is_success, response.text
        return response.json()

    def create_circle(self, name="Smiths", circle_type="family"):
        """Return the circle's path, /circles/<id>."""
        return "/circles/" + self.post_json("/circles", name=name, type=circle_type)["id"]

    def create_person(self, circle_path, first_name="Rose", **fields):
        return self.post_json(f"{circle_path}/people", first_name=first_name, **fields)
