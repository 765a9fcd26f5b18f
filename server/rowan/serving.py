import gc
import logging
import signal

import uvicorn
from fastapi import FastAPI

from rowan.context import AppContext
from rowan.jobs.scheduler import run_background_jobs

ALLOCATIONS_PER_COLLECTION = 25_000


def configure_logging(level: int) -> None:
    logging.basicConfig(level=level, format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # At INFO, httpx logs request URLs, which contain the Telegram bot token.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def configure_garbage_collector() -> None:
    """Call after start-up. With the defaults, collections take a fifth of a large list's time."""
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)


def serve_app(app: FastAPI, context: AppContext, host: str, port: int) -> None:
    """Serve `app` and run the background jobs until SIGINT or SIGTERM."""
    configure_garbage_collector()
    # Uvicorn re-raises the signal after its own shutdown. SIGTERM's default action would then end
    # the process before the jobs have stopped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with run_background_jobs(context):
        uvicorn.run(
            app,
            host=host,
            port=port,
            log_config=None,
            access_log=False,
            server_header=False,
            forwarded_allow_ips=context.settings.trusted_proxies,
        )
