from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.openapi.constants import REF_TEMPLATE
from fastapi.telemetry import TelemetryConfig
from pydantic.json_schema import JsonSchemaValue, models_json_schema

from lunchbell import health
from lunchbell.accounts import router as accounts
from lunchbell.accounts.challenges import CodeGenerator
from lunchbell.accounts.sign_in import SignInContext
from lunchbell.body_limit import BodyLimitMiddleware
from lunchbell.cache_control import NoStoreMiddleware
from lunchbell.clock import Clock
from lunchbell.coalesced_query import CoalescedQuery
from lunchbell.database import Database
from lunchbell.error_handler import add_error_handler
from lunchbell.errors import declare_errors
from lunchbell.events.listener import EventListener
from lunchbell.events.router import stream_events
from lunchbell.events.schemas import ServerEvent
from lunchbell.jobs import schedule_jobs
from lunchbell.mailer import Mailer
from lunchbell.menu import router as menu
from lunchbell.menu.cache import MenuCache
from lunchbell.orders import router as orders
from lunchbell.orders import staff_router as staff_orders
from lunchbell.orders.catalog import CatalogCache
from lunchbell.rate_limits import AddressRateLimiter
from lunchbell.reports import router as reports
from lunchbell.schedule import router as schedule
from lunchbell.schedule.availability import build_availability
from lunchbell.settings import Settings

# A smaller response fits in one network packet, so compressing it saves no time.
MIN_COMPRESSED_BYTES = 1400
# OpenTelemetry would record exception messages, which can quote personal data.
DISABLED_TELEMETRY = TelemetryConfig(tracing=False, metrics=False, logs=False, auto_configure=False)


class LunchbellApi(FastAPI):
    def openapi(self) -> JsonSchemaValue:
        """Add the WebSocket's message to the components, because no HTTP route refers to it."""
        document = super().openapi()
        _, schema = models_json_schema([(ServerEvent, "validation")], ref_template=REF_TEMPLATE)
        document["components"]["schemas"].update(schema["$defs"])
        return document


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, code_generator: CodeGenerator
) -> FastAPI:
    app = create_api()
    database = Database(
        settings, statement_timeout_seconds=settings.database_statement_timeout_seconds
    )
    app.state.settings = settings
    app.state.clock = clock
    app.state.database = database
    # Every phone requests these two at once after an event.
    app.state.menu_query = CoalescedQuery(database, MenuCache(settings, clock).get_menu)
    app.state.availability_query = CoalescedQuery(
        database, partial(build_availability, clock=clock, time_zone=settings.school_time_zone)
    )
    app.state.catalog_cache = CatalogCache()
    app.state.event_listener = EventListener(settings)
    app.state.sign_in_context = SignInContext(settings, database, clock, mailer, code_generator)
    app.state.sign_in_email_limiter = AddressRateLimiter(
        accounts.SIGN_IN_EMAIL_RATE_LIMIT, name="sign-in emails"
    )
    app.state.guest_order_limiter = AddressRateLimiter(
        settings.guest_order_rate_limit, name="guest orders"
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=4)
    return app


def create_api() -> FastAPI:
    """Declare the routes alone, which is enough to generate the OpenAPI document."""
    app = LunchbellApi(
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
        telemetry=DISABLED_TELEMETRY,
    )
    add_error_handler(app)
    # Routers are tried in order, so the most requested come first.
    for module in (orders, staff_orders, menu, schedule, health, accounts, reports):
        app.include_router(module.router)
    # Starlette's own route, because FastAPI's holds dependency state for each open socket.
    app.router.add_websocket_route("/events", stream_events)
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    # Without the requests' statement timeout, which a large backlog would exceed on every run.
    job_database = Database(state.settings)
    async with state.event_listener.run_in_background():
        with schedule_jobs(job_database, state.clock, state.settings.school_time_zone):
            yield
    await job_database.close_connections()
    await state.database.close_connections()
