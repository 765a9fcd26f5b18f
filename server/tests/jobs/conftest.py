import pytest
from pydantic import HttpUrl, SecretStr

from dev.server.fake_telegram import BOT_TOKEN, FakeTelegram


@pytest.fixture
def fake_telegram(settings):
    """Changes `settings`, so a module requests it through `pytestmark`, before the app is built."""
    with FakeTelegram() as server:
        settings.telegram_api_url = HttpUrl(server.url)
        settings.telegram_bot_token = SecretStr(BOT_TOKEN)
        yield server
