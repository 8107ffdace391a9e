"""The `tidemark` command with the stand-ins handed in. `dev.stack` sets its two variables."""

import os
from pathlib import Path

from dev.clock import AdvanceableClock
from dev.push.sender import create_dev_push_senders
from tidemark.cli import run_cli

if __name__ == "__main__":
    run_cli(
        AdvanceableClock(Path(os.environ["DEV_CLOCK_FILE"])),
        lambda _redis, _clock: create_dev_push_senders(os.environ["DEV_UPSTREAM_URL"]),
    )
