"""A real Celery worker, on its own Redis, is killed while Sefin holds its request."""

import os
import signal
import subprocess
import sys
from contextlib import suppress
from threading import Event
from urllib.parse import urlsplit

import psutil
import pytest
from celery import Celery
from django.db import connection
from django.utils import timezone

from benchmarks.server_process import (
    TIMEOUT_SECONDS,
    find_free_port,
    wait_until,
    wait_until_listening,
)
from config.env import BASE_DIRECTORY, env
from dev.invoices.server import get_local_server
from invoices.tasks import STALLED_AFTER, resume_stalled_invoices, run_transmission

pytestmark = pytest.mark.django_db(transaction=True)


def kill_process_group(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)


def kill_pool_processes(worker):
    for child in psutil.Process(worker.pid).children():
        child.kill()


@pytest.fixture
def broker_url(tmp_path, monkeypatch):
    """Starts Redis, and makes this process queue transmissions on it."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    url = f"redis://127.0.0.1:{port}/0"
    monkeypatch.setenv("CELERY_BROKER_URL", url)
    with (
        subprocess.Popen(command, cwd=tmp_path, stdout=subprocess.DEVNULL) as redis,
        Celery(broker=url, set_as_current=False, fixups=[]) as producer,
    ):
        monkeypatch.setattr(
            run_transmission, "delay", lambda *args: producer.send_task(run_transmission.name, args)
        )
        try:
            wait_until_listening(redis, port)
            yield url
        finally:
            redis.terminate()


@pytest.fixture
def start_worker(broker_url):
    database = urlsplit(env.str("DATABASE_URL"))
    database_path = f"{connection.settings_dict['NAME']}?{database.query}"
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "invoices.tests.worker_settings",
        "DATABASE_URL": f"{database.scheme}://{database.netloc}/{database_path}",
        "CELERY_BROKER_URL": broker_url,
        "CELERY_SKIP_CHECKS": "1",
        "FAKE_SEFIN_URL": get_local_server().url,
    }
    command = [sys.executable, "-m", "celery", "-A", "config", "worker", "-c1", "--without-mingle"]
    workers = []

    def start_worker_process():
        workers.append(
            subprocess.Popen(command, cwd=BASE_DIRECTORY, env=environment, process_group=0)
        )
        return workers[-1]

    yield start_worker_process
    for worker in workers:
        kill_process_group(worker)
        worker.wait()


def interrupt_next_post(sefin, handle_request, kill_worker):
    """Returns an event that is set once the worker was killed, still waiting for its reply."""
    killed = Event()

    def handle_then_kill(request):
        handle_request(request)
        kill_worker()
        killed.set()

    sefin.post_overrides = [handle_then_kill]
    return killed


@pytest.mark.parametrize("fault", ["drop_request", "drop_reply"])
def test_task_of_a_killed_pool_process_is_redelivered(api, order, sefin, start_worker, fault):
    worker = start_worker()
    killed = interrupt_next_post(sefin, getattr(sefin, fault), lambda: kill_pool_processes(worker))

    api.issue_invoice(order)

    assert killed.wait(TIMEOUT_SECONDS)
    wait_until(lambda: order.invoices.get().status == "issued")
    assert sefin.list_documents("nfse") == [order.invoices.get().submission.nfse_xml]


def test_invoice_of_a_killed_worker_is_resumed_by_the_periodic_job(api, order, sefin, start_worker):
    worker = start_worker()
    killed = interrupt_next_post(sefin, sefin.drop_reply, lambda: kill_process_group(worker))
    api.issue_invoice(order)
    assert killed.wait(TIMEOUT_SECONDS)
    assert (order.invoices.get().status, sefin.count_nfse()) == ("sent", 1)
    # Until the process has exited, Redis would deliver the next task to its pending BRPOP.
    worker.wait()

    start_worker()
    order.invoices.update(updated_at=timezone.now() - STALLED_AFTER)
    resume_stalled_invoices()

    wait_until(lambda: order.invoices.get().status == "issued")
    assert sefin.list_documents("nfse") == [order.invoices.get().submission.nfse_xml]
