"""A migrated, disposable database for end-to-end tests, simulations and benchmarks."""

import os
import subprocess
import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

from config.env import BASE_DIRECTORY, env


def execute_statement(statement: str, database_name: str) -> None:
    with psycopg.connect(env.str("DATABASE_URL"), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Creates a database on the server at DATABASE_URL, yields its URL, then drops it."""
    database_name = f"test_ditofeito_{uuid.uuid4().hex[:12]}"
    parts = urlsplit(env.str("DATABASE_URL"))
    database_url = f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}"

    execute_statement("CREATE DATABASE {}", database_name)
    try:
        subprocess.run(
            [
                sys.executable,
                "manage.py",
                "migrate",
                "--settings=dev.settings.test",
                "--skip-checks",
                "-v0",
            ],
            cwd=BASE_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url},
            check=True,
        )
        yield database_url
    finally:
        execute_statement("DROP DATABASE {} WITH (FORCE)", database_name)
