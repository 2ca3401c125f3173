"""Generates an entry's picks for the weeks played so far."""

from dataclasses import dataclass
from random import Random

from dev.seed.kickoffs import CURRENT_WEEK
from dev.seed.rosters import choose_likely_scorer
from dev.seed.season import Season
from hashmark.formats.types import GameStatus, Selection
from hashmark.leagues.models import Game
from hashmark.pools.models import Pool


@dataclass
class PickGenerator:
    season: Season
    pool: Pool
    random: Random
    accuracy: float
    """The chance of picking the winner of a final game, or the favorite of another."""
    due_pick_count: int
    eliminated_week: int | None

    def generate_pick_sets(self) -> dict[int, list[Selection]]:
        pick_sets: dict[int, list[Selection]] = {}
        last_week = self.eliminated_week or self.pool.end_week or CURRENT_WEEK
        for week in range(self.pool.start_week or 1, min(last_week, CURRENT_WEEK) + 1):
            if self.pool.rules.has_elimination:
                used_teams = {pick.team for picks in pick_sets.values() for pick in picks}
                picks = [self.generate_survivor_pick(week, used_teams)]
            else:
                picks = self.generate_week_picks(week)
            pick_sets[week] = self.drop_due_picks(picks) if week == CURRENT_WEEK else picks
        return {week: picks for week, picks in pick_sets.items() if picks}

    def drop_due_picks(self, picks: list[Selection]) -> list[Selection]:
        return picks[: max(len(picks) - self.due_pick_count, 0)]

    def choose_team(self, game: Game, *, should_win: bool) -> str:
        home_line = game.home_line or 0
        if game.status is GameStatus.FINAL:
            handicap = home_line if self.pool.rules.uses_spread(self.pool) else 0
            is_home_ahead = (game.home_score or 0) + handicap > (game.away_score or 0)
        else:
            is_home_ahead = home_line < 0
        return game.home_team if is_home_ahead == should_win else game.away_team

    def list_candidate_games(self, week: int, pick_count: int) -> list[Game]:
        """A single pick in the current week goes on an open game, so that it can be changed."""
        games = self.season.games_by_week[week]
        if week == CURRENT_WEEK and pick_count == 1:
            return [game for game in games if game.status is GameStatus.SCHEDULED]
        return games

    def generate_survivor_pick(self, week: int, used_teams: set[str]) -> Selection:
        picks = [
            Selection(game.id, self.choose_team(game, should_win=week != self.eliminated_week))
            for game in self.list_candidate_games(week, pick_count=1)
        ]
        return self.random.choice([pick for pick in picks if pick.team not in used_teams])

    def generate_week_picks(self, week: int) -> list[Selection]:
        rules = self.pool.rules
        pick_count = rules.get_pick_limit(self.pool, len(self.season.games_by_week[week]))
        games = self.random.sample(self.list_candidate_games(week, pick_count), pick_count)
        picks = []
        for weight, game in sorted(enumerate(games, start=1), key=lambda pair: pair[1].kickoff):
            team = self.choose_team(game, should_win=self.random.random() < self.accuracy)
            roster = self.season.rosters[team]
            player_name = choose_likely_scorer(self.random, roster) if rules.has_players else None
            confidence = weight if rules.has_weights else None
            margin = self.random.randint(3, 17) if rules.has_margins else None
            picks.append(Selection(game.id, team, confidence, margin, player_name))
        return picks
