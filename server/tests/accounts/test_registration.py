import pytest

from lunchbell.accounts.models import Role, User
from tests.accounts.helpers import EMAIL, register_account, verify_code
from tests.helpers import get_invalid_fields, list_rows


async def test_registration_sends_one_email(client, mailer):
    response = await register_account(client)

    assert response.status_code == 202
    assert [email.recipient for email in mailer.emails] == [EMAIL]


async def test_account_does_not_exist_before_verification(client, database):
    await register_account(client)

    assert await list_rows(database, User) == []


async def test_verification_creates_school_verified_student(client, mailer):
    await register_account(client, firstName=" Zoë ", lastName="O’Brien", role="manager")

    user = (await verify_code(client, mailer.get_last_code())).json()["user"]

    assert user == {
        "id": user["id"],
        "email": EMAIL,
        "firstName": "Zoë",
        "lastName": "O’Brien",
        "role": "student",
        "schoolVerified": True,
        "createdAt": "2027-01-13T15:00:00Z",
    }


async def test_email_ignores_case_and_surrounding_spaces(client, mailer):
    await register_account(client, " Maya@WestView.example ")

    response = await verify_code(client, mailer.get_last_code(), "MAYA@westview.EXAMPLE")

    assert response.json()["user"]["email"] == EMAIL


async def test_registering_existing_email_signs_in_and_changes_nothing(client, factory, mailer):
    member = await factory.create_user(email=EMAIL, first_name="Sam", role=Role.STAFF)
    await register_account(client, firstName="Other")

    user = (await verify_code(client, mailer.get_last_code())).json()["user"]

    assert (user["id"], user["firstName"], user["role"]) == (str(member.id), "Sam", "staff")


@pytest.mark.parametrize(
    "email",
    [
        "maya@other.example",
        "maya@notwestview.example",
        "maya@students.westview.example",
        "maya@westview.example.other.example",
        "maya%other.example@westview.example",
        "other.example!maya@westview.example",
        "=?utf-8?q?maya=40other.example?=@westview.example",
        '"maya@other.example"@westview.example',
        "maya@westview.example\r\nBcc: pat@westview.example",
        "maya\0@westview.example",
        "maya",
    ],
)
async def test_email_that_is_not_a_school_address_is_rejected(client, email):
    assert get_invalid_fields(await register_account(client, email)) == ["email"]


async def test_invalid_names_are_rejected(client):
    response = await register_account(client, firstName="", lastName="R2D2")

    assert get_invalid_fields(response) == ["firstName", "lastName"]
