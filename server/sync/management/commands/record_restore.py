from typing import Any

from django.core.management.base import BaseCommand

from sync.restores import record_restore


class Command(BaseCommand):
    help = (
        "Run after restoring the database from a backup, before the server accepts requests. "
        "Phones then resend the records that are newer than the backup."
    )
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Started a new sync epoch in {record_restore()} workspaces.")
