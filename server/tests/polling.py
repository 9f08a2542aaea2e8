import asyncio

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(check_condition):
    """Return True once `check_condition` does, or False after `TIMEOUT_SECONDS`."""
    for _ in range(round(TIMEOUT_SECONDS / POLL_INTERVAL_SECONDS)):
        if await check_condition():
            return True
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return False
