"""Registration and sign-in by emailed code.

These services open their own transactions: none may stay open while SMTP answers, and a failed
attempt has to be committed although the request fails.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lunchbell.accounts import challenges, schemas, users
from lunchbell.accounts.emails import build_code_email, build_no_account_email
from lunchbell.accounts.errors import InvalidCodeError
from lunchbell.accounts.models import SignInChallenge, User
from lunchbell.accounts.sessions import create_session_token
from lunchbell.clock import Clock
from lunchbell.database import Database
from lunchbell.errors import InvalidRequestError, NotFoundError
from lunchbell.mailer import EmailFailedError, Mailer
from lunchbell.settings import Settings


@dataclass(frozen=True)
class SignInContext:
    settings: Settings
    database: Database
    clock: Clock
    mailer: Mailer
    generate_code: challenges.CodeGenerator

    def hash_code(self, code: str, email: str) -> str:
        return challenges.hash_code(code, email=email, secret_key=self.settings.secret_key)


async def request_registration(context: SignInContext, profile: schemas.UserProfile) -> None:
    domain = context.settings.school_email_domain
    if not users.is_school_email(profile.email, domain):
        raise InvalidRequestError({"email": f"must be an address at {domain}"})
    await request_code(context, email=profile.email, registration=profile)


async def request_code(
    context: SignInContext, *, email: str, registration: schemas.UserProfile | None = None
) -> None:
    """Email a code. No later response reveals whether `email` has an account."""
    requested_at = context.clock.get_time()
    async with lock_challenge(context, email) as (session, challenge):
        challenges.record_request(challenge, requested_at)
        if registration:
            challenge.first_name = registration.first_name
            challenge.last_name = registration.last_name
        user = await users.find_user(session, email=email)

    code = context.generate_code() if user or registration else None
    try:
        await send_sign_in_email(context, email=email, code=code)
    except EmailFailedError:
        async with lock_challenge(context, email) as (_, challenge):
            challenges.discard_request(challenge, requested_at)
        raise

    # Stored after sending, so that a failed email leaves the previous code valid.
    code_hash = context.hash_code(code, email) if code else None
    async with lock_challenge(context, email) as (_, challenge):
        challenges.replace_code(challenge, code_hash, requested_at)


async def send_sign_in_email(context: SignInContext, *, email: str, code: str | None) -> None:
    school_name = context.settings.school_name
    if code:
        message = build_code_email(recipient=email, code=code, school_name=school_name)
    elif users.is_school_email(email, context.settings.school_email_domain):
        message = build_no_account_email(recipient=email, school_name=school_name)
    else:
        return
    await context.mailer.send_email(message)


async def create_code_without_email(context: SignInContext, *, email: str) -> str:
    """Return a code for an account or a pending registration, and reset the email's limits."""
    code = context.generate_code()
    async with lock_challenge(context, email) as (session, challenge):
        if not (get_pending_registration(challenge) or await users.find_user(session, email=email)):
            raise NotFoundError(f"No account or pending registration has the email {email}")
        challenges.replace_code(challenge, context.hash_code(code, email), context.clock.get_time())
        challenge.request_times = []
        challenge.failure_times = []
    return code


async def verify_code(context: SignInContext, *, email: str, code: str) -> schemas.SignInResult:
    now = context.clock.get_time()
    async with lock_challenge(context, email) as (session, challenge):
        is_correct = challenges.consume_code(challenge, context.hash_code(code, email), now)
        if is_correct and (user := await find_or_register_user(context, session, challenge)):
            token = await create_session_token(
                session, user_id=user.id, now=now, secret_key=context.settings.secret_key
            )
            return schemas.SignInResult(token=token, user=schemas.User.model_validate(user))
    # Raised outside the transaction, which would otherwise roll back the failure count.
    raise InvalidCodeError("incorrect", "The code is incorrect")


async def find_or_register_user(
    context: SignInContext, session: AsyncSession, challenge: SignInChallenge
) -> User | None:
    profile = get_pending_registration(challenge)
    if profile is None:
        return await users.find_user(session, email=challenge.email)
    challenge.first_name = challenge.last_name = None
    return await users.get_or_create_user(
        session,
        profile=profile,
        school_email_domain=context.settings.school_email_domain,
        now=context.clock.get_time(),
    )


def get_pending_registration(challenge: SignInChallenge) -> schemas.UserProfile | None:
    return schemas.UserProfile.model_validate(challenge) if challenge.first_name else None


@asynccontextmanager
async def lock_challenge(
    context: SignInContext, email: str
) -> AsyncIterator[tuple[AsyncSession, SignInChallenge]]:
    """Begin a transaction that holds the lock on the challenge of `email`, created if missing."""
    now = context.clock.get_time()
    upsert = (
        insert(SignInChallenge)
        .values(email=email, updated_at=now)
        .on_conflict_do_update(index_elements=[SignInChallenge.email], set_={"updated_at": now})
        .returning(SignInChallenge)
    )
    async with context.database.begin_transaction() as session:
        yield session, (await session.scalars(upsert)).one()
