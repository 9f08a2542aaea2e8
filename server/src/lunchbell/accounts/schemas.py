from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from lunchbell.accounts.models import Role
from lunchbell.schemas import ApiModel, NormalizedText, PersonName

# Mail servers can read these as a route to another domain ("pat%other.example@school.example")
# or as an encoded word, which would defeat the check of the school's domain.
ROUTING_CHARACTERS = frozenset("%!?")


def normalize_email(email: str) -> str:
    result = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    if not ROUTING_CHARACTERS.isdisjoint(result.local_part):
        raise ValueError("must not contain %, ! or ?")
    return f"{result.local_part}@{result.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
    NormalizedText,
]
StaffRole = Literal[Role.STAFF, Role.MANAGER]


class User(ApiModel):
    id: UUID
    email: str
    first_name: str
    last_name: str
    role: Role
    school_verified: bool
    created_at: datetime


class UserProfile(ApiModel):
    email: EmailAddress
    first_name: PersonName
    last_name: PersonName


class RegistrationRequest(UserProfile):
    """`email` must be on the school's domain."""


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class VerificationRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), NormalizedText]


class SignInResult(ApiModel):
    token: str
    user: User


class StaffMemberCreate(UserProfile):
    role: StaffRole


class StaffMemberUpdate(ApiModel):
    role: StaffRole


class StaffMemberList(ApiModel):
    members: list[User]
