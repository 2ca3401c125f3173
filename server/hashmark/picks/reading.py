from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.dependencies import Pagination
from hashmark.core.schemas import Page
from hashmark.games.pool_schedule import PoolWeek
from hashmark.leagues.models import Game
from hashmark.leagues.service import load_teams
from hashmark.picks.models import PickSetChange, StoredSelection
from hashmark.picks.progress import count_due_picks
from hashmark.picks.saving import get_prediction_game
from hashmark.picks.schemas import (
    HistoryPickPublic,
    PickPublic,
    PickSetChangePublic,
    PickSetPublic,
    UsedTeamPublic,
)
from hashmark.picks.storage import SavedPickSet
from hashmark.pools.access import EntryAccess
from hashmark.pools.models import Pool


async def build_pick_set_public(
    session: AsyncSession, *, pool: Pool, week: PoolWeek, saved: SavedPickSet
) -> PickSetPublic:
    teams = (
        await load_teams(session, schedule_id=pool.schedule_id) if saved.other_week_picks else {}
    )
    prediction_game = get_prediction_game(pool, week)
    return PickSetPublic(
        entry_id=saved.entry.id,
        week=week.number,
        picks=[PickPublic.model_validate(pick) for pick in saved.picks],
        revision=saved.revision,
        saved_at=saved.row.saved_at if saved.row else None,
        pick_limit=pool.rules.get_pick_limit(pool, len(week.games)),
        due_pick_count=count_due_picks(pool, saved.entry, week, saved.selections),
        used_teams=[
            UsedTeamPublic(week=pick.week, team=teams[pick.team], outcome=pick.outcome)
            for pick in saved.other_week_picks
        ],
        total_points_prediction=saved.prediction,
        prediction_game_id=prediction_game.id if prediction_game else None,
    )


async def list_pick_set_changes(
    session: AsyncSession, *, access: EntryAccess, pagination: Pagination
) -> Page[PickSetChangePublic]:
    is_entry_change = col(PickSetChange.entry_id) == access.entry.id
    total_count = (await session.exec(select(func.count()).where(is_entry_change))).one()
    changes = await session.exec(
        select(PickSetChange)
        .where(is_entry_change)
        .order_by(col(PickSetChange.id).desc())
        .limit(pagination.limit)
        .offset(pagination.offset)
    )
    games = await session.exec(
        select(Game.id, Game.away_team, Game.home_team).where(
            Game.schedule_id == access.pool.schedule_id
        )
    )
    labels = {str(game_id): f"{away} @ {home}" for game_id, away, home in games}

    def build_picks(selections: list[StoredSelection]) -> list[HistoryPickPublic]:
        return [
            HistoryPickPublic.model_validate(
                {**selection, "game_label": labels.get(selection["game_id"], "Deleted game")}
            )
            for selection in selections
        ]

    items = [
        PickSetChangePublic(
            id=str(change.id),
            week=change.week,
            source=change.source,
            added_picks=build_picks(change.added_picks),
            removed_picks=build_picks(change.removed_picks),
            old_prediction=change.old_prediction,
            new_prediction=change.new_prediction,
            saved_at=change.saved_at,
        )
        for change in changes
    ]
    return Page(items=items, total_count=total_count)
