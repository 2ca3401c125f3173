"""Scheduled jobs. Each queries what is due and claims it, so every worker can run them all."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import NamedTuple

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from hashmark.auth.sessions import delete_expired_credentials
from hashmark.core.dependencies import Runtime
from hashmark.core.rate_limits import delete_expired_attempts
from hashmark.notifications.delivery import deliver_pushes
from hashmark.notifications.inbox import prune_notifications
from hashmark.reminders.scheduled import send_due_reminders
from hashmark.standings.jobs import drain_scoring_jobs, process_due_locks

SHUTDOWN_TIMEOUT_SECONDS = 10


class Job(NamedTuple):
    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int
    max_instances: int = 1


JOBS: list[Job] = [
    # With two runs, one prepares its batch while PostgreSQL ranks the other's.
    Job(drain_scoring_jobs, interval_seconds=1, max_instances=2),
    Job(process_due_locks, interval_seconds=1),
    Job(delete_expired_attempts, interval_seconds=600),
    Job(delete_expired_credentials, interval_seconds=600),
    Job(prune_notifications, interval_seconds=3600),
    Job(send_due_reminders, interval_seconds=15),
    Job(deliver_pushes, interval_seconds=2),
]


@asynccontextmanager
async def schedule_jobs(runtime: Runtime) -> AsyncIterator[AsyncIOScheduler]:
    """Run the jobs until exit, then wait SHUTDOWN_TIMEOUT_SECONDS for the runs in progress."""
    runs: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        run = asyncio.ensure_future(job.run(runtime))
        runs.add(run)
        run.add_done_callback(runs.discard)
        await run

    # APScheduler warns of each run that it skips while the previous one is in progress.
    # A job's exception goes to another logger.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.run.__name__,
            seconds=job.interval_seconds,
            max_instances=job.max_instances,
        )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.pause()
        if runs:
            await asyncio.wait(runs, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
