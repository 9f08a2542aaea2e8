import asyncio

import pytest
from typer.testing import CliRunner

from dev.databases import build_database_url, create_temporary_database
from lunchbell import cli
from lunchbell.accounts.models import SignInChallenge, User
from lunchbell.database import open_connection
from tests.accounts.helpers import EMAIL, get_account, register_account, verify_code
from tests.factories import build_settings
from tests.helpers import list_rows

CREATE_MANAGER = ("create-manager", "Dana@Caterer.example", "Dana", "Brooks")


@pytest.fixture
def run_command(database, environment, clock, monkeypatch):
    monkeypatch.setattr(cli, "SystemClock", lambda: clock)

    async def run_command(*arguments, **variables):
        # In a thread, because a command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke,
            cli.app,
            arguments,
            env=environment | variables,
            catch_exceptions=False,
        )

    return run_command


@pytest.fixture
async def empty_database_url():
    async with create_temporary_database("lunchbell_test") as url:
        yield url


def get_failure_output(result):
    assert result.exit_code == 1
    return result.output


async def test_migrate_prepares_empty_database(run_command, empty_database_url):
    await run_command("migrate", DATABASE_URL=empty_database_url)

    result = await run_command(*CREATE_MANAGER, DATABASE_URL=empty_database_url)

    assert result.exit_code == 0


@pytest.mark.parametrize("arguments", [("serve",), CREATE_MANAGER, ("create-sign-in-code", EMAIL)])
async def test_command_before_migration_says_to_migrate(run_command, empty_database_url, arguments):
    result = await run_command(*arguments, DATABASE_URL=empty_database_url)

    assert "lunchbell migrate" in get_failure_output(result)


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("CREATE TABLE users ()", 'relation "users" already exists'),
        ("CREATE TABLE alembic_version AS SELECT 'later' AS version_num", "another release"),
    ],
)
async def test_failed_migration_names_its_cause(
    run_command, empty_database_url, statement, expected_message
):
    connection = await open_connection(build_settings(database_url=empty_database_url))
    await connection.execute(statement)
    await connection.close()

    result = await run_command("migrate", DATABASE_URL=empty_database_url)

    assert expected_message in get_failure_output(result)


async def test_missing_database_is_reported(run_command, caplog):
    result = await run_command("migrate", DATABASE_URL=build_database_url("lunchbell_missing"))

    assert "unavailable" in get_failure_output(result)
    assert "DATABASE_URL" in caplog.text


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", None),
        ("SECRET_KEY", None),
        ("SECRET_KEY", "x" * 31),
        ("SCHOOL_NAME", ""),
        ("SCHOOL_EMAIL_DOMAIN", "@westview.example"),
        ("SCHOOL_TIME_ZONE", "Pacific Time"),
        ("SMTP_PORT", "smtp"),
        ("SMTP_FROM", "Cafeteria"),
        ("SMTP_SECURITY", "ssl"),
        ("GUEST_ORDER_RATE_LIMIT", "many"),
    ],
)
async def test_serve_names_missing_or_invalid_setting(run_command, name, value):
    result = await run_command("serve", **{name: value})

    assert get_failure_output(result).startswith(f"{name}: ")


async def test_create_manager_creates_account(run_command, database):
    await run_command(*CREATE_MANAGER)

    [user] = await list_rows(database, User)
    assert (user.email, user.last_name, user.role) == ("dana@caterer.example", "Brooks", "manager")


async def test_create_manager_promotes_existing_account(run_command, student_client):
    await run_command("create-manager", EMAIL, "Maya", "Núñez")

    assert (await get_account(student_client))["role"] == "manager"


async def test_create_manager_names_invalid_argument(run_command):
    result = await run_command("create-manager", EMAIL, "R2D2", "Brooks")

    assert get_failure_output(result).startswith("FIRST_NAME: ")


async def test_printed_code_signs_in_after_lockout(run_command, client, student, factory, clock):
    now = clock.get_time()
    await factory.insert_row(
        SignInChallenge(
            email=student.email, code_failure_count=5, failure_times=[now] * 20, updated_at=now
        )
    )

    result = await run_command("create-sign-in-code", student.email)

    assert (await verify_code(client, result.output)).status_code == 200


async def test_printed_code_completes_pending_registration(run_command, client):
    await register_account(client, firstName="Zoë")

    result = await run_command("create-sign-in-code", EMAIL)

    assert (await verify_code(client, result.output)).json()["user"]["firstName"] == "Zoë"


async def test_no_code_is_printed_for_unknown_email(run_command):
    result = await run_command("create-sign-in-code", EMAIL)

    assert "No account" in get_failure_output(result)
