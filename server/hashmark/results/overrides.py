from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.audit.models import AuditAction
from hashmark.audit.recording import record_audit_event
from hashmark.core.errors import InvalidInputError
from hashmark.formats.result_validation import ResultError, validate_result
from hashmark.formats.types import GameResult, QuarterScore, TouchdownScorer
from hashmark.games.models import GameOverride
from hashmark.games.pool_game import GameSource, PoolGame, get_result
from hashmark.games.service import get_or_create_override, load_pool_game
from hashmark.pools.access import PoolAccess
from hashmark.results.schemas import ResultUpdate
from hashmark.schedule_changes.snapshots import RescheduledGame, save_snapshots
from hashmark.standings.scoring import score_pools


def require_possible_result(result: GameResult, *, message_prefix: str = "") -> None:
    try:
        validate_result(result)
    except ResultError as error:
        message = message_prefix + error.message
        raise InvalidInputError("impossible_result", message, str(error)) from error


def build_result(update: ResultUpdate, game: PoolGame) -> GameResult:
    for scorer in update.touchdown_scorers or []:
        if scorer.team not in (game.home_team, game.away_team):
            raise InvalidInputError(
                "team_not_in_game",
                f"{scorer.team} isn't playing in {game.label}",
                f"touchdownScorers has team={scorer.team!r}, which is not in gameId={game.id}",
            )
    quarters, scorers = update.quarter_scores, update.touchdown_scorers
    result = GameResult(
        update.status,
        update.home_score,
        update.away_score,
        None if quarters is None else [QuarterScore(home=q.home, away=q.away) for q in quarters],
        None
        if scorers is None
        else [TouchdownScorer(team=item.team, player_name=item.player_name) for item in scorers],
    )
    require_possible_result(result)
    return result


def get_override_result(source: GameSource) -> GameResult | None:
    """Return what the commissioner entered, without the parts that come from the feed."""
    if not source.is_result_overridden:
        return None
    return GameResult(*(getattr(source.override, name) for name in GameResult.__dataclass_fields__))


def store_result(override: GameOverride, result: GameResult | None) -> None:
    for name in GameResult.__dataclass_fields__:
        setattr(override, name, getattr(result, name) if result else None)


def format_score(score: int | None) -> str:
    return "?" if score is None else str(score)


def format_result(game: PoolGame, result: GameResult, *, other_result: GameResult) -> str:
    """Return the status and score, with the quarters and scorers that `other_result` changes."""
    parts = [result.status.capitalize()]
    if result.home_score is not None or result.away_score is not None:
        parts.append(
            f"{game.away_team} {format_score(result.away_score)}, "
            f"{game.home_team} {format_score(result.home_score)}"
        )
    if result.quarter_scores and result.quarter_scores != other_result.quarter_scores:
        scores = (
            f"{format_score(score['away'])}–{format_score(score['home'])}"
            for score in result.quarter_scores
        )
        parts.append(f"Quarters {', '.join(scores)}")
    scorers = result.touchdown_scorers
    if scorers is not None and scorers != other_result.touchdown_scorers:
        names = ", ".join(scorer["player_name"] for scorer in scorers)
        parts.append(f"Touchdowns: {names or 'none'}")
    return " · ".join(parts)


async def replace_override(
    session: AsyncSession, *, access: PoolAccess, game: PoolGame, result: GameResult | None
) -> bool:
    """Store and log `result`, without scoring it. Return whether the override changed."""
    if result == get_override_result(game.source):
        return False
    override = await get_or_create_override(session, pool_id=access.pool.id, game_id=game.id)
    store_result(override, result)
    new_result = get_result(game.source._replace(override=override))
    if new_result.status.is_void:
        await save_snapshots(session, games=[RescheduledGame(access.pool, game)], now=access.now)
    record_audit_event(
        session,
        access,
        AuditAction.RESULT_SET if result else AuditAction.RESULT_CLEARED,
        subject=f"{game.label}, week {game.week}",
        old_value=format_result(game, game.result, other_result=new_result),
        new_value=format_result(game, new_result, other_result=game.result),
    )
    return True


async def override_result(
    session: AsyncSession, *, access: PoolAccess, game_id: UUID, update: ResultUpdate | None
) -> None:
    """Override a game's result in this pool and score it; None returns to the feed's result."""
    game = await load_pool_game(session, pool=access.pool, game_id=game_id, now=access.now)
    result = build_result(update, game) if update else None
    if await replace_override(session, access=access, game=game, result=result):
        await score_pools(session, pools=[access.pool], game_ids=[game.id], now=access.now)
