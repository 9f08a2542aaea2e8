from datetime import date, datetime

import asyncpg
import pytest
from sqlalchemy import delete, make_url

from dev.databases import capture_snapshot, create_temporary_database, execute_maintenance_statement
from dev.startup import exit_on_database_error, prepare_dev_database
from lunchbell.database import open_connection
from lunchbell.menu.models import MenuItem, WeeklySpecial
from lunchbell.orders.models import Order
from tests.factories import build_settings
from tests.helpers import list_rows

WEDNESDAY_NIGHT = datetime.fromisoformat("2027-01-13T23:00:00-08:00")
NEXT_MONDAY = datetime.fromisoformat("2027-01-18T03:00:00-08:00")

pytestmark = pytest.mark.usefixtures("database")


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(
    ("real_time", "expected_time"),
    [
        ("2027-01-13T03:00:00-08:00", "2027-01-13T06:45:00-08:00"),
        ("2027-01-13T23:00:00-08:00", "2027-01-13T06:45:00-08:00"),
        ("2027-01-17T12:00:00-08:00", "2027-01-15T06:45:00-08:00"),
    ],
)
async def test_clock_starts_on_morning_of_latest_school_day(settings, real_time, expected_time):
    start_time = await prepare_dev_database(settings, datetime.fromisoformat(real_time))

    assert start_time.isoformat() == expected_time


@pytest.mark.usefixtures("student")
async def test_clock_starts_after_newest_order(settings, factory, pizza):
    await factory.create_order(pizza)

    start_time = await prepare_dev_database(settings, WEDNESDAY_NIGHT)

    assert start_time.isoformat() == "2027-01-13T07:00:01-08:00"


async def test_missing_database_is_created_and_seeded():
    async with create_temporary_database("lunchbell_test") as url:
        await execute_maintenance_statement(f"DROP DATABASE {make_url(url).database}")
        settings = build_settings(database_url=url)

        await prepare_dev_database(settings, WEDNESDAY_NIGHT)

        connection = await open_connection(settings)
        user_count = await connection.fetchval("SELECT count(*) FROM users")
        await connection.close()
    assert user_count == 3


async def test_restart_on_same_day_changes_nothing(settings, database):
    await prepare_dev_database(settings, WEDNESDAY_NIGHT)
    expected_snapshot = await capture_snapshot(database)

    await prepare_dev_database(settings, WEDNESDAY_NIGHT)

    assert await capture_snapshot(database) == expected_snapshot


async def test_new_week_gets_specials_and_orders_of_remaining_items(settings, database):
    await prepare_dev_database(settings, WEDNESDAY_NIGHT)
    async with database.begin_transaction() as session:
        await session.execute(delete(MenuItem).where(MenuItem.name.in_(["Milk", "Miso Ramen"])))

    await prepare_dev_database(settings, NEXT_MONDAY)

    assert max(await list_rows(database, WeeklySpecial.week_start)) == date(2027, 1, 18)
    assert max(await list_rows(database, Order.service_date)) == date(2027, 1, 18)


@pytest.mark.parametrize(
    ("error", "expected_advice"),
    [
        (ConnectionRefusedError("refused"), "Start PostgreSQL"),
        (asyncpg.InvalidAuthorizationSpecificationError("no such role"), "createuser"),
        (asyncpg.InsufficientPrivilegeError("permission denied"), "CREATEDB"),
    ],
)
def test_database_error_names_setting_and_fix(error, expected_advice):
    with (
        pytest.raises(SystemExit, match=f"DATABASE_URL.*{expected_advice}"),
        exit_on_database_error("postgresql:///lunchbell_dev"),
    ):
        raise error


@pytest.mark.parametrize(
    "url", ["postgresql://pat:hunter2@db.invalid/dev", "postgresql:///dev?password=hunter2"]
)
def test_database_error_hides_password(url):
    with pytest.raises(SystemExit) as failure, exit_on_database_error(url):
        raise ConnectionRefusedError

    assert "hunter2" not in str(failure.value)
