"""Turns team names as people type them into a schedule's teams."""

from collections.abc import Collection, Iterable

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from hashmark.core.errors import ContentTooLargeError
from hashmark.leagues.models import Schedule, Team
from hashmark.leagues.nfl_teams import NFL_LEAGUE_ID, NFL_TEAMS
from hashmark.leagues.team_names import (
    build_abbreviation,
    build_colors,
    find_nfl_team,
    find_nfl_team_by_full_name,
    is_short_code,
    normalize_team_name,
)

MAX_TEAMS_PER_SCHEDULE = 1_000
"""Deriving unique abbreviations takes quadratic time for similar names."""
NFL_ABBREVIATIONS = {team.abbreviation for team in NFL_TEAMS}
MIN_NFL_NAME_SHARE = 0.9
"""Schools share nicknames with NFL teams, so a mere majority of NFL names proves nothing."""
MIN_NFL_NICKNAME_COUNT = 8
"""Fewer nicknames than this, such as "Eagles" and "Lions", can all belong to schools."""


def check_team_count(team_count: int) -> None:
    if team_count > MAX_TEAMS_PER_SCHEDULE:
        raise ContentTooLargeError(
            "too_many_teams",
            f"A schedule can have up to {MAX_TEAMS_PER_SCHEDULE:,} teams",
            f"Schedule would have more than {MAX_TEAMS_PER_SCHEDULE} teams",
        )


class TeamDirectory:
    """A schedule's teams, looked up by name."""

    def __init__(self, schedule: Schedule, teams: Iterable[Team]) -> None:
        self.schedule = schedule
        self.teams_by_abbreviation = {team.abbreviation: team for team in teams}
        self.teams_by_name = {
            normalize_team_name(team.name): team for team in self.teams_by_abbreviation.values()
        }

    def find_team(self, name: str) -> Team | None:
        team = self.teams_by_name.get(normalize_team_name(name))
        team = team or self.teams_by_abbreviation.get(name)
        if team is None and (nfl_team := find_nfl_team(name)):
            return self.teams_by_name.get(normalize_team_name(nfl_team.name))
        return team

    def is_nfl_schedule(self, names: Collection[str]) -> bool:
        """Whether a short name among `names`, such as "Eagles" or "MIA", means the NFL team."""
        if self.schedule.league_id == NFL_LEAGUE_ID:
            return True
        new_names = [name for name in names if self.find_team(name) is None]
        nfl_names = [name for name in self.teams_by_name if find_nfl_team_by_full_name(name)]
        nfl_names += [name for name in new_names if find_nfl_team(name)]
        if len(nfl_names) < MIN_NFL_NAME_SHARE * (len(self.teams_by_name) + len(new_names)):
            return False
        return len(nfl_names) >= MIN_NFL_NICKNAME_COUNT or any(
            find_nfl_team_by_full_name(name) or name in NFL_ABBREVIATIONS for name in nfl_names
        )

    def add_team(self, name: str, *, is_nfl_schedule: bool) -> Team:
        nfl_team = find_nfl_team(name) if is_nfl_schedule else find_nfl_team_by_full_name(name)
        if nfl_team is None:
            code = nickname = name
            primary_color, secondary_color = build_colors(name)
        else:
            code, _, nickname, primary_color, secondary_color = nfl_team
            name = nfl_team.name
        team = Team(
            schedule_id=self.schedule.id,
            abbreviation=build_abbreviation(code, self.teams_by_abbreviation),
            name=name,
            nickname=nickname,
            primary_color=primary_color,
            secondary_color=secondary_color,
        )
        self.teams_by_abbreviation[team.abbreviation] = team
        self.teams_by_name[normalize_team_name(name)] = team
        return team


async def load_team_directory(session: AsyncSession, *, schedule: Schedule) -> TeamDirectory:
    teams = await session.exec(select(Team).where(Team.schedule_id == schedule.id))
    return TeamDirectory(schedule, teams)


async def resolve_teams(
    session: AsyncSession, *, schedule: Schedule, names: Iterable[str]
) -> dict[str, str]:
    """Return the abbreviation of each of `names`, creating the teams that `schedule` lacks."""
    directory = await load_team_directory(session, schedule=schedule)
    # Short codes go first, so that no derived abbreviation takes one.
    ordered_names = sorted(set(names), key=lambda name: (not is_short_code(name), name))
    is_nfl_schedule = directory.is_nfl_schedule(ordered_names)
    abbreviations = {}
    for name in ordered_names:
        team = directory.find_team(name)
        if team is None:
            check_team_count(len(directory.teams_by_abbreviation) + 1)
            team = directory.add_team(name, is_nfl_schedule=is_nfl_schedule)
            session.add(team)
        abbreviations[name] = team.abbreviation
    await session.flush()
    return abbreviations
