"""A generated season: matchups, lines, and the results of the games played so far."""

from dataclasses import dataclass
from datetime import datetime
from itertools import accumulate
from random import Random

from dev.seed.ids import derive_id
from dev.seed.kickoffs import CURRENT_WEEK, WEEK_COUNT, list_kickoffs
from dev.seed.rosters import Rosters, choose_likely_scorer, generate_rosters
from hashmark.formats.box import QUARTER_COUNT
from hashmark.formats.types import GameStatus, QuarterScore, TouchdownScorer
from hashmark.leagues.models import Game, Schedule
from hashmark.leagues.nfl_teams import NFL_LEAGUE_ID, NFL_TEAMS

BYE_WEEKS = range(6, 14)
BYE_TEAM_COUNT = 4
FEATURED_TEAMS = ["PHI", "DAL", "KC", "BUF", "SF", "SEA", "MIN", "CHI", "GB", "DET"]
"""The first games of the current week, as away and home pairs."""

TOUCHDOWN_POINTS = 7
QUARTER_POINTS = [0, 3, 7, 10, 14]
FAVORITE_WEIGHTS = [22, 20, 36, 12, 10]
UNDERDOG_WEIGHTS = [34, 24, 30, 7, 5]


@dataclass(frozen=True)
class Season:
    schedule: Schedule
    games_by_week: dict[int, list[Game]]
    rosters: Rosters
    now: datetime

    @property
    def start_time(self) -> datetime:
        return self.games_by_week[1][0].kickoff

    def get_game(self, *, week: int, index: int) -> Game:
        return self.games_by_week[week][index]


def list_matchups(random: Random, week: int) -> list[tuple[str, str]]:
    featured_teams = FEATURED_TEAMS if week == CURRENT_WEEK else []
    teams = [team.abbreviation for team in NFL_TEAMS if team.abbreviation not in featured_teams]
    random.shuffle(teams)
    teams = featured_teams + teams[BYE_TEAM_COUNT if week in BYE_WEEKS else 0 :]
    return list(zip(teams[::2], teams[1::2], strict=True))


def generate_quarter_points(random: Random, *, is_favorite: bool) -> list[int]:
    weights = FAVORITE_WEIGHTS if is_favorite else UNDERDOG_WEIGHTS
    return random.choices(QUARTER_POINTS, weights, k=QUARTER_COUNT)


def finish_game(random: Random, game: Game, rosters: Rosters) -> None:
    is_home_favored = (game.home_line or 0) < 0
    home_points: list[int] = []
    away_points: list[int] = []
    while sum(home_points) == sum(away_points):
        home_points = generate_quarter_points(random, is_favorite=is_home_favored)
        away_points = generate_quarter_points(random, is_favorite=not is_home_favored)
    game.status = GameStatus.FINAL
    game.home_score, game.away_score = sum(home_points), sum(away_points)
    game.quarter_scores = [
        QuarterScore(home=home, away=away)
        for home, away in zip(accumulate(home_points), accumulate(away_points), strict=True)
    ]
    scorers = {
        (team, choose_likely_scorer(random, rosters[team]))
        for team, points in [(game.home_team, home_points), (game.away_team, away_points)]
        for _ in range(sum(value // TOUCHDOWN_POINTS for value in points))
    }
    game.touchdown_scorers = [
        TouchdownScorer(team=team, player_name=name) for team, name in sorted(scorers)
    ]


def start_game(game: Game) -> None:
    game.status = GameStatus.LIVE
    game.home_score, game.away_score = 10, 7
    game.quarter_scores = [QuarterScore(home=3, away=7)]


def generate_week(schedule: Schedule, rosters: Rosters, *, week: int, now: datetime) -> list[Game]:
    random = Random(f"week {week}")
    matchups = list_matchups(random, week)
    kickoffs = list_kickoffs(week=week, game_count=len(matchups), now=now)
    games = [
        Game(
            id=derive_id(schedule.id, week, home_team),
            schedule_id=schedule.id,
            external_id=f"{week:02}_{away_team}_{home_team}",
            week=week,
            kickoff=kickoff,
            away_team=away_team,
            home_team=home_team,
            home_line=random.choice([-1, -1, 1]) * random.randint(2, 19) / 2,
            updated_at=min(kickoff, now),
        )
        for (away_team, home_team), kickoff in zip(matchups, kickoffs, strict=True)
    ]
    if week < CURRENT_WEEK:
        for game in games:
            finish_game(random, game, rosters)
    elif week == CURRENT_WEEK:
        finish_game(random, games[0], rosters)
        start_game(games[1])
    return games


def generate_season(now: datetime) -> Season:
    schedule = Schedule(id=derive_id("season"), league_id=NFL_LEAGUE_ID)
    rosters = generate_rosters()
    games_by_week = {
        week: generate_week(schedule, rosters, week=week, now=now)
        for week in range(1, WEEK_COUNT + 1)
    }
    season = Season(schedule, games_by_week, rosters, now)
    schedule.season = str(season.start_time.year)
    return season
