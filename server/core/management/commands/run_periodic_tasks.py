from typing import Any

from django.core.management.base import BaseCommand, CommandError

from core.periodic import list_periodic_jobs, run_jobs


class Command(BaseCommand):
    help = "Runs every periodic job once, as Celery beat does in production."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        failed_job_names = run_jobs(list_periodic_jobs())
        if failed_job_names:
            raise CommandError(f"Failed jobs: {', '.join(failed_job_names)}")
