from tests.helpers import get_status_and_code

EMAIL = "maya@westview.example"
INCORRECT_CODE = "000000"


async def register_account(client, email=EMAIL, **overrides):
    body = {"email": email, "firstName": "Maya", "lastName": "Núñez"} | overrides
    return await client.post("/auth/register", json=body)


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def submit_incorrect_codes(client, count, email=EMAIL):
    return [await verify_code(client, INCORRECT_CODE, email) for _ in range(count)]


async def get_account(client):
    return (await client.get("/account")).json()


def get_rejection_reason(response):
    assert get_status_and_code(response) == (401, "invalid_code")
    return response.json()["reason"]


def get_retry_seconds(response):
    assert get_status_and_code(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"]
    return response.json()["retryAfterSeconds"]
