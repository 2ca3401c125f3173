from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.dependencies import Runtime
from hashmark.core.settings import Settings
from hashmark.formats.types import GameStatus
from hashmark.games.entry_deadline import find_new_entry_error
from hashmark.games.pool_status import get_pool_status
from hashmark.games.schemas import build_game_public
from hashmark.overview.loading import PoolOverview, load_overviews
from hashmark.overview.schemas import EntrySummaryPublic, PoolPublic
from hashmark.picks.progress import EntryProgress, build_progress
from hashmark.pools.access import build_pool_not_found_error
from hashmark.pools.models import Entry, Pool
from hashmark.standings.models import Standing
from hashmark.users.models import User


def build_invite_url(settings: Settings, code: str) -> str:
    if settings.public_url is None:
        return f"hashmark://join/{code}"
    return f"{settings.public_url.rstrip('/')}/join/{code}"


def list_my_progress(overview: PoolOverview) -> list[EntryProgress]:
    return [
        build_progress(overview.pool, entry, week, overview.my_selections[entry.id, week.number])
        for week in overview.schedule.due_weeks
        for entry, _ in overview.my_entries
    ]


def build_entry_summary(
    overview: PoolOverview, entry: Entry, standing: Standing, progress: Sequence[EntryProgress]
) -> EntrySummaryPublic:
    rival = next((item for item in overview.top_standings if item.entry_id != entry.id), None)
    box = overview.box
    claims = box.claims.values() if box else []
    return EntrySummaryPublic(
        id=entry.id,
        name=entry.name,
        rank=standing.rank,
        points=standing.points,
        points_lead=standing.points - rival.points if rival else None,
        eliminated=entry.is_eliminated,
        eliminated_week=entry.eliminated_week,
        revived_week=entry.revived_week,
        is_sole_survivor=entry.is_sole_survivor,
        due_pick_count=sum(item.due_pick_count for item in progress if item.entry is entry),
        square_count=sum(claim.entry is entry for claim in claims),
        won_quarters=box.list_won_quarters(entry) if box else [],
    )


def build_pool_public(overview: PoolOverview, user: User, settings: Settings) -> PoolPublic:
    pool, schedule, box = overview.pool, overview.schedule, overview.box
    progress = list_my_progress(overview)
    due_games = [game for item in progress for game in item.due_games]
    next_due_game = min(due_games, key=lambda game: game.lock_time, default=None)
    week_numbers = [week.number for week in schedule.weeks]
    return PoolPublic.model_validate(
        {
            **pool.model_dump(),
            "status": get_pool_status(pool, overview.league, schedule),
            "league_id": overview.league.league_id,
            "season": overview.league.season,
            "league_name": overview.league.name,
            "commissioner_name": overview.commissioner.public_name,
            "is_commissioner": pool.commissioner_id == user.id,
            "is_renewed": overview.is_renewed,
            "invite_url": build_invite_url(settings, pool.invite_code),
            "start_week": pool.start_week or min(week_numbers, default=None),
            "end_week": pool.end_week or max(week_numbers, default=None),
            "is_end_week_open": pool.end_week is None,
            "uses_spread": pool.rules.uses_spread(pool),
            "are_settings_frozen": schedule.has_started,
            "are_entries_open": find_new_entry_error(pool, schedule) is None,
            "weeks": [{"week": week.number, "label": week.label} for week in schedule.weeks],
            "current_week": schedule.current_week.number if schedule.current_week else None,
            "live_game_count": sum(
                game.result.status is GameStatus.LIVE for game in schedule.iterate_games()
            ),
            "next_lock_at": next_due_game.lock_time if next_due_game else schedule.next_lock_time,
            "due_pick_count": sum(item.due_pick_count for item in progress),
            "due_week": next_due_game.week if next_due_game else None,
            "box_game": build_game_public(box.game, overview.teams) if box else None,
            "is_grid_locked": box is not None and box.is_locked,
            "are_digits_drawn": box is not None and box.digits is not None,
            "my_entries": [
                build_entry_summary(overview, entry, standing, progress)
                for entry, standing in overview.my_entries
            ],
        }
    )


async def describe_pools(
    session: AsyncSession, *, pools: Sequence[Pool], user: User, runtime: Runtime
) -> list[PoolPublic]:
    overviews = await load_overviews(session, pools=pools, user=user, now=runtime.get_time())
    return [build_pool_public(overview, user, runtime.settings) for overview in overviews]


async def describe_pool(
    session: AsyncSession, *, pool: Pool, user: User, runtime: Runtime
) -> PoolPublic:
    descriptions = await describe_pools(session, pools=[pool], user=user, runtime=runtime)
    if not descriptions:
        raise build_pool_not_found_error(pool.id)
    return descriptions[0]
