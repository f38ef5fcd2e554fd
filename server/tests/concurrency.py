from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

BARRIER_TIMEOUT_SECONDS = 30


def run_concurrently(functions):
    """Starts `functions` together, each on its own thread and connection; returns the results."""
    barrier = Barrier(len(functions), timeout=BARRIER_TIMEOUT_SECONDS)

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
