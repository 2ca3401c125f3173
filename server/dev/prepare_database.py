"""Creates, migrates and seeds the development database, skipping what is already done."""

import asyncio
import sys
from contextlib import suppress

import asyncpg
from sqlalchemy import make_url

from dev.databases import create_database, get_database_url, migrate_database
from dev.seed.database import seed_empty_database
from hashmark.core.clock import SystemClock


def prepare_database() -> None:
    database_url = get_database_url()
    try:
        with suppress(asyncpg.DuplicateDatabaseError):
            create_database(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({error}). "
            "Start PostgreSQL, or set DATABASE_URL in .env (see .env.example)."
        )
    migrate_database(database_url)
    asyncio.run(seed_empty_database(database_url, now=SystemClock().get_time()))
    print("The database is ready. Test logins are listed in server/dev/README.md.")


if __name__ == "__main__":
    prepare_database()
