"""Environment variables, from the process and from server/.env."""

from pathlib import Path

import environ

BASE_DIRECTORY = Path(__file__).resolve().parent.parent
VAR_DIRECTORY = BASE_DIRECTORY / "var"

env = environ.Env()
env.read_env(BASE_DIRECTORY / ".env")
