import asyncio
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Protocol, TypeVar

from fastapi import Depends, Path, Query
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import open_transaction
from hashmark.core.schemas import MAX_PAGE_SIZE, MAX_WEEK, Page
from hashmark.core.services import Services
from hashmark.core.settings import Settings

MAX_CONCURRENT_POLLS = 3
"""Well under the connection pool's size, so that a pick never queues behind the polls."""

ItemT = TypeVar("ItemT")


class DatabaseRuntime(Protocol):
    """The part of `Runtime` that the command line has too."""

    @property
    def engine(self) -> AsyncEngine: ...

    def get_time(self) -> datetime: ...


@dataclass(frozen=True)
class Runtime:
    """What one worker's requests and jobs share."""

    settings: Settings
    services: Services
    engine: AsyncEngine
    poll_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_POLLS)
    )

    def get_time(self) -> datetime:
        return self.services.clock.get_time()


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def open_session(runtime: RuntimeDep) -> AsyncIterator[AsyncSession]:
    async with open_transaction(runtime.engine) as session:
        yield session


# Function scope commits before the response is sent, so a failed commit is never a 200.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]


@dataclass(frozen=True)
class Pagination:
    limit: int
    offset: int

    def slice_items(self, items: Sequence[ItemT]) -> list[ItemT]:
        return list(items[self.offset : self.offset + self.limit])

    def build_page(self, items: Sequence[ItemT]) -> Page[ItemT]:
        return Page(items=self.slice_items(items), total_count=len(items))


async def get_pagination(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> Pagination:
    return Pagination(limit, offset)


PaginationDep = Annotated[Pagination, Depends(get_pagination)]
WeekPath = Annotated[int, Path(ge=0, le=MAX_WEEK)]
WeekQuery = Annotated[int | None, Query(ge=0, le=MAX_WEEK)]
