from collections import Counter

from sqlalchemy import select


async def list_rows(database, model):
    async with database.begin_transaction() as session:
        return (await session.scalars(select(model))).all()


def get_status_and_code(response):
    return response.status_code, response.json()["code"]


def get_conflict(response):
    """Return the code and details of a 409 response."""
    assert response.status_code == 409, response.text
    return {key: value for key, value in response.json().items() if key != "message"}


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return [field["field"] for field in response.json()["fields"]]


def count_outcomes(responses):
    """Count successes by status code and errors by their `code`."""
    return Counter(
        response.status_code if response.is_success else response.json()["code"]
        for response in responses
    )
