"""The rows of each export, heading first. Each is one query, read through a cursor."""

from collections.abc import AsyncIterator, Sequence
from typing import Any

from sqlalchemy import Row, TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ContentTooLargeError
from hashmark.exports.csv_files import Rows
from hashmark.games.pool_schedule import PoolWeek
from hashmark.games.service import load_pool_schedule
from hashmark.pools.access import PoolAccess
from hashmark.pools.models import Pool

BATCH_SIZE = 1000
MAX_SEASON_PICKS = 300_000
"""A season of 1,000 entries: about 25 MB, which the app holds in memory to share."""

SELECT_STANDINGS = text("""
    SELECT rank, name, display_name, points, wins, losses, ties, tiebreak, adjustment_points,
        eliminated_week
    FROM standings JOIN entries ON entries.id = entry_id LEFT JOIN users ON users.id = user_id
    WHERE standings.pool_id = :pool_id AND NOT is_removed ORDER BY rank
""")
SELECT_PICKS = text("""
    SELECT name, display_name, picks.week, game_id, team, confidence, margin, player_name, outcome,
        points, source, to_char(submitted_at AT TIME ZONE 'UTC', 'YYYY-MM-DD HH24:MI:SS')
    FROM entries JOIN picks ON entry_id = entries.id JOIN games ON games.id = game_id
        LEFT JOIN users ON users.id = user_id
    WHERE entries.pool_id = :pool_id AND NOT is_removed AND picks.week = ANY(:weeks)
    ORDER BY picks.week, sequence_number, kickoff, home_team, picks.id
""")
SELECT_SQUARES = text("""
    SELECT name, display_name, "row" + 1, col + 1, row_digits["row" + 1], col_digits[col + 1]
    FROM box_squares LEFT JOIN box_grids USING (pool_id)
        JOIN entries ON entries.id = entry_id LEFT JOIN users ON users.id = user_id
    WHERE box_squares.pool_id = :pool_id AND NOT is_removed ORDER BY "row", col
""")


async def stream_sql(
    session: AsyncSession, statement: TextClause, **parameters: object
) -> AsyncIterator[Row[Any]]:
    connection = await session.connection()
    async with connection.stream(statement, parameters) as result:
        async for rows in result.partitions(BATCH_SIZE):
            for row in rows:
                yield row


async def stream_standings(session: AsyncSession, *, access: PoolAccess) -> Rows:
    # A record is three columns, because a spreadsheet reads "8-3" as a date.
    yield (
        *("Rank", "Entry", "Member", "Points", "Wins", "Losses", "Ties", "Tiebreak"),
        *("Adjustments", "Eliminated in week"),
    )
    async for row in stream_sql(session, SELECT_STANDINGS, pool_id=access.pool.id):
        yield row


def require_exportable_season(pool: Pool, weeks: Sequence[PoolWeek]) -> None:
    pick_limits = (pool.rules.get_pick_limit(pool, len(week.games)) for week in weeks)
    pick_count = pool.entry_count * sum(pick_limits)
    if pick_count > MAX_SEASON_PICKS:
        raise ContentTooLargeError(
            "export_too_large",
            "This pool's season is too big for one file. Export one week at a time.",
            f"The season holds up to {pick_count} picks; the limit is {MAX_SEASON_PICKS}",
        )


async def stream_picks(session: AsyncSession, *, access: PoolAccess, week: int | None) -> Rows:
    """Yield the picks of `week`, or of every week when it is None."""
    pool = access.pool
    schedule = await load_pool_schedule(session, pool=pool, now=access.now)
    weeks = schedule.weeks if week is None else [schedule.get_week(week)]
    if week is None:
        require_exportable_season(pool, weeks)
    games_by_week = {item.number: item.games_by_id for item in weeks}
    uses_spread = pool.rules.uses_spread(pool)

    yield (
        *("Entry", "Member", "Week", "Away", "Home", "Pick", "Spread", "Weight", "Margin"),
        *("Player", "Outcome", "Points", "Made by", "Saved (UTC)"),
    )
    rows = stream_sql(session, SELECT_PICKS, pool_id=pool.id, weeks=list(games_by_week))
    async for entry_name, member_name, week_number, game_id, team, *details in rows:
        # A game can change its week between the two queries.
        if game := games_by_week[week_number].get(game_id):
            line = game.get_line(team) if uses_spread else None
            matchup = game.away_team, game.home_team
            yield (entry_name, member_name, week_number, *matchup, team, line, *details)


async def stream_squares(session: AsyncSession, *, access: PoolAccess) -> Rows:
    yield ("Entry", "Member", "Row", "Column", "Home digit", "Away digit")
    async for row in stream_sql(session, SELECT_SQUARES, pool_id=access.pool.id):
        yield row
