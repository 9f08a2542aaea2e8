from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

LOCK_NAME = func.unnest(bindparam("lock_names", type_=ARRAY(Text)))
LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(LOCK_NAME, 0)))


async def acquire_locks(connection: AsyncConnection, *lock_names: str) -> None:
    """Take PostgreSQL advisory locks, which are released when the transaction ends.

    Read the protected rows in a later statement: a statement's snapshot predates its own locks.
    """
    if lock_names:
        # Sorted so that concurrent transactions cannot deadlock.
        await connection.execute(LOCK_STATEMENT, {"lock_names": sorted(lock_names)})
