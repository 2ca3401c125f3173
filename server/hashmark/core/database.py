from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Any, TypeVar

import asyncpg
from sqlalchemy import ColumnElement, CursorResult, TextClause, any_, literal
from sqlalchemy.exc import DBAPIError, NoResultFound
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import Mapped
from sqlalchemy.orm.exc import StaleDataError
from sqlmodel.ext.asyncio.session import AsyncSession

CONNECTION_POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5
# Every query is a short index lookup. The defaults, which suit reports on spinning disks, make
# PostgreSQL compile such queries, or scan all picks for one large pool.
PLANNER_SETTINGS = {"jit": "off", "random_page_cost": "1.1"}
# Connection exception, transaction rollback (deadlock), insufficient resources, shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
FOREIGN_KEY_VIOLATION_SQLSTATE = "23503"

ValueT = TypeVar("ValueT")


def create_engine(database_url: str) -> AsyncEngine:
    # asyncpg parses the address itself, so that libpq options such as sslmode apply.
    connect = partial(
        asyncpg.connect,
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings=PLANNER_SETTINGS,
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on exit and rolls back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()


async def execute_sql(
    session: AsyncSession, statement: TextClause, **parameters: object
) -> CursorResult[Any]:
    """Run a textual statement after the session's pending changes."""
    await session.flush()
    connection = await session.connection()
    return await connection.execute(statement, parameters)


def is_any_of(column: Mapped[ValueT], values: Iterable[ValueT]) -> ColumnElement[bool]:
    """`column.in_(values)` as one array parameter: asyncpg takes at most 32,767 parameters."""
    return column == any_(literal(list(values)))


def is_transient_database_error(error: Exception) -> bool:
    """Whether repeating the transaction may succeed."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    # SQLAlchemy does not wrap the errors of opening a connection.
    return isinstance(error, PoolTimeoutError | OSError | asyncpg.PostgresError)


def is_deleted_row_error(error: Exception) -> bool:
    """Whether the transaction needed a row that another one has deleted since it was read."""
    if isinstance(error, DBAPIError):
        return getattr(error.orig, "sqlstate", None) == FOREIGN_KEY_VIOLATION_SQLSTATE
    return isinstance(error, StaleDataError | NoResultFound)
