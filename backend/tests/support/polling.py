"""Waiting for the effects of other processes and threads."""

import time
from collections.abc import Callable
from typing import TypeVar

ResultT = TypeVar("ResultT")

POLL_INTERVAL_S = 0.02


def wait_until(get_result: Callable[[], ResultT | None], timeout_s: float = 30) -> ResultT:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_s
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still {result!r} after timeout_s={timeout_s}")
        time.sleep(POLL_INTERVAL_S)
    return result
