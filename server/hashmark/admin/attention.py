"""What a commissioner has to fix before the pool can score correctly."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta

from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.admin.schemas import AttentionItemPublic, AttentionKind
from hashmark.box.state import BoxState
from hashmark.core.text import format_count
from hashmark.formats.box import QUARTER_COUNT, Digits, list_winning_squares
from hashmark.formats.types import GameStatus
from hashmark.games.pool_game import PoolGame, find_line
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.picks.models import Pick
from hashmark.pools.models import Entry, Pool

RESULT_DUE_DELAY = timedelta(hours=5)
DRAW_DUE_LEAD_TIME = timedelta(hours=24)
SQUARE_COUNT = 100
MAX_NAMED_GAMES = 3
MAX_REVIVED_ENTRIES = 50
ORDERED_DIGITS = Digits(range(10), range(10))


def build_item(
    kind: AttentionKind,
    title: str,
    description: str,
    *,
    week: int | None = None,
    entry: Entry | None = None,
) -> AttentionItemPublic:
    return AttentionItemPublic(
        kind=kind, title=title, description=description, week=week, entry=entry
    )


def describe_games(week: PoolWeek, games: Sequence[PoolGame]) -> str:
    labels = ", ".join(game.label for game in games[:MAX_NAMED_GAMES])
    other_count = len(games) - MAX_NAMED_GAMES
    return f"{week.label} · {labels}" + (f" and {other_count} more" if other_count > 0 else "")


def is_result_overdue(game: PoolGame, now: datetime) -> bool:
    return game.result.status is not GameStatus.FINAL and now >= game.kickoff + RESULT_DUE_DELAY


def lacks_quarter_scores(pool: Pool, game: PoolGame) -> bool:
    # Which quarters have a winner does not depend on the order of the digits.
    return len(list_winning_squares(game.result, ORDERED_DIGITS, pool)) < QUARTER_COUNT


def find_game_items(pool: Pool, schedule: PoolSchedule) -> Iterator[AttentionItemPublic]:
    due_week_numbers = {week.number for week in schedule.due_weeks}
    are_other_games_over = all(
        game.result.status is GameStatus.FINAL
        for week in schedule.weeks
        for game in week.playable_games
    )
    for week in schedule.weeks:
        needs_lines = pool.rules.uses_spread(pool) and week.number in due_week_numbers
        finals = [game for game in week.games if game.result.status is GameStatus.FINAL]
        games_by_problem = {
            (AttentionKind.MISSING_LINES, "with no spread"): [
                game for game in week.open_games if needs_lines and find_line(game.source) is None
            ],
            (AttentionKind.OVERDUE_RESULTS, "with no final score"): [
                game for game in week.playable_games if is_result_overdue(game, schedule.now)
            ],
            (AttentionKind.OVERDUE_RESULTS, "to score or cancel before the pool can end"): [
                game
                for game in week.games
                if are_other_games_over and game.result.status is GameStatus.POSTPONED
            ],
            (AttentionKind.MISSING_SCORERS, "with no touchdown scorers"): [
                game for game in finals if not pool.rules.can_score(game.result)
            ],
            (AttentionKind.MISSING_QUARTER_SCORES, "missing quarter scores"): [
                game
                for game in finals
                if not pool.rules.has_picks and lacks_quarter_scores(pool, game)
            ],
        }
        for (kind, problem), games in games_by_problem.items():
            if games:
                title = f"{format_count(len(games), 'game')} {problem}"
                yield build_item(kind, title, describe_games(week, games), week=week.number)


def is_draw_due(box: BoxState, now: datetime) -> bool:
    """An open grid with free squares and time to fill them needs no draw yet."""
    is_kickoff_near = box.game.kickoff - now <= DRAW_DUE_LEAD_TIME
    is_ready = box.is_locked or is_kickoff_near or len(box.active_claims) == SQUARE_COUNT
    return box.digits is None and is_ready and not box.game.result.status.is_void


def find_setup_items(
    pool: Pool, schedule: PoolSchedule, box: BoxState | None, *, is_private: bool, player_count: int
) -> Iterator[AttentionItemPublic]:
    if is_private and not schedule.weeks:
        yield build_item(
            AttentionKind.EMPTY_SCHEDULE, "No games yet", "Add games so that members can play"
        )
    elif is_private and pool.rules.has_players and player_count == 0:
        yield build_item(
            AttentionKind.EMPTY_ROSTERS, "No players yet", "Add players so that members can pick"
        )
    if box is not None and is_draw_due(box, schedule.now):
        yield build_item(
            AttentionKind.UNDRAWN_GRID, "Digits not drawn", "No quarter has a winner until you draw"
        )


async def list_revived_entry_items(
    session: AsyncSession, *, pool: Pool
) -> list[AttentionItemPublic]:
    """Find the entries that missed a week because a wrong result had eliminated them."""
    has_pick = exists().where(
        col(Pick.entry_id) == Entry.id, col(Pick.week) == Entry.eliminated_week
    )
    statement = (
        select(Entry)
        .where(
            Entry.pool_id == pool.id,
            col(Entry.eliminated_week) > col(Entry.previous_eliminated_week),
            col(Entry.marked_eliminated_week).is_(None),
            ~col(Entry.is_removed),
            ~has_pick,
        )
        .order_by(col(Entry.sequence_number))
        .limit(MAX_REVIVED_ENTRIES)
    )
    return [
        build_item(
            AttentionKind.REVIVED_ENTRY,
            f"{entry.name} couldn't pick in week {entry.eliminated_week}",
            f"Shown as out until week {entry.previous_eliminated_week} was corrected",
            week=entry.eliminated_week,
            entry=entry,
        )
        for entry in await session.exec(statement)
    ]
