from core.periodic import run_jobs


def raise_error():
    raise RuntimeError("job error")


def test_failed_job_does_not_stop_later_jobs():
    calls = []

    run_jobs([raise_error, lambda: calls.append("second")])

    assert calls == ["second"]


def test_failed_job_is_reported_by_name():
    assert run_jobs([raise_error]) == ["raise_error"]
