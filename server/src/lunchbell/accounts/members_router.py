from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from lunchbell.accounts import members, schemas
from lunchbell.accounts.dependencies import require_manager
from lunchbell.dependencies import AppSettings, CurrentSchoolTime, DatabaseSession
from lunchbell.errors import declare_errors

router = APIRouter(
    prefix="/staff/members",
    dependencies=[Depends(require_manager)],
    responses=declare_errors(401, 403),
)

MemberId = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_staff_members(session: DatabaseSession) -> schemas.StaffMemberList:
    return schemas.StaffMemberList.model_validate({"members": await members.list_members(session)})


@router.post("", status_code=201, responses=declare_errors(409))
async def add_staff_member(
    body: schemas.StaffMemberCreate,
    session: DatabaseSession,
    settings: AppSettings,
    school_time: CurrentSchoolTime,
) -> schemas.User:
    """Create the account, or give the role to an existing one, which keeps its names."""
    member = await members.add_member(
        session, member=body, school_email_domain=settings.school_email_domain, now=school_time.now
    )
    return schemas.User.model_validate(member)


@router.patch("/{id}", responses=declare_errors(404, 409))
async def update_staff_member(
    member_id: MemberId, body: schemas.StaffMemberUpdate, session: DatabaseSession
) -> schemas.User:
    member = await members.change_member_role(session, member_id=member_id, role=body.role)
    return schemas.User.model_validate(member)


@router.delete("/{id}", status_code=204, responses=declare_errors(404, 409))
async def remove_staff_member(member_id: MemberId, session: DatabaseSession) -> None:
    await members.remove_member(session, member_id=member_id)
