import asyncio

import pytest
from apscheduler.events import EVENT_JOB_MAX_INSTANCES

from hashmark.jobs import Job, schedule_jobs


@pytest.mark.anyio
@pytest.mark.parametrize("anyio_backend", ["asyncio"])
async def test_job_that_outlasts_its_interval_logs_no_warning(anyio_backend, monkeypatch, caplog):
    was_run_skipped = asyncio.Event()

    async def wait_for_skipped_run(_):
        await was_run_skipped.wait()

    monkeypatch.setattr("hashmark.jobs.JOBS", [Job(wait_for_skipped_run, interval_seconds=0.01)])

    async with schedule_jobs(runtime=None) as scheduler:
        scheduler.add_listener(lambda _: was_run_skipped.set(), EVENT_JOB_MAX_INSTANCES)
        await was_run_skipped.wait()

    assert [record for record in caplog.records if record.levelname == "WARNING"] == []


@pytest.mark.anyio
@pytest.mark.parametrize("anyio_backend", ["asyncio"])
async def test_shutdown_lets_a_running_job_finish(anyio_backend, monkeypatch):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(_):
        has_started.set()
        await asyncio.sleep(0.1)
        has_finished.set()

    monkeypatch.setattr("hashmark.jobs.JOBS", [Job(run_slow_job, interval_seconds=0.01)])

    async with schedule_jobs(runtime=None):
        await has_started.wait()

    assert has_finished.is_set()
