"""Invented players for the 32 teams."""

from itertools import product
from random import Random
from typing import NamedTuple

from hashmark.leagues.nfl_teams import NFL_TEAMS

FIRST_NAMES_TEXT = """
Abel Amos Andre Anton Beau Bram Cal Cedric Cyrus D.J. Dario Dell Desmond Dorian Eamon Efrain
Elias Emmett Enzo Felix Gideon Grady Hollis Idris Ignacio Ivan Jalen Jamari Jonah José Judah Kellan
Kenji Kofi Lamont Lennox Linus Luca Malik Mateo Milo Nico Nolan Omari Orson Otis Quincy Rafe
Reggie Rohan Rory Silas Tariq Tavon Teo Tobias Ty Vaughn Wade Xavier Yusuf Zeke
"""
LAST_NAMES_TEXT = """
Abernathy Adeyemi Alcott Ashby Bancroft Bellamy Blackwood Bramlett Calloway Carraway Castellanos
Coldwell Crenshaw Dalrymple Delacroix Dunmore Easterly Ellery Fairbanks Fonoti Galloway Garrity
Greenlee Halloran Hathaway Holloway Ingalls Iverly Jessup Kealoha Kingsley Lachance Larkin Lockridge
Maddox Marchetti Merriweather Montague Nakamura Northcutt O'Dell Oakes Okonkwo Pemberton Prewitt
Quintero Radcliffe Redfern Rourke Salcedo Sandoval-Reyes Stallings Thackery Truesdale Underhill
Valdés Vandermeer Wexler Whitlock Winslow Yarbrough Zeller
"""

SCORING_POSITIONS = ["RB", "WR", "WR", "TE", "RB", "WR", "QB", "TE"]
"""The first players of each roster, who score all of its touchdowns."""
DEPTH_POSITIONS = ["QB", "RB", "WR", "WR", "TE", "OL", "OL", "OL", "DL", "DL", "LB", "DB", "DB"]
ROSTER_POSITIONS = [*SCORING_POSITIONS, *DEPTH_POSITIONS * 6, *["LB", "DB"] * 3, "K", "P"]


class RosterPlayer(NamedTuple):
    name: str
    position: str


Rosters = dict[str, list[RosterPlayer]]


def generate_rosters() -> Rosters:
    names = [" ".join(pair) for pair in product(FIRST_NAMES_TEXT.split(), LAST_NAMES_TEXT.split())]
    Random("rosters").shuffle(names)
    return {
        team.abbreviation: [RosterPlayer(names.pop(), position) for position in ROSTER_POSITIONS]
        for team in NFL_TEAMS
    }


def choose_likely_scorer(random: Random, roster: list[RosterPlayer]) -> str:
    weights = range(len(SCORING_POSITIONS), 0, -1)
    return random.choices(roster[: len(SCORING_POSITIONS)], weights)[0].name
