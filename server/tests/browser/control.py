"""The routes through which the Chromium tests control one server process."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import APIRouter, Body
from sqlmodel import select

from hashmark.core.database import open_transaction
from hashmark.core.dependencies import RuntimeDep
from hashmark.jobs import JOBS
from hashmark.standings.models import ScoringJob
from tests.browser.snapshots import restore_snapshot

router = APIRouter(prefix="/control")


@dataclass
class OffsetClock:
    """Runs at the system clock's rate."""

    offset: timedelta

    def get_time(self):
        return datetime.now(UTC) + self.offset


@router.put("/clock")
async def set_clock_offset(runtime: RuntimeDep, seconds: Annotated[float, Body(embed=True)]):
    runtime.services.clock.offset = timedelta(seconds=seconds)


@router.post("/jobs")
async def run_jobs(runtime: RuntimeDep):
    for job in JOBS:
        await job.run(runtime)
    # A run skips the scoring jobs that the scheduler has claimed, so wait for their row locks.
    async with open_transaction(runtime.engine) as session:
        await session.exec(select(ScoringJob.id).with_for_update())


@router.get("/pushes")
async def list_pushes(runtime: RuntimeDep):
    return [
        {
            "deviceToken": push.device_token,
            "title": push.title,
            "body": push.body,
            "data": push.data,
        }
        for push in runtime.services.push_sender.messages
    ]


@router.post("/reset")
async def reset_state(runtime: RuntimeDep):
    await restore_snapshot(runtime.settings.database_url)
    runtime.services.push_sender.messages.clear()
