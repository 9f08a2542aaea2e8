import pytest

from tests.helpers import get_invalid_fields, get_status_and_code

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_is_not_found(client):
    response = await client.get("/unknown")

    assert get_status_and_code(response) == (404, "not_found")


async def test_unsupported_method_names_allowed_one(client):
    response = await client.delete("/availability")

    assert get_status_and_code(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b"[" * 10_000, b"9" * 5_000],
    ids=lambda content: repr(content[:4]),
)
async def test_malformed_body_is_an_invalid_request(client, content):
    response = await client.post("/orders", content=content, headers=JSON_HEADERS)

    assert "body" in get_invalid_fields(response)


async def test_lone_surrogate_is_an_invalid_request(client):
    response = await client.post(
        "/orders", content=rb'{"specialRequest": "\ud800"}', headers=JSON_HEADERS
    )

    assert "specialRequest" in get_invalid_fields(response)
