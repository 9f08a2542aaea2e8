import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_answers_204(client, method):
    response = await client.request(method, "/health")

    assert response.status_code == 204
