"""Runs the development server on a temporary database: `python -m dev.e2e_server PORT`."""

import os
import signal
import subprocess
import sys
from contextlib import suppress

from dev.temporary_database import create_temporary_database


def run_server(port: str) -> None:
    with create_temporary_database() as database_url:
        environment = {
            "AI_FILL_GUEST_THROTTLE_RATE": "10000/hour",
            "DATABASE_URL": database_url,
            "DJANGO_SETTINGS_MODULE": "dev.settings.development",
            "PUBLIC_URL": f"http://127.0.0.1:{port}",
            "SPEECH_MODEL_URL": "",
        }
        arguments = ["config.asgi:application", "--port", port, "--log-level", "warning"]
        subprocess.run([sys.executable, "-m", "uvicorn", *arguments], env=os.environ | environment)


if __name__ == "__main__":
    # SIGTERM then stops uvicorn and drops the database, as Ctrl+C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        run_server(port=sys.argv[1])
