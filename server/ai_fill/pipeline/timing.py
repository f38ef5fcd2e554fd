"""Durations of the pipeline's stages, reported in the Server-Timing header."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

_stage_durations_ms: ContextVar[dict[str, float]] = ContextVar("stage_durations_ms")


@contextmanager
def collect_stage_durations() -> Iterator[dict[str, float]]:
    """Yields a mapping of stage name to milliseconds that `measure_stage` fills."""
    durations_ms: dict[str, float] = {}
    token = _stage_durations_ms.set(durations_ms)
    try:
        yield durations_ms
    finally:
        _stage_durations_ms.reset(token)


@contextmanager
def measure_stage(stage: str) -> Iterator[None]:
    """Adds the block's duration to `stage`. Has no effect outside `collect_stage_durations`."""
    start_time = time.perf_counter()
    try:
        yield
    finally:
        durations_ms = _stage_durations_ms.get({})
        elapsed_ms = (time.perf_counter() - start_time) * 1000
        durations_ms[stage] = durations_ms.get(stage, 0) + elapsed_ms
