import asyncio
import inspect
import time

import aiohttp

RECOVERY_TIMEOUT_SECONDS = 120


async def wait_until_passing(check, timeout_seconds=RECOVERY_TIMEOUT_SECONDS):
    """Repeat `check` while it fails an assertion or a request; raise its last error on timeout."""
    deadline = time.monotonic() + timeout_seconds
    while True:
        try:
            result = check()
            return await result if inspect.isawaitable(result) else result
        except (AssertionError, aiohttp.ClientError, TimeoutError):
            if time.monotonic() > deadline:
                raise
        await asyncio.sleep(0.25)
