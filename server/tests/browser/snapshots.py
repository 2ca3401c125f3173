"""Saves a database's rows and restores them while the server stays connected."""

import asyncio

import asyncpg
from sqlmodel import SQLModel

RETRY_INTERVAL_SECONDS = 0.02


def list_table_names():
    return [f'"{table.name}"' for table in SQLModel.metadata.sorted_tables]


async def execute_statements(database_url, statements):
    """Run `statements` in one transaction."""
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(";".join(statements))
    finally:
        await connection.close()


async def save_snapshot(database_url):
    copies = [f"CREATE TABLE snapshot.{name} AS TABLE {name}" for name in list_table_names()]
    await execute_statements(database_url, ["CREATE SCHEMA snapshot", *copies, "ANALYZE"])


async def restore_snapshot(database_url):
    names = list_table_names()
    statements = [
        # Waiting for one table while holding another could deadlock with a scheduled job.
        f"LOCK TABLE {', '.join(names)} NOWAIT",
        *(f"DELETE FROM {name}" for name in reversed(names)),
        *(f"INSERT INTO {name} TABLE snapshot.{name}" for name in names),
    ]
    while True:
        try:
            return await execute_statements(database_url, statements)
        except asyncpg.LockNotAvailableError:
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)
