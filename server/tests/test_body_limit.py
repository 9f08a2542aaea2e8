import pytest

from tests.helpers import get_status_and_code

KIB = 1024
MIB = 1024 * KIB
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


class EndlessBody:
    """A chunked body, which has no Content-Length."""

    def __init__(self, prefix=b""):
        self.prefix = prefix
        self.sent_byte_count = 0

    async def __aiter__(self):
        yield self.prefix
        while True:
            self.sent_byte_count += 32 * KIB
            yield b" " * 32 * KIB


def get_limit_message(response):
    assert get_status_and_code(response) == (413, "payload_too_large")
    return response.json()["message"]


@pytest.mark.parametrize(("size", "expected_status"), [(64 * KIB, 202), (64 * KIB + 1, 413)])
async def test_json_limit_is_64_kb(client, size, expected_status):
    body = b'{"email": "pat@other.example"}'.ljust(size)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_oversized_content_length_is_rejected_before_reading(client):
    body = EndlessBody()

    response = await client.post("/orders", content=body, headers={"Content-Length": str(MIB)})

    assert (response.status_code, body.sent_byte_count) == (413, 0)


@pytest.mark.parametrize("headers", [JSON_HEADERS, MULTIPART_HEADERS])
async def test_json_limit_applies_without_content_length(client, headers):
    response = await client.post("/orders", content=EndlessBody(), headers=headers)

    assert "64 KB" in get_limit_message(response)


@pytest.mark.parametrize(
    ("method", "path", "megabytes"),
    [("PUT", "/staff/items/{item_id}/photo", 10), ("POST", "/staff/menu/import", 2)],
)
async def test_upload_without_content_length_stops_at_its_limit(
    manager_client, pizza, method, path, megabytes
):
    body = EndlessBody(FILE_PART_HEADER)

    response = await manager_client.request(
        method, path.format(item_id=pizza.id), content=body, headers=MULTIPART_HEADERS
    )

    assert f"{megabytes} MB" in get_limit_message(response)
    assert body.sent_byte_count // MIB == megabytes


async def test_closing_connection_is_read_up_to_32_mb_before_rejection(client):
    body = EndlessBody()

    response = await client.post("/orders", content=body, headers={"Connection": "close"})

    assert (response.status_code, body.sent_byte_count) == (413, 32 * MIB)
