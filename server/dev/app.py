"""The production app with development's clock, mailer, sign-in code and routes."""

from fastapi import APIRouter, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime, SecretStr

from dev.clock import FakeClock
from dev.databases import Snapshot, restore_snapshot
from dev.demo_data import LOGINS, SCHOOL
from dev.mailer import ConsoleMailer
from dev.seed.datasets import Dataset, seed_dataset
from lunchbell.app import create_app
from lunchbell.dependencies import get_school_time
from lunchbell.schemas import ApiModel
from lunchbell.settings import Settings

clock_router = APIRouter()
reset_router = APIRouter()


class ClockUpdate(ApiModel):
    now: AwareDatetime


class ResetRequest(ClockUpdate):
    dataset: Dataset


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("a-secret-key-that-only-development-uses"),
        school_name=SCHOOL.name,
        school_email_domain=SCHOOL.email_domain,
        school_time_zone=SCHOOL.time_zone,
        # Required settings, which ConsoleMailer does not use.
        smtp_host="smtp.invalid",
        smtp_port=587,
        smtp_from=f"cafeteria@{SCHOOL.email_domain}",
    )


def create_dev_app(
    settings: Settings, clock: FakeClock, *, reset_snapshot: Snapshot | None = None
) -> FastAPI:
    """With a `reset_snapshot` of the newly migrated database, also mount `POST /dev/reset`."""
    app = create_app(settings, clock, ConsoleMailer(), lambda: LOGINS.sign_in_code)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After"],
    )
    app.include_router(clock_router)
    if reset_snapshot is not None:
        app.state.reset_snapshot = reset_snapshot
        app.include_router(reset_router)
    return app


@clock_router.post("/dev/clock", status_code=204)
async def set_clock(body: ClockUpdate, request: Request) -> None:
    request.app.state.clock.set_time(body.now)


@reset_router.post("/dev/reset", status_code=204)
async def reset_server(body: ResetRequest, request: Request) -> None:
    state = request.app.state
    state.clock.set_time(body.now)
    await state.guest_order_limiter.reset_counts()
    await state.sign_in_email_limiter.reset_counts()
    await restore_snapshot(state.database, state.reset_snapshot)
    async with state.database.begin_transaction() as session:
        await seed_dataset(session, body.dataset, await get_school_time(request))
