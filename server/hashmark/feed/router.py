import logging
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, File

from hashmark.core.dependencies import Runtime, RuntimeDep, SessionDep
from hashmark.feed.authorization import FEED_BEARER, FeedRoute
from hashmark.feed.game_import import import_games
from hashmark.feed.player_import import import_players
from hashmark.feed.schemas import ImportReport, ImportUpload
from hashmark.feed.service import import_league_file
from hashmark.feed.sources import Importer, read_upload
from hashmark.feed.touchdown_import import import_touchdowns
from hashmark.leagues.dependencies import LeagueIdPath, SeasonPath
from hashmark.standings.jobs import drain_scoring_jobs

router = APIRouter(
    prefix="/feed/{leagueId}/{season}",
    tags=["feed"],
    route_class=FeedRoute,
    dependencies=[Depends(FEED_BEARER)],
)


logger = logging.getLogger(__name__)


async def score_after_response(runtime: Runtime) -> None:
    """An exception here would make uvicorn close the connection under the feed's next request."""
    try:
        await drain_scoring_jobs(runtime)
    except Exception:
        logger.exception("Scoring after an import failed; the scheduled job will repeat it")


@dataclass(frozen=True)
class FeedRequest:
    league_id: LeagueIdPath
    season: SeasonPath
    upload: Annotated[ImportUpload, File()]
    session: SessionDep
    runtime: RuntimeDep
    background_tasks: BackgroundTasks

    async def run_import(self, importer: Importer) -> ImportReport:
        report = await import_league_file(
            self.session,
            importer=importer,
            league_id=self.league_id,
            season=self.season,
            source=await read_upload(self.upload, season=self.season),
            clock=self.runtime.services.clock,
        )
        self.background_tasks.add_task(score_after_response, self.runtime)
        return report


FeedRequestDep = Annotated[FeedRequest, Depends()]


@router.post("/games")
async def import_league_games(request: FeedRequestDep) -> ImportReport:
    return await request.run_import(import_games)


@router.post("/players")
async def import_league_players(request: FeedRequestDep) -> ImportReport:
    return await request.run_import(import_players)


@router.post("/touchdowns")
async def import_league_touchdowns(request: FeedRequestDep) -> ImportReport:
    return await request.run_import(import_touchdowns)
