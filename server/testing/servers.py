"""Real server processes and sockets on the loopback interface."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

SERVER_DIRECTORY = Path(__file__).parents[1]


@contextmanager
def reserve_closed_port() -> Iterator[int]:
    """Yields a port that refuses connections: it is bound, but nothing listens on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@contextmanager
def run_uvicorn(**environment: str) -> Iterator[str]:
    """Serves the test database and media directory, and yields the base URL.

    The socket listens before the process starts, so the first request waits for the startup.
    """
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=connection.settings_dict["NAME"]
    )
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", "--no-access-log"],
            cwd=SERVER_DIRECTORY,
            env={
                **os.environ,
                "DATABASE_URL": database_url.geturl(),
                "MEDIA_ROOT": str(settings.MEDIA_ROOT),
                "UVICORN_FD": str(listener.fileno()),
                **environment,
            },
            pass_fds=[listener.fileno()],
        )
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        process.kill()
        process.wait()
