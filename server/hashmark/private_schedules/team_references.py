"""Rewrites every row that refers to a private schedule's team by its abbreviation."""

from sqlalchemy import TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.database import execute_sql
from hashmark.private_schedules.dependencies import ScheduleAccess

IS_IN_SCHEDULE = "schedule_id = :schedule_id"
IS_IN_POOL = "pool_id = :pool_id"
IS_OF_POOL_ENTRY = "entry_id IN (SELECT id FROM entries WHERE pool_id = :pool_id)"

# The new revision makes an app that holds the old abbreviation refetch before it saves.
UPDATE_PICKS = text(f"""
    WITH updated AS (
        UPDATE picks
        SET team = :new_team, player_key = CAST(:new_team AS varchar) || ' ' || player_name
        WHERE {IS_OF_POOL_ENTRY} AND team = :old_team
        RETURNING entry_id, week
    )
    UPDATE pick_sets SET revision = revision + 1
    WHERE (entry_id, week) IN (SELECT entry_id, week FROM updated)
""")


def build_column_update(table: str, column: str, condition: str) -> TextClause:
    return text(
        f"UPDATE {table} SET {column} = :new_team WHERE {condition} AND {column} = :old_team"
    )


def build_json_update(table: str, column: str, condition: str) -> TextClause:
    """For a JSONB array of objects with a `team` key."""
    old_item = "jsonb_build_object('team', CAST(:old_team AS text))"
    new_item = "jsonb_build_object('team', CAST(:new_team AS text))"
    return text(f"""
        UPDATE {table} SET {column} = (
            SELECT jsonb_agg(
                CASE WHEN item @> {old_item} THEN item || {new_item} ELSE item END ORDER BY index
            )
            FROM jsonb_array_elements({column}) WITH ORDINALITY AS items(item, index)
        )
        WHERE {condition} AND {column} @> jsonb_build_array({old_item})
    """)


REFERENCE_UPDATES = [
    build_column_update("games", "away_team", IS_IN_SCHEDULE),
    build_column_update("games", "home_team", IS_IN_SCHEDULE),
    build_column_update("players", "team", IS_IN_SCHEDULE),
    build_json_update("games", "touchdown_scorers", IS_IN_SCHEDULE),
    build_json_update("game_overrides", "touchdown_scorers", IS_IN_POOL),
    build_json_update("pick_set_changes", "added_picks", IS_OF_POOL_ENTRY),
    build_json_update("pick_set_changes", "removed_picks", IS_OF_POOL_ENTRY),
    UPDATE_PICKS,
]


async def replace_team_references(
    session: AsyncSession, *, access: ScheduleAccess, old_team: str, new_team: str
) -> None:
    """Picks, games and scorers change together, so no score changes."""
    for statement in REFERENCE_UPDATES:
        await execute_sql(
            session,
            statement,
            pool_id=access.pool.id,
            schedule_id=access.schedule.id,
            old_team=old_team,
            new_team=new_team,
        )
