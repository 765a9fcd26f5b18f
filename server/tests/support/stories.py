"""Shortcuts that arrange stories and photos through the API."""

from io import BytesIO

from PIL import Image


def create_story(user, circle_path, **fields):
    defaults = {"title": "Apple pie", "body": "Every Sunday.", "kind": "memory"}
    return user.post_json(
        f"{circle_path}/stories", **{**defaults, "visibility": "circle", **fields}
    )


def list_story_titles(user, circle_path, **params):
    return [story["title"] for story in user.get_json(f"{circle_path}/stories", **params)["items"]]


def build_jpeg(size=(60, 40)):
    output = BytesIO()
    Image.new("RGB", size, "red").save(output, "JPEG")
    return output.getvalue()


def post_photo(user, circle_path, content):
    return user.post(f"{circle_path}/photos", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(user, circle_path, size=(60, 40)):
    """Return the ID of an unattached photo."""
    response = post_photo(user, circle_path, build_jpeg(size))
    assert response.status_code == 201, response.text
    return response.json()["id"]


def list_stored_photo_ids(context):
    return {str(photo_id) for photo_id in context.photo_storage.list_photo_ids()}
