from uuid import UUID

from rowan.services.app_links import build_app_link

CIRCLE_ID = UUID("11111111-1111-4111-8111-111111111111")


def test_page_links_to_the_screen_in_the_app(client, settings):
    response = client.get(build_app_link(settings, CIRCLE_ID, "/story/42"))

    assert f'href="rowan://open?circleId={CIRCLE_ID}&amp;path=%2Fstory%2F42"' in response.text


def test_markup_in_the_path_stays_text(client, settings):
    response = client.get(build_app_link(settings, CIRCLE_ID, '/"><b>'))

    assert response.status_code == 200
    assert "<b>" not in response.text
