"""Creates, migrates and drops the databases that development, tests and benchmarks use."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from pydantic_settings import SettingsConfigDict
from sqlalchemy import make_url

from hashmark.core.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/hashmark"
SERVER_DIRECTORY = Path(__file__).parent.parent


class DevDatabaseSettings(DatabaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    database_url: str = DEFAULT_DATABASE_URL


def get_database_url() -> str:
    """Return DATABASE_URL from the environment, else from the project's .env, else the default."""
    return DevDatabaseSettings().database_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def execute_maintenance_sql(database_url: str, template: str) -> None:
    """Run `template`, with `{name}` as the database's quoted name, from outside that database."""
    quoted_name = '"{}"'.format(str(make_url(database_url).database).replace('"', '""'))

    async def execute_statement() -> None:
        connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
        try:
            await connection.execute(template.format(name=quoted_name))
        finally:
            await connection.close()

    asyncio.run(execute_statement())


def create_database(database_url: str) -> None:
    execute_maintenance_sql(
        database_url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
    )


def migrate_database(database_url: str) -> None:
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    command.upgrade(config, "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the address of a new, migrated database on the PostgreSQL server of `server_url`."""
    database_url = replace_database_name(server_url, f"hashmark_temporary_{uuid4().hex}")
    create_database(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        execute_maintenance_sql(database_url, "DROP DATABASE {name} WITH (FORCE)")
