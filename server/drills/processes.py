"""Child processes, each addressed only by its own process id."""

import os
import signal
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Any

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {WAIT_TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


class Process:
    """A server that can be stopped, frozen and started again. options go to Popen."""

    def __init__(
        self,
        command: Sequence[object],
        log_path: Path,
        stop_signal: signal.Signals = signal.SIGTERM,
        **options: Any,
    ) -> None:
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.stop_signal = stop_signal
        self.options = options

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.child = subprocess.Popen(self.command, stdout=log, stderr=log, **self.options)

    def stop(self) -> None:
        if self.child.poll() is not None:
            return
        self.resume()
        self.child.send_signal(self.stop_signal)
        try:
            self.child.wait(WAIT_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self.child.kill()
            self.child.wait()

    def freeze(self) -> None:
        self._signal_with_children(signal.SIGSTOP)

    def resume(self) -> None:
        self._signal_with_children(signal.SIGCONT)

    def list_child_ids(self) -> list[int]:
        command = ["pgrep", "-P", str(self.child.pid)]
        output = subprocess.run(command, capture_output=True, text=True).stdout
        return [int(process_id) for process_id in output.split()]

    def _signal_with_children(self, signal_number: signal.Signals) -> None:
        self.child.send_signal(signal_number)
        for process_id in self.list_child_ids():
            with suppress(ProcessLookupError):
                os.kill(process_id, signal_number)
