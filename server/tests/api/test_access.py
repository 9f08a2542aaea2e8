import re

import pytest
from fastapi.routing import iter_route_contexts

from lunchbell.accounts.models import Role
from lunchbell.app import create_api
from tests.api.routes import CALLERS, ROUTES

ROLES_BY_CALLER = {
    "guest": None,
    "other_student": Role.STUDENT,
    "staff": Role.STAFF,
    "manager": Role.MANAGER,
}
# Anyone may connect. The tests in tests/events cover who receives which event.
WEBSOCKET_ROUTES = {"WS /events"}


def mask_parameters(route):
    return re.sub(r"\$\w+|\{[^}]+\}", "*", route)


def test_every_route_has_an_entry():
    declared_routes = {
        mask_parameters(f"{method} {route.path}")
        for route in iter_route_contexts(create_api().routes)
        for method in route.methods or ["WS"]
    }

    assert declared_routes == {mask_parameters(str(route)) for route in ROUTES} | WEBSOCKET_ROUTES


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_route_succeeds_only_for_the_callers_that_its_policy_allows(
    create_client, student, call_route, route, caller
):
    if caller == "student":
        client = await create_client(user=student)
    else:
        client = await create_client(ROLES_BY_CALLER[caller])

    response = await call_route(client, route)

    error_status = None if response.is_success else response.status_code
    assert error_status == route.policy.get(caller), response.text
