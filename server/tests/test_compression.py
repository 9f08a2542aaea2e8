async def test_large_response_is_compressed(staff_client, factory, pizza):
    for _ in range(5):
        await factory.create_order(pizza)

    response = await staff_client.get("/staff/orders")

    assert response.headers["Content-Encoding"] == "gzip"
    assert len(response.json()["orders"]) == 5


async def test_small_response_is_not_compressed(student_client):
    response = await student_client.get("/account")

    assert "Content-Encoding" not in response.headers
