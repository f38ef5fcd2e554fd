from celery import shared_task

from core.periodic import list_periodic_jobs, run_jobs


@shared_task
def run_periodic_tasks() -> None:
    run_jobs(list_periodic_jobs())
