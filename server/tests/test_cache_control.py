import pytest


@pytest.mark.parametrize("path", ["/account", "/orders/mine", "/staff/orders", "/staff/members"])
async def test_personal_data_may_not_be_stored(manager_client, path):
    response = await manager_client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_route_keeps_its_own_cache_control(client):
    response = await client.get("/menu")

    assert response.headers["Cache-Control"] == "no-cache"
