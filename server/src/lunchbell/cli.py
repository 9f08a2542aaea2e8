"""The `lunchbell` command."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager, suppress
from typing import Annotated, TypeVar

import typer
from alembic.util import CommandError
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy.exc import DBAPIError

from lunchbell.accounts import members, sign_in
from lunchbell.accounts.challenges import generate_sign_in_code
from lunchbell.accounts.models import Role
from lunchbell.accounts.schemas import SignInCodeRequest, StaffMemberCreate
from lunchbell.clock import SystemClock
from lunchbell.database import Database
from lunchbell.errors import ApiError, DatabaseUnavailableError
from lunchbell.mailer import SmtpMailer
from lunchbell.migrations.runner import is_schema_current, migrate_database
from lunchbell.server import run_server
from lunchbell.settings import DatabaseSettings, Settings

Result = TypeVar("Result")

app = typer.Typer(
    help="Runs and administers the Lunchbell server. Settings are environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@app.command("migrate")
def apply_migrations() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    with exit_on_error():
        run_with_database(DatabaseSettings(), migrate_database)
    typer.echo("The database is up to date.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Run the production server."""
    with exit_on_error():
        settings = Settings()
    # The server outlasts a database outage, so one at start-up does not stop it either.
    with suppress(DatabaseUnavailableError):
        run_with_database(settings, validate_schema)
    typer.echo(f"Starting Lunchbell on {host}, port {port}.")
    run_server("lunchbell.server:create_production_app", host=host, port=port, worker_count=workers)


@app.command()
def create_manager(email: str, first_name: str, last_name: str) -> None:
    """Create a manager, or promote the account that has EMAIL."""

    async def add_manager(database: Database) -> None:
        await validate_schema(database)
        async with database.begin_transaction() as session:
            await members.add_member(
                session,
                member=member,
                school_email_domain=settings.school_email_domain,
                now=SystemClock().get_time(),
            )

    with exit_on_error():
        settings = Settings()
        member = StaffMemberCreate(
            email=email, first_name=first_name, last_name=last_name, role=Role.MANAGER
        )
        run_with_database(settings, add_manager)
    typer.echo(f"{member.email} is a manager, and can log in from the app's Account tab.")


@app.command()
def create_sign_in_code(email: str) -> None:
    """Print a sign-in code for EMAIL and clear its attempt counts, for when mail is blocked."""

    async def create_code(database: Database) -> str:
        await validate_schema(database)
        clock = SystemClock()
        context = sign_in.SignInContext(
            settings, database, clock, SmtpMailer(settings, clock), generate_sign_in_code
        )
        return await sign_in.create_code_without_email(context, email=request.email)

    with exit_on_error():
        settings = Settings()
        request = SignInCodeRequest(email=email)
        typer.echo(run_with_database(settings, create_code))


def run_with_database(
    settings: DatabaseSettings, operation: Callable[[Database], Awaitable[Result]]
) -> Result:
    async def run_operation() -> Result:
        database = Database(settings)
        try:
            return await operation(database)
        finally:
            await database.close_connections()

    return asyncio.run(run_operation())


async def validate_schema(database: Database) -> None:
    if not await is_schema_current(database):
        raise SystemExit("The schema in DATABASE_URL is not this release's. Run: lunchbell migrate")


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Exit with a message, not a traceback, on an error that the operator can correct."""
    try:
        yield
    except ValidationError as error:
        lines = [
            f"{to_snake(str(details['loc'][0])).upper()}: {details['msg']}"
            for details in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from error
    except ApiError as error:
        raise SystemExit(error.body.message) from error
    except DBAPIError as error:
        raise SystemExit(f"DATABASE_URL: {error.orig}") from error
    except CommandError as error:
        raise SystemExit(f"DATABASE_URL was migrated by another release: {error}") from error
