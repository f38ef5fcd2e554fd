"""Runs CPU-bound work on a fixed number of threads, behind a bounded queue."""

import contextvars
import os
import threading
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from django.conf import settings
from rest_framework.exceptions import Throttled

from core.database import release_database_connection

RETRY_AFTER_SECONDS = 2
# On Linux niceness is per thread, so short requests such as /sync get the CPU before fills.
WORKER_NICENESS = 5

Result = TypeVar("Result")


class BoundedExecutor:
    def __init__(self, *, worker_count: int, queue_size: int) -> None:
        self._pool = ThreadPoolExecutor(
            worker_count,
            thread_name_prefix="ai-fill",
            initializer=os.nice,
            initargs=(WORKER_NICENESS,),
        )
        self._capacity = threading.BoundedSemaphore(worker_count + queue_size)

    def run_task(self, task: Callable[[], Result]) -> Result:
        """Blocks until `task` returns. Raises `Throttled` (429) at once if the queue is full."""
        if not self._capacity.acquire(blocking=False):
            raise Throttled(RETRY_AFTER_SECONDS, "The fill queue is full.", "fill_busy")
        try:
            release_database_connection()
            return self._pool.submit(contextvars.copy_context().run, task).result()
        finally:
            self._capacity.release()


model_executor = BoundedExecutor(
    worker_count=settings.AI_FILL_WORKER_COUNT, queue_size=settings.AI_FILL_QUEUE_SIZE
)
# Typed text takes milliseconds, so it does not queue behind recordings and photos.
text_executor = BoundedExecutor(worker_count=2, queue_size=32)
