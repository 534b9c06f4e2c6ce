from collections.abc import Callable
from typing import TypeVar, cast

from gevent import get_hub

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound work without blocking the worker's other requests. It has no app context."""

    def capture_outcome() -> tuple[ResultT | None, Exception | None]:
        # gevent's thread pool would print the traceback of an expected error.
        try:
            return function(), None
        except Exception as error:
            return None, error

    result, error = get_hub().threadpool.apply(capture_outcome)
    if error:
        raise error
    return cast(ResultT, result)
