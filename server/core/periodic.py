"""Registry of periodic jobs. An app registers its idempotent services in its `tasks` module."""

import logging
from collections.abc import Callable

from django.utils.module_loading import autodiscover_modules

logger = logging.getLogger(__name__)

PeriodicJob = Callable[[], object]

_jobs: list[PeriodicJob] = []


def register_periodic_job(job: PeriodicJob) -> None:
    _jobs.append(job)


def list_periodic_jobs() -> list[PeriodicJob]:
    autodiscover_modules("tasks")
    return _jobs


def run_jobs(jobs: list[PeriodicJob]) -> list[str]:
    """Runs every job, even after one fails, and returns the names of the failed jobs."""
    failed_job_names = []
    for job in jobs:
        try:
            job()
        except Exception:
            logger.exception("Periodic job %s failed.", job.__name__)
            failed_job_names.append(job.__name__)
    return failed_job_names
