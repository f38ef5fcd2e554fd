import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

from core.database import release_database_connection

logger = logging.getLogger(__name__)


def queue_task(task: "Task[..., None]", *arguments: Any) -> None:
    """Queues `task` after the commit, or runs it once in this thread if the broker is down.

    For a task that no periodic job would queue again. Its failure is logged and fails no request,
    since the transaction is already committed.
    """

    def send_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError as error:
            logger.warning("Running %s inline: the broker is unreachable: %s", task.name, error)
            release_database_connection()
            task(*arguments)

    transaction.on_commit(send_task, robust=True)
