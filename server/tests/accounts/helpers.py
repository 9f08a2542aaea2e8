from sqlalchemy import select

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


async def list_rows(database, model):
    async with database.begin_transaction() as session:
        return (await session.scalars(select(model))).all()


def get_rejection_reason(response):
    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")
    return response.json()["reason"]


def get_retry_seconds(response):
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"]
    return response.json()["retryAfterSeconds"]
