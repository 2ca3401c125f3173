import asyncio

import pytest
from apscheduler.events import EVENT_JOB_MAX_INSTANCES

from hashmark.jobs import Job, create_scheduler


@pytest.mark.anyio
@pytest.mark.parametrize("anyio_backend", ["asyncio"])
async def test_job_that_outlasts_its_interval_logs_no_warning(anyio_backend, monkeypatch, caplog):
    was_run_skipped = asyncio.Event()

    async def wait_for_skipped_run(_):
        await was_run_skipped.wait()

    monkeypatch.setattr("hashmark.jobs.JOBS", [Job(wait_for_skipped_run, interval_seconds=0.01)])
    scheduler = create_scheduler(runtime=None)
    scheduler.add_listener(lambda _: was_run_skipped.set(), EVENT_JOB_MAX_INSTANCES)

    scheduler.start()
    await was_run_skipped.wait()
    scheduler.pause()

    assert [record for record in caplog.records if record.levelname == "WARNING"] == []
