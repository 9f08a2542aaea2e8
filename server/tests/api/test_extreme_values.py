"""Puts one extreme value at a time into requests that are otherwise valid.

Generated requests rarely name rows that exist, so these reach code that Schemathesis does not.
"""

from dataclasses import replace

import pytest

from lunchbell.accounts.models import Role
from tests.api.routes import ROUTES

EXTREME_QUERY_VALUES = ["a\0b", 2**31, -(2**63), 10**40, "0001-01-01", "9999-12-31", ""]
EXTREME_JSON_VALUES = [
    "\ud800",
    *EXTREME_QUERY_VALUES,
    "23:59:59.999999",
    "12:00+14:00",
    float("inf"),
    None,
]


def generate_mutations(value, replacements):
    """Yield copies of `value` that each have one leaf replaced by one of `replacements`."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: new} for new in generate_mutations(child, replacements))
    elif isinstance(value, list):
        yield from ([new] for new in generate_mutations(value[0], replacements))
    else:
        yield from replacements


def generate_requests(route):
    for body in generate_mutations(route.json or {}, EXTREME_JSON_VALUES):
        yield replace(route, json=body)
    for params in generate_mutations(route.params or {}, EXTREME_QUERY_VALUES):
        yield replace(route, params=params)


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.json or route.params], ids=str
)
async def test_extreme_value_causes_no_server_error(create_client, call_route, route):
    for request in generate_requests(route):
        # A new account each time, so that the order limit never answers first.
        client = await create_client(Role.MANAGER)

        response = await call_route(client, request)

        assert not response.is_server_error, repr(request)
