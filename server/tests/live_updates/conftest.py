"""Sockets connect to gunicorn, while requests run in the test's process: two workers."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path

import pytest
from socketio import SimpleClient

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def socket_url(app, server_environment):
    # The inherited listener queues connections until the worker has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | server_environment | {"GUNICORN_CMD_ARGS": "--graceful-timeout 1"},
            pass_fds=[listener.fileno()],
        )
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        process.terminate()
        process.wait()


@pytest.fixture
def connect_socket(socket_url):
    """Return a function that opens the socket of an API client."""
    with ExitStack() as stack:

        def connect_client(api):
            client = stack.enter_context(
                SimpleClient(reconnection=False, request_timeout=STARTUP_TIMEOUT_SECONDS)
            )
            auth = {"token": api.token, "companyId": api.company_id}
            client.connect(socket_url, auth=auth, transports=["websocket"], wait_timeout=30)
            return client

        yield connect_client
