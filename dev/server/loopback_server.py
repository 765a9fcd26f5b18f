"""Serves an ASGI app on the loopback interface from a background thread."""

import socket
import threading
from typing import Self

import uvicorn
from starlette.types import ASGIApp

from dev.server.smtp_sink import LOOPBACK_HOST, find_free_port


class LoopbackServer:
    """Use as a context manager. `stop` simulates an outage, and `start` ends it."""

    def __init__(self, app: ASGIApp, port: int | None = None) -> None:
        self.port = port or find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self._config = uvicorn.Config(app, log_config=None, access_log=False, lifespan="off")
        self._running: tuple[uvicorn.Server, threading.Thread] | None = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()

    def start(self) -> None:
        # The socket listens before the thread starts, so clients can connect at once.
        listener = socket.create_server((LOOPBACK_HOST, self.port))
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = uvicorn.Server(self._config)
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        self._running = (server, thread)

    def stop(self) -> None:
        if self._running is not None:
            server, thread = self._running
            server.should_exit = True
            thread.join()
            self._running = None
