"""The server's development entry point: `python -m dev`."""

import asyncio
from datetime import datetime
from typing import Annotated

import typer

from dev.app import build_dev_settings, create_dev_app
from dev.clock import RunningClock
from dev.databases import build_database_url, get_database_url
from dev.demo_data import LOGINS, SCHOOL
from dev.startup import prepare_dev_database, prepare_e2e_database
from lunchbell.cli import exit_on_error
from lunchbell.clock import SystemClock
from lunchbell.server import run_server


def serve_demo(
    port: int = 8000,
    e2e: Annotated[
        bool, typer.Option("--e2e", help="Use a separate database, and mount POST /dev/reset.")
    ] = False,
) -> None:
    """Run the server on demo data, with a simulated clock and no email."""
    with exit_on_error():
        if e2e:
            serve_browser_tests(port)
        else:
            serve_development(port)


def serve_development(port: int) -> None:
    settings = build_dev_settings(get_database_url())
    start_time = asyncio.run(prepare_dev_database(settings, SystemClock().get_time()))
    print_instructions(port, start_time)
    # Every interface, so that a phone on the same network can connect.
    run_server(create_dev_app(settings, RunningClock(start_time)), host="0.0.0.0", port=port)


def serve_browser_tests(port: int) -> None:
    settings = build_dev_settings(build_database_url(f"lunchbell_e2e_{port}"))
    snapshot = asyncio.run(prepare_e2e_database(settings))
    app = create_dev_app(settings, RunningClock(SystemClock().get_time()), reset_snapshot=snapshot)
    run_server(app, host="127.0.0.1", port=port)


def print_instructions(port: int, start_time: datetime) -> None:
    typer.echo(f"Lunchbell server: http://localhost:{port}")
    typer.echo(f"Simulated time:   {start_time:%A %Y-%m-%d %H:%M} in {SCHOOL.time_zone}")
    typer.echo(f"Test logins, with the sign-in code {LOGINS.sign_in_code}:")
    for user in LOGINS.users:
        typer.echo(f"  {user.role:<8} {user.email}")


if __name__ == "__main__":
    typer.run(serve_demo)
