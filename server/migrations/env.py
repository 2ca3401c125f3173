import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import hashmark
from hashmark.core.database import create_engine
from hashmark.core.settings import DatabaseSettings


def import_tables() -> None:
    for path in sorted(Path(hashmark.__file__).parent.glob("*/models.py")):
        import_module(f"hashmark.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_tables()
asyncio.run(migrate_database())
