"""The production app, and the HTTP server that runs it."""

import gc

import uvicorn
from fastapi import FastAPI

from lunchbell.accounts.challenges import generate_sign_in_code
from lunchbell.app import create_app
from lunchbell.clock import SystemClock
from lunchbell.logs import LOG_CONFIG
from lunchbell.mailer import SmtpMailer
from lunchbell.settings import Settings

# A client sends only its credentials.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS = 10


def create_production_app() -> FastAPI:
    settings = Settings()
    clock = SystemClock()
    app = create_app(settings, clock, SmtpMailer(settings, clock), generate_sign_in_code)
    freeze_startup_objects()
    return app


def freeze_startup_objects() -> None:
    """Keep the garbage collector from scanning every module and route during long responses."""
    gc.collect()
    gc.freeze()


def run_server(app: FastAPI | str, *, host: str, port: int, worker_count: int = 1) -> None:
    """Serve `app`: an instance, or the import path of a factory, which several workers need."""
    uvicorn.run(
        app,
        factory=isinstance(app, str),
        host=host,
        port=port,
        workers=worker_count,
        lifespan="on",
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        # X-Forwarded-For is trusted from FORWARDED_ALLOW_IPS only, which defaults to loopback.
        proxy_headers=True,
        # Events are a few bytes long, and a compressor doubles the memory of an idle socket.
        ws_per_message_deflate=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_SECONDS,
    )
