"""Runs a function in a child process, which takes its libraries and memory with it on exit."""

import pickle
import subprocess
import sys
from pathlib import Path
from pkgutil import resolve_name
from threading import BoundedSemaphore
from typing import Any

from tezgah.core.errors import ApiError

MAX_PROCESS_COUNT = 4
PROCESS_TIMEOUT_SECONDS = 100

_SERVER_DIRECTORY = Path(__file__).parents[2]
_process_semaphore = BoundedSemaphore(MAX_PROCESS_COUNT)


def run_in_process(function_name: str, *arguments: Any) -> None:
    """Call function_name ("module:function") with pickled arguments, and raise its ApiError.

    The function is given by name, so that the caller does not import its module.
    """
    with _process_semaphore:
        process = subprocess.run(
            [sys.executable, "-m", __name__, function_name],
            input=pickle.dumps(arguments),
            stdout=subprocess.PIPE,
            cwd=_SERVER_DIRECTORY,
            timeout=PROCESS_TIMEOUT_SECONDS,
            check=True,
        )
    if process.stdout:
        error_class, code, message, details = pickle.loads(process.stdout)
        raise error_class(code, message, **details)


def _call_function(function_name: str) -> None:
    try:
        resolve_name(function_name)(*pickle.load(sys.stdin.buffer))
    except ApiError as error:
        pickle.dump((type(error), error.code, error.message, error.details), sys.stdout.buffer)


if __name__ == "__main__":
    _call_function(sys.argv[1])
