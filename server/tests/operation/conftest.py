import pytest

from dev.server.production_process import ProductionProcess


@pytest.fixture
def server(tmp_path, smtp_sink):
    """A running `rowan serve`, on the system clock."""
    with ProductionProcess(tmp_path / "data", smtp_sink) as process:
        yield process
