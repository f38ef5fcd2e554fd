"""Serves the simulation on a temporary database until standard input closes.

Each start prints the server's URL. Each input line kills the server and starts it again; the lines
`backup` and `restore` also do that to the database in between.
"""

import os
import socket
import subprocess
import sys
from tempfile import TemporaryDirectory

from dev.temporary_database import create_temporary_database


def run_database_command(name: str, backup_path: str, environment: dict[str, str]) -> None:
    database_option = f"--dbname={environment['DATABASE_URL']}"
    commands = {
        "none": [],
        "backup": [["pg_dump", database_option, "--format=custom", "--file", backup_path]],
        "restore": [
            ["pg_restore", database_option, "--clean", "--single-transaction", backup_path],
            [sys.executable, "manage.py", "record_restore"],
        ],
    }
    for command in commands[name]:
        subprocess.run(command, env=environment, check=True, stdout=subprocess.DEVNULL)


def serve_simulation() -> None:
    # The listening socket outlives each server process, so the port is never lost to another one.
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "DJANGO_SETTINGS_MODULE": "dev.settings.simulation",
            "MEDIA_DIRECTORY": f"{directory}/media",
        }
        command = [sys.executable, "-m", "uvicorn", "config.asgi:django_application"]
        command += ["--fd", str(listener.fileno()), "--log-level", "error"]
        while True:
            server = subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()])
            try:
                print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
                line = sys.stdin.readline()
            finally:
                server.kill()
                server.wait()
            if not line:
                return
            run_database_command(line.strip(), f"{directory}/backup", environment)


if __name__ == "__main__":
    serve_simulation()
