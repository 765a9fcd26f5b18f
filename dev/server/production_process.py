"""Runs the installed `rowan` command in child processes, for tests and benchmarks."""

import os
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx

from dev.server.control_routes import sign_in_without_code
from dev.server.smtp_sink import LOOPBACK_HOST, SmtpSink, find_free_port
from rowan.clock import SystemClock
from rowan.context import AppContext, create_context
from rowan.settings import Settings

START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
ROWAN_EXECUTABLE = Path(sys.executable).with_name("rowan")


class ProductionProcess:
    """Use as a context manager, which starts and stops `rowan serve`."""

    def __init__(
        self, data_directory: Path, smtp_sink: SmtpSink, executable: Path = ROWAN_EXECUTABLE
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.log_path = data_directory.with_name(f"{data_directory.name}.log")
        self._executable = executable
        self._setting_values = {
            "data_directory": str(data_directory),
            "secret_key": "k" * 32,
            "public_url": self.url,
            "email_from": "Rowan <rowan@example.com>",
            "smtp_host": smtp_sink.host,
            "smtp_port": str(smtp_sink.port),
            "smtp_security": "none",
        }
        self.environment = {
            **{name: value for name, value in os.environ.items() if not name.startswith("ROWAN_")},
            **{f"ROWAN_{name.upper()}": value for name, value in self._setting_values.items()},
        }

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [self._executable, "serve", "--port", str(self.port)],
                env=self.environment,
                cwd=self.log_path.parent,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        self._wait_until_healthy()

    def stop(self) -> int:
        """Send SIGTERM and return the exit code."""
        self.process.terminate()
        return self.process.wait()

    def kill(self) -> None:
        self.process.kill()
        self.process.wait()

    def run_command(self, *arguments: str | Path) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [self._executable, *arguments], env=self.environment, capture_output=True, text=True
        )

    def open_context(self) -> AppContext:
        """Open the server's data in this process. The caller closes its database."""
        return create_context(Settings.model_validate(self._setting_values), SystemClock())

    def create_client(self, email: str) -> httpx.Client:
        context = self.open_context()
        token = sign_in_without_code(context, email).token
        context.database.close()
        return httpx.Client(
            base_url=self.url,
            headers={"Authorization": f"Bearer {token}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def _wait_until_healthy(self) -> None:
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self.process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                httpx.get(f"{self.url}/health").raise_for_status()
                return
            time.sleep(POLL_INTERVAL_SECONDS)
        self.kill()
        raise RuntimeError(f"rowan serve did not start:\n{self.log_path.read_text()}")
