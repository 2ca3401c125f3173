"""What one scoring run has to redo in one pool."""

import sys
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.box.state import BoxState, load_box_states
from hashmark.games.pool_game import PoolGame
from hashmark.games.pool_schedule import PoolSchedule, PoolWeek
from hashmark.games.service import load_pool_schedules
from hashmark.picks.saving import get_prediction_game
from hashmark.pools.models import Pool
from hashmark.standings.week_ranking import RankedWeek, WeekChange

AFTER_LAST_WEEK = sys.maxsize
"""Ranking from this week on ranks the season table alone."""


@dataclass
class ScoringPlan:
    pool: Pool
    schedule: PoolSchedule
    box: BoxState | None
    changed_games: dict[int, list[PoolGame]] = field(default_factory=dict)
    """By week: the games whose picks are graded again."""
    first_ranked_week: int | None = None
    """Ranks are redone from this week on. None leaves every table as it is."""
    unscored_weeks: set[int] = field(default_factory=set)
    """The weeks that lose their table in this run."""

    def rank_from(self, week: int) -> None:
        if self.first_ranked_week is None or week < self.first_ranked_week:
            self.first_ranked_week = week

    def add_games(self, week: PoolWeek, games: list[PoolGame]) -> None:
        if games:
            self.changed_games.setdefault(week.number, []).extend(games)
            self.rank_from(week.number)

    def add_changed_games(self, game_ids: Collection[UUID] | None) -> None:
        for week in self.schedule.weeks:
            if game_ids is None or self.box is not None:
                self.add_games(week, week.games)
            else:
                games = week.games_by_id
                self.add_games(week, [games[id_] for id_ in games.keys() & game_ids])

    def add_elimination_change(self, first_week: int) -> None:
        """Picks after an elimination do not score, so the later weeks are graded again."""
        self.rank_from(first_week)
        for week in self.schedule.weeks:
            if week.number > first_week and week.has_final_game:
                self.add_games(week, week.games)

    def update_scored_weeks(self) -> None:
        """Store which weeks have a table."""
        old_weeks = set(self.pool.scored_weeks)
        weeks = [
            week
            for week in self.schedule.weeks
            if week.has_final_game or (self.box is not None and self.box.winning_squares)
        ]
        for week in weeks:
            if week.number not in old_weeks:
                self.add_games(week, week.games)
        self.pool.scored_weeks = [week.number for week in weeks]
        self.unscored_weeks = old_weeks.difference(self.pool.scored_weeks)
        for week_number in self.unscored_weeks:
            self.rank_from(week_number)

    def find_week_change(self, week: int) -> WeekChange | None:
        """Return None for a week whose table stays as it is, or that has none."""
        first_week = self.first_ranked_week
        if first_week is None or week < first_week or week not in self.pool.scored_weeks:
            return None
        if week in self.changed_games:
            return WeekChange.PICK_SCORES
        if any(other_week < week for other_week in (*self.changed_games, *self.unscored_weeks)):
            return WeekChange.EARLIER_WEEK
        return WeekChange.ORDER

    def is_week_complete(self, week: PoolWeek) -> bool:
        can_score = self.pool.rules.can_score
        is_over = week.has_final_game and week.is_finished
        return is_over and all(can_score(game.result) for game in week.playable_games)

    def find_total_points(self, week: PoolWeek) -> int | None:
        game = get_prediction_game(self.pool, week)
        if game is None or not self.pool.rules.can_score(game.result):
            return None
        return (game.result.home_score or 0) + (game.result.away_score or 0)

    def list_quarter_winner_ids(self) -> list[UUID]:
        if self.box is None:
            return []
        claims = (self.box.claims.get((item.row, item.col)) for item in self.box.winning_squares)
        return [claim.entry.id for claim in claims if claim]

    def build_ranked_week(self, week_number: int) -> RankedWeek:
        week = self.schedule.get_week(week_number)
        return RankedWeek(
            self.pool,
            list(week.games_by_id),
            self.is_week_complete(week),
            self.find_total_points(week),
            self.list_quarter_winner_ids(),
        )


async def load_plans(
    session: AsyncSession, *, pools: Sequence[Pool], now: datetime
) -> list[ScoringPlan]:
    """Return an empty plan for each pool."""
    schedules = await load_pool_schedules(session, pools=pools, now=now)
    boxes = await load_box_states(
        session, pools=pools, schedules=schedules, should_load_all_claims=False
    )
    return [ScoringPlan(pool, schedules[pool.id], boxes.get(pool.id)) for pool in pools]
