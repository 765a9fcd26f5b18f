import pytest

from dev.server.fake_telegram import FakeTelegram


@pytest.fixture
def fake_telegram():
    with FakeTelegram() as server:
        yield server
