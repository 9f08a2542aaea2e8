from contextlib import AsyncExitStack
from uuid import uuid4

import hypothesis
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from dev.clock import FakeClock
from dev.databases import capture_snapshot, create_temporary_database, restore_snapshot
from lunchbell.accounts.models import Role
from lunchbell.accounts.sessions import create_session_token
from lunchbell.app import create_app
from lunchbell.database import Database
from lunchbell.migrations.runner import migrate_database
from tests.factories import Factory, build_settings
from tests.fakes import RecordingMailer, create_sequential_code_generator

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("lunchbell_test") as url:
        yield url


@pytest.fixture(scope="session")
async def migrated_database(database_url):
    database = Database(build_settings(database_url=database_url, database_pool_size=3))
    await migrate_database(database)
    yield database
    await database.close_connections()


@pytest.fixture(scope="session")
async def initial_snapshot(migrated_database):
    return await capture_snapshot(migrated_database)


@pytest.fixture
async def database(migrated_database, initial_snapshot):
    """The database as the migrations leave it, through a pool separate from the app's."""
    await restore_snapshot(migrated_database, initial_snapshot)
    return migrated_database


@pytest.fixture
def settings(database_url):
    return build_settings(database_url=database_url)


@pytest.fixture
def clock():
    """A Wednesday morning, when all three meal periods are open."""
    return FakeClock("2027-01-13T07:00:00-08:00")


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
async def app(database, settings, clock, mailer):
    app = create_app(settings, clock, mailer, create_sequential_code_generator())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def create_token(database, settings, clock):
    async def create_token(user):
        async with database.begin_transaction() as session:
            return await create_session_token(
                session, user_id=user.id, now=clock.get_time(), secret_key=settings.secret_key
            )

    return create_token


@pytest.fixture
async def create_client(app, factory, create_token):
    """Creates a client on a new device: a guest's, that of `user`, or a new user's with `role`."""
    async with AsyncExitStack() as exit_stack:

        async def create_client(role=None, *, user=None):
            headers = {"X-Device-Id": str(uuid4())}
            if role:
                user = await factory.create_user(role=role)
            if user:
                headers["Authorization"] = f"Bearer {await create_token(user)}"
            client = AsyncClient(
                transport=ASGITransport(app), base_url="http://localhost", headers=headers
            )
            return await exit_stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def client(create_client):
    """A guest's client."""
    return await create_client()


@pytest.fixture
async def student(factory):
    return await factory.create_user(email="maya@westview.example")


@pytest.fixture
async def student_client(create_client, student):
    return await create_client(user=student)


@pytest.fixture
async def other_student_client(create_client):
    return await create_client(Role.STUDENT)


@pytest.fixture
async def staff_client(create_client):
    return await create_client(Role.STAFF)


@pytest.fixture
async def manager_client(create_client):
    return await create_client(Role.MANAGER)


@pytest.fixture
def factory(database, clock):
    return Factory(database, clock)


@pytest.fixture
async def pizza(factory):
    return await factory.create_menu_item(name="Pepperoni Slice", price_cents=350)


@pytest.fixture
def executed_statements(app):
    statements = []

    @event.listens_for(app.state.database.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    return statements
