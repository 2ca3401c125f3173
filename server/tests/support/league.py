"""A small league season, loaded through the path that the feed uses."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from hashmark.formats.player_names import normalize_player_name
from hashmark.formats.types import GameStatus
from hashmark.leagues.models import Game, Player, Schedule
from hashmark.leagues.teams import resolve_teams
from hashmark.schedule_changes.service import GameUpdate, apply_game_changes
from tests.support.server import Server

FIRST_KICKOFF = datetime(2030, 9, 6, 0, 20, tzinfo=UTC)
"""Thursday night of week 1."""
SUNDAY_OFFSET = timedelta(days=2, hours=16, minutes=40)
KICKOFF_OFFSETS = [timedelta(0), SUNDAY_OFFSET, SUNDAY_OFFSET, timedelta(days=4)]
MATCHUPS = [("BAL", "KC"), ("GB", "PHI"), ("PIT", "ATL"), ("NYJ", "SF")]
"""(away, home) on Thursday, Sunday, Sunday and Monday, the same in every week."""


def build_game(week, away_team, home_team, kickoff, **values):
    return dict(week=week, away_team=away_team, home_team=home_team, kickoff=kickoff, **values)


def build_season(week_count=3):
    return [
        build_game(week, *matchup, FIRST_KICKOFF + timedelta(weeks=week - 1) + offset)
        for week in range(1, week_count + 1)
        for matchup, offset in zip(MATCHUPS, KICKOFF_OFFSETS, strict=True)
    ]


@dataclass
class League:
    server: Server
    schedule: Schedule
    games: list[Game]
    """As they were created."""

    def get_game(self, team, week=1):
        return next(
            game
            for game in self.games
            if game.week == week and team in (game.home_team, game.away_team)
        )

    def get_game_id(self, team, week=1):
        return str(self.get_game(team, week).id)

    def build_pick(self, team, week=1, **fields):
        return {"gameId": self.get_game_id(team, week), "team": team, **fields}

    def apply_changes(self, *, new_games=(), updates=()):
        async def apply_in_transaction(session):
            return await apply_game_changes(
                session,
                schedule=self.schedule,
                new_games=new_games,
                updates=[
                    GameUpdate(await session.get_one(Game, UUID(game_id)), values)
                    for game_id, values in updates
                ],
                now=self.server.clock.get_time(),
            )

        report = self.server.run_in_transaction(apply_in_transaction)
        self.server.run_scoring_jobs()
        return report

    def update_game(self, team, week=1, /, **values):
        """Change a game as the feed would. `values` are attributes of `Game`."""
        if "status" in values:
            values["status"] = GameStatus(values["status"])
        return self.apply_changes(updates=[(self.get_game_id(team, week), values)])

    def finish_game(self, team, score, opponent_score, week=1, **values):
        is_home = self.get_game(team, week).home_team == team
        home_score, away_score = (score, opponent_score) if is_home else (opponent_score, score)
        self.update_game(
            team, week, status="final", home_score=home_score, away_score=away_score, **values
        )

    def advance_to_kickoff(self, team, week=1, **offset):
        self.server.clock.time = self.get_game(team, week).kickoff + timedelta(**offset)
        self.server.run_scoring_jobs()

    def add_players(self, team, *names):
        async def insert_players(session):
            session.add_all(
                Player(
                    schedule_id=self.schedule.id,
                    team=team,
                    name=name,
                    name_key=normalize_player_name(name),
                )
                for name in names
            )

        self.server.run_in_transaction(insert_players)


def create_league(server, games=None, season="2030"):
    schedule = Schedule(league_id="nfl", season=season)
    rows = [
        Game(schedule_id=schedule.id, updated_at=server.clock.get_time(), **values)
        for values in games or build_season()
    ]

    async def insert_schedule(session):
        session.add(schedule)
        await session.flush()
        names = {team for game in rows for team in (game.home_team, game.away_team)}
        await resolve_teams(session, schedule=schedule, names=names)

    server.run_in_transaction(insert_schedule)
    league = League(server, schedule, rows)
    league.apply_changes(new_games=rows)
    return league
