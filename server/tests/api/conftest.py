import json
from datetime import date
from string import Template

import pytest

from lunchbell.accounts.models import Role
from lunchbell.menu.models import Photo
from lunchbell.schedule.models import ClosedDay


@pytest.fixture
async def placeholders(factory, client, mailer, student, pizza):
    """Creates what the requests in ROUTES refer to. Both orders belong to `student`."""
    email = "zoe@westview.example"
    await client.post("/auth/register", json={"email": email, "firstName": "Zoë", "lastName": "Li"})
    await factory.update_window("snack", slot_minutes=5, slot_capacity=50)
    holiday = date(2027, 1, 18)
    rows = {
        "item": pizza,
        "category": await factory.create_category(),
        "photo": await factory.insert_row(Photo(list_image=b"list", detail_image=b"detail")),
        "member": await factory.create_user(role=Role.MANAGER),
        "closed_day": await factory.insert_row(
            ClosedDay(start_date=holiday, end_date=holiday, reason="Holiday")
        ),
        "received_order": await factory.create_order(pizza, user_id=student.id),
        "ready_order": await factory.create_order(
            pizza, user_id=student.id, status="ready", service_date=date(2027, 1, 12)
        ),
    }
    return {name: row.id for name, row in rows.items()} | {
        "unverified_email": email,
        "sign_in_code": mailer.get_last_code(),
        "photo_size": "list",
        "week_start": "2027-01-11",
        "weekday": 3,
        "period": "lunch",
    }


@pytest.fixture
def call_route(placeholders):
    async def call_route(client, route):
        return await client.request(
            route.method,
            Template(route.path).substitute(placeholders),
            params=route.params,
            files=route.files,
            content=route.json and Template(json.dumps(route.json)).substitute(placeholders),
            headers=route.json and {"Content-Type": "application/json"},
        )

    return call_route
