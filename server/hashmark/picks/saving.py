"""The one path by which a person saves a pick set."""

from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ConflictError, InvalidInputError
from hashmark.formats.types import PickSetContext, PickSetError, Selection
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolWeek
from hashmark.picks.models import PickSource
from hashmark.picks.proxy import report_proxy_picks
from hashmark.picks.schemas import PickSetUpdate
from hashmark.picks.selections import build_selections
from hashmark.picks.storage import SavedPickSet, load_pick_set, replace_pick_set
from hashmark.pools.access import EntryAccess
from hashmark.pools.models import Pool


def get_prediction_game(pool: Pool, week: PoolWeek) -> PoolGame | None:
    return week.last_game if pool.has_weekly_tiebreak else None


def require_unlocked_games(changed_games: Sequence[PoolGame]) -> None:
    if game_ids := [game.id for game in changed_games if game.is_locked]:
        raise ConflictError(
            "picks_locked",
            "Picks are locked",
            f"Request adds, changes or removes picks on locked gameIds={list(map(str, game_ids))}",
            game_ids=game_ids,
        )


def require_playable_games(
    week: PoolWeek, selections: Sequence[Selection], saved: SavedPickSet
) -> None:
    """A pick already on a postponed or cancelled game may stay, and change its weight."""
    saved_choices = {selection._replace(confidence=None) for selection in saved.selections}
    void_games = [
        week.games_by_id[selection.game_id]
        for selection in selections
        if selection._replace(confidence=None) not in saved_choices
        and week.games_by_id[selection.game_id].result.status.is_void
    ]
    if void_games:
        game = void_games[0]
        raise ConflictError(
            "game_not_playable",
            f"{game.label} is {game.result.status}",
            f"gameId={game.id} has status={game.result.status} and takes no new pick",
            game_ids=[game.id for game in void_games],
        )


def require_current_revision(saved: SavedPickSet, revision: int | None) -> None:
    if revision is not None and revision != saved.revision:
        raise ConflictError(
            "revision_conflict",
            "These picks were changed on another device",
            f"revision={revision} is stale; the stored revision is {saved.revision}",
        )


def build_context(pool: Pool, week: PoolWeek, saved: SavedPickSet) -> PickSetContext:
    used_team_weeks = {pick.team: pick.week for pick in saved.other_week_picks}
    return PickSetContext(pool, week.games_by_id, used_team_weeks)


async def apply_pick_set_update(
    session: AsyncSession,
    *,
    access: EntryAccess,
    week: PoolWeek,
    saved: SavedPickSet,
    update: PickSetUpdate,
) -> None:
    pool = access.pool
    selections = await build_selections(
        session, pool=pool, week=week, picks=update.picks, saved_selections=saved.selections
    )
    changed_game_ids = {item.game_id for item in set(selections) ^ set(saved.selections)}

    prediction = saved.prediction
    prediction_game = get_prediction_game(pool, week)
    if prediction_game and "total_points_prediction" in update.model_fields_set:
        prediction = update.total_points_prediction
        if prediction != saved.prediction:
            changed_game_ids.add(prediction_game.id)

    if not changed_game_ids and len(selections) == len(saved.picks):
        # A repeat of a request whose response was lost succeeds, whatever its revision.
        return
    require_current_revision(saved, update.revision)
    require_unlocked_games([game for game in week.games if game.id in changed_game_ids])
    access.require_active_entry(access.entry)
    require_playable_games(week, selections, saved)
    pool.rules.validate_pick_set(selections, build_context(pool, week, saved))

    is_own_entry = access.owns_entry(access.entry)
    if not is_own_entry:
        await report_proxy_picks(session, access=access, week=week)
    await replace_pick_set(
        session,
        saved=saved,
        selections=selections,
        prediction=prediction,
        source=PickSource.MEMBER if is_own_entry else PickSource.COMMISSIONER,
        now=access.now,
    )


async def save_pick_set(
    session: AsyncSession, *, access: EntryAccess, week: PoolWeek, update: PickSetUpdate
) -> SavedPickSet:
    """Replace the entry's picks for `week`, or raise and change nothing. Needs `PickWrite`."""
    saved = await load_pick_set(session, pool=access.pool, entry=access.entry, week=week.number)
    try:
        await apply_pick_set_update(session, access=access, week=week, saved=saved, update=update)
    except PickSetError as error:
        # A stale copy of the pick set may be the cause, which a refetch corrects.
        require_current_revision(saved, update.revision)
        raise InvalidInputError(
            error.code, error.message, error.detail, game_ids=error.game_ids
        ) from error
    return saved
