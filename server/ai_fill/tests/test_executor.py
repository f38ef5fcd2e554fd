import pytest
from django.db import connections

from ai_fill import services
from ai_fill.executor import BoundedExecutor


@pytest.fixture
def executor():
    return BoundedExecutor(worker_count=1, queue_size=0)


def test_full_queue_answers_429_with_retry_after(post_fill, executor, monkeypatch):
    monkeypatch.setattr(services, "model_executor", executor)

    response = executor.run_task(lambda: post_fill(audio=b"recording"))

    assert (response.status_code, response.json()["code"]) == (429, "fill_busy")
    assert response.headers["Retry-After"] == "2"


def test_text_fill_does_not_wait_for_the_models(post_fill, executor, monkeypatch):
    monkeypatch.setattr(services, "model_executor", executor)

    assert executor.run_task(lambda: post_fill(text="a")).status_code == 200


def test_failed_task_releases_its_capacity(executor):
    with pytest.raises(ZeroDivisionError):
        executor.run_task(lambda: 1 / 0)

    assert executor.run_task(lambda: "result") == "result"


@pytest.mark.django_db(transaction=True)
def test_caller_holds_no_database_connection_during_a_task(executor):
    caller_connection = connections["default"]
    caller_connection.ensure_connection()

    assert executor.run_task(lambda: caller_connection.connection) is None
