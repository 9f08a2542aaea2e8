from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response

from lunchbell.accounts import members_router, schemas, sessions, sign_in, users
from lunchbell.accounts.dependencies import CurrentUser
from lunchbell.dependencies import DatabaseSession
from lunchbell.errors import declare_errors

SIGN_IN_EMAIL_RATE_LIMIT = "3000/hour"

router = APIRouter(tags=["accounts"])
router.include_router(members_router.router)


async def get_sign_in_context(request: Request) -> sign_in.SignInContext:
    context: sign_in.SignInContext = request.app.state.sign_in_context
    return context


AppSignInContext = Annotated[sign_in.SignInContext, Depends(get_sign_in_context)]


@router.post(
    "/auth/register", status_code=202, response_class=Response, responses=declare_errors(429)
)
async def register_account(
    body: schemas.RegistrationRequest, request: Request, context: AppSignInContext
) -> None:
    """Email a sign-in code. The account exists once that code is verified."""
    async with request.app.state.sign_in_email_limiter.count_unless_rejected(request):
        await sign_in.request_registration(context, body)


@router.post("/auth/code", status_code=202, response_class=Response, responses=declare_errors(429))
async def request_sign_in_code(
    body: schemas.SignInCodeRequest, request: Request, context: AppSignInContext
) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    async with request.app.state.sign_in_email_limiter.count_unless_rejected(request):
        await sign_in.request_code(context, email=body.email)


@router.post("/auth/verify", responses=declare_errors(401))
async def verify_sign_in_code(
    body: schemas.VerificationRequest, context: AppSignInContext
) -> schemas.SignInResult:
    return await sign_in.verify_code(context, email=body.email, code=body.code)


@router.post("/auth/signout", status_code=204, responses=declare_errors(401))
async def sign_out(user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.revoke_session(session, user=user)


@router.get("/account", responses=declare_errors(401))
async def get_account(user: CurrentUser, session: DatabaseSession) -> schemas.User:
    return schemas.User.model_validate(await users.get_signed_in_user(session, user_id=user.id))


@router.delete("/account", status_code=204, responses=declare_errors(401, 409))
async def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    """Delete the profile and its sessions. Its orders stay, detached from any user or device."""
    await users.delete_own_account(session, user_id=user.id)
