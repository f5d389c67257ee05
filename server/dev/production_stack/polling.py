"""Waits for a condition."""

import time
from collections.abc import Callable
from typing import TypeVar

Result = TypeVar("Result")


def wait_until(
    get_result: Callable[[], Result | None],
    description: str,
    timeout_seconds: float = 120,
    interval_seconds: float = 0.05,
) -> Result:
    """Return the first truthy result of `get_result`, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}")
        time.sleep(interval_seconds)
    return result
