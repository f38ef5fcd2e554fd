"""Serves the simulation on a temporary database until standard input closes.

Each start prints the server's URL. Each input line kills the server and starts it again.
"""

import os
import socket
import subprocess
import sys
from tempfile import TemporaryDirectory

from dev.temporary_database import create_temporary_database


def serve_simulation() -> None:
    # The listening socket outlives each server process, so the port is never lost to another one.
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "DJANGO_SETTINGS_MODULE": "dev.settings.simulation",
            "MEDIA_DIRECTORY": media_directory,
        }
        command = [sys.executable, "-m", "uvicorn", "config.asgi:django_application"]
        command += ["--fd", str(listener.fileno()), "--log-level", "error"]
        is_restart_requested = True
        while is_restart_requested:
            with subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as server:
                print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
                is_restart_requested = bool(sys.stdin.readline())
                server.kill()


if __name__ == "__main__":
    serve_simulation()
