import pytest

from hashmark.leagues.models import Schedule
from hashmark.leagues.nfl_teams import NFL_TEAMS
from hashmark.leagues.service import load_teams
from hashmark.leagues.team_names import build_colors, find_nfl_team
from hashmark.leagues.teams import resolve_teams


def resolve_batches(server, *batches, league_id=None):
    """Resolve each batch on one schedule, and return the last batch's teams by typed name."""

    async def resolve_names(session):
        schedule = Schedule(league_id=league_id, season=league_id and "2030")
        session.add(schedule)
        for names in batches:
            abbreviations = await resolve_teams(session, schedule=schedule, names=names)
        teams = await load_teams(session, schedule_id=schedule.id)
        return {name: teams[abbreviation] for name, abbreviation in abbreviations.items()}

    return server.run_in_transaction(resolve_names)


def get_contrast_with_white(color):
    channels = [int(color[index : index + 2], 16) / 255 for index in (1, 3, 5)]
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    )
    return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("LAR", "LA"),
        ("STL", "LA"),
        ("St. Louis Rams", "LA"),
        ("WSH", "WAS"),
        ("Washington Redskins", "WAS"),
        ("OAK", "LV"),
        ("SD", "LAC"),
        ("49ers", "SF"),
        ("kansas city chiefs", "KC"),
        ("N.Y. Jets", "NYJ"),
        ("Green Bay", "GB"),
    ],
)
def test_nfl_alias_resolves(name, expected):
    assert find_nfl_team(name).abbreviation == expected


def test_location_of_two_nfl_teams_matches_neither():
    assert find_nfl_team("New York") is None


def test_two_nfl_nicknames_stay_as_typed_on_private_schedule(server):
    teams = resolve_batches(server, ["Eagles", "Lions"])

    assert [team.name for team in teams.values()] == ["Eagles", "Lions"]


@pytest.mark.parametrize(
    "other_names",
    [
        ["Kansas City Chiefs"],
        ["KC"],
        ["Chiefs", "Bills", "Lions", "Packers", "49ers", "Seahawks", "Cowboys"],
    ],
)
def test_nickname_among_unambiguous_nfl_names_is_nfl_team(server, other_names):
    teams = resolve_batches(server, ["Eagles", *other_names])

    assert teams["Eagles"].name == "Philadelphia Eagles"


def test_nickname_added_to_schedule_of_nfl_teams_is_nfl_team(server):
    teams = resolve_batches(server, ["Kansas City Chiefs", "Buffalo Bills"], ["Eagles", "Lions"])

    assert teams["Eagles"].name == "Philadelphia Eagles"


def test_nickname_among_schools_is_not_nfl_team(server):
    teams = resolve_batches(server, ["Eagles", "Panthers", "Wildcats"])

    assert (teams["Eagles"].abbreviation, teams["Eagles"].name) == ("EAG", "Eagles")


def test_nickname_added_to_school_schedule_is_not_nfl_team(server):
    teams = resolve_batches(server, ["Wildcats", "Tigers"], ["Eagles", "Lions"])

    assert teams["Eagles"].name == "Eagles"


def test_full_nfl_name_resolves_among_schools(server):
    teams = resolve_batches(server, ["Philadelphia Eagles", "Wildcats"])

    assert teams["Philadelphia Eagles"].abbreviation == "PHI"


def test_short_code_is_kept_in_another_league(server):
    teams = resolve_batches(server, ["MIA", "UCLA"], league_id="ncaa")

    assert (teams["MIA"].abbreviation, teams["MIA"].name) == ("MIA", "MIA")


def test_similar_names_get_distinct_abbreviations(server):
    teams = resolve_batches(server, ["Ohio State", "Oregon State", "Oklahoma State", "OS"])

    assert [team.abbreviation for team in teams.values()] == ["OS", "OHI", "OKL", "ORE"]


def test_name_in_another_case_is_the_same_team(server):
    teams = resolve_batches(server, ["St. Mary's"], ["ST MARYS"])

    assert teams["ST MARYS"].name == "St. Mary's"


def test_white_text_is_readable_on_every_primary_color():
    colors = [team.primary_color for team in NFL_TEAMS]
    colors += [build_colors(f"Team {number}")[0] for number in range(3000)]

    assert min(map(get_contrast_with_white, colors)) >= 4.5
