from contextlib import AsyncExitStack

import pytest

from tidemark.push.sender import PushMessage


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def message():
    return PushMessage("alert-1", "BTC 고래 롱 진입", "$2.00M", False, {"id": "alert-1", "time": 5})
