from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Exits with a one-line error when the database at DATABASE_URL is unreachable."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        # A direct connection fails at once, while the pool retries until its timeout.
        parameters: dict[str, Any] = {"connect_timeout": CONNECT_TIMEOUT_SECONDS}
        try:
            psycopg.connect(**connection.get_connection_params() | parameters).close()
        except psycopg.OperationalError as error:
            cause = str(error).splitlines()[0]
            raise CommandError(f"Cannot use the database at DATABASE_URL: {cause}") from error
