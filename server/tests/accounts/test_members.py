import pytest

from lunchbell.accounts.models import Role
from tests.accounts.helpers import EMAIL, get_account
from tests.helpers import get_conflict, get_invalid_fields


async def add_member(manager_client, email="sam@caterer.example", **overrides):
    body = {"email": email, "firstName": "Sam", "lastName": "Rivera", "role": "staff"} | overrides
    return await manager_client.post("/staff/members", json=body)


async def get_member_path(client):
    return f"/staff/members/{(await get_account(client))['id']}"


@pytest.mark.parametrize(
    ("email", "is_verified"), [("sam@caterer.example", False), ("sam@westview.example", True)]
)
async def test_member_is_school_verified_only_on_school_domain(manager_client, email, is_verified):
    response = await add_member(manager_client, email)

    assert response.status_code == 201
    assert response.json()["schoolVerified"] is is_verified


@pytest.mark.usefixtures("student")
async def test_list_has_only_members_sorted_by_name(manager_client):
    await add_member(manager_client, "sam@caterer.example", firstName="Sam")
    await add_member(manager_client, "ana@caterer.example", firstName="ana")

    members = (await manager_client.get("/staff/members")).json()["members"]

    assert [(member["firstName"], member["role"]) for member in members] == [
        ("ana", "staff"),
        ("Maya", "manager"),
        ("Sam", "staff"),
    ]


async def test_adding_existing_account_changes_only_its_role(manager_client, student_client):
    expected_account = await get_account(student_client) | {"role": "staff"}

    await add_member(manager_client, EMAIL.upper())

    assert await get_account(student_client) == expected_account


async def test_member_cannot_have_student_role(manager_client):
    assert get_invalid_fields(await add_member(manager_client, role="student")) == ["role"]


@pytest.mark.parametrize(
    ("old_role", "new_role", "expected_status"),
    [(Role.STAFF, Role.MANAGER, 200), (Role.MANAGER, Role.STAFF, 403)],
)
async def test_role_change_applies_to_next_request(
    manager_client, create_client, old_role, new_role, expected_status
):
    member_client = await create_client(old_role)

    await manager_client.patch(await get_member_path(member_client), json={"role": new_role})

    assert (await member_client.get("/staff/members")).status_code == expected_status


async def test_removed_member_on_school_domain_becomes_student(manager_client, staff_client):
    response = await manager_client.delete(await get_member_path(staff_client))

    assert response.status_code == 204
    assert (await get_account(staff_client))["role"] == "student"


async def test_removed_member_on_other_domain_is_deleted(manager_client, create_client, factory):
    member = await factory.create_user(
        email="sam@caterer.example", role=Role.STAFF, school_verified=False
    )
    member_client = await create_client(user=member)

    await manager_client.delete(f"/staff/members/{member.id}")

    assert (await member_client.get("/account")).status_code == 401


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_last_manager_cannot_be_demoted_or_removed(manager_client, method):
    path = await get_member_path(manager_client)

    response = await manager_client.request(method, path, json={"role": "staff"})

    assert get_conflict(response) == {"code": "last_manager"}


async def test_last_manager_cannot_be_added_as_staff(manager_client):
    email = (await get_account(manager_client))["email"]

    assert get_conflict(await add_member(manager_client, email)) == {"code": "last_manager"}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_student_is_not_found_among_members(manager_client, student, method):
    path = f"/staff/members/{student.id}"

    response = await manager_client.request(method, path, json={"role": "staff"})

    assert response.status_code == 404
