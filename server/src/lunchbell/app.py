from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from lunchbell import health
from lunchbell.accounts import router as accounts
from lunchbell.clock import Clock
from lunchbell.database import Database
from lunchbell.error_handler import add_error_handler
from lunchbell.errors import declare_errors
from lunchbell.events import router as events
from lunchbell.menu import router as menu
from lunchbell.orders import router as orders
from lunchbell.rate_limits import AddressRateLimiter
from lunchbell.reports import router as reports
from lunchbell.schedule import router as schedule
from lunchbell.settings import Settings


def create_app(settings: Settings, clock: Clock) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.database = Database(settings)
    app.state.guest_order_limiter = AddressRateLimiter(
        settings.guest_order_rate_limit, name="guest orders"
    )
    return app


def create_api() -> FastAPI:
    """Declare the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Lunchbell",
        version=version("lunchbell"),
        lifespan=manage_lifespan,
        responses=declare_errors(413, 422, 503),
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        redirect_slashes=False,
        # Both documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handler(app)
    for module in (health, accounts, menu, schedule, orders, reports, events):
        app.include_router(module.router)
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.database.close_connections()
