"""Whatever a file holds, the importers answer with a report or a refusal."""

import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.fuzzing import SEEDED
from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, build_workbook, import_feed

ROWS = [GAMES_HEADER.split(","), ["1", KICKOFF, "BAL", "KC"]]
TEAMS = ["KC", "BAL", "Eagles", "École", "ß", ""]
SCORES = ["", "", "0", "7", "999"]
VALID_CELLS = {
    "games": {
        "external_id": ["a", "b", ""],
        "week": ["0", "1", "99"],
        "kickoff": [KICKOFF, "2030-09-01 1:00 PM ET", "13/9/30 13:00+14:00"],
        "away_team": TEAMS,
        "home_team": TEAMS,
        "status": ["", "final", "live", "cancelled"],
        "home_line": ["", "-3", "PK"],
        **dict.fromkeys(["away_score", "home_score", "home_q1", "away_q4"], SCORES),
    },
    "players": {"team": TEAMS, "player_name": ["A B", "a.b", "Jr."], "position": ["QB", ""]},
    "touchdowns": {"external_id": ["a", ""], "team": TEAMS, "player_name": ["A B", ""]},
}
ARBITRARY_CELLS = st.text(max_size=70) | st.text("0123456789:/-+.,TZ amp\0", max_size=30)


@st.composite
def generate_csv(draw, kind):
    columns = VALID_CELLS[kind]
    rows = draw(st.lists(st.tuples(*map(st.sampled_from, columns.values())).map(list), max_size=3))
    for row in rows:
        if draw(st.booleans()):
            row[draw(st.integers(0, len(row) - 1))] = draw(ARBITRARY_CELLS)
    text = io.StringIO()
    csv.writer(text).writerows([list(columns), *rows])
    return text.getvalue().encode()


@st.composite
def corrupt_bytes(draw, content):
    index = draw(st.integers(0, len(content)))
    return (
        content[:index] + draw(st.binary(max_size=8)) + content[index + draw(st.integers(0, 8)) :]
    )


def post_file(server, content, kind):
    return import_feed(server, content, kind=kind, league="fuzz/2030", expect=None).status_code


@pytest.fixture(autouse=True)
def import_one_game(server):
    content = build_csv(f"external_id,{GAMES_HEADER}", f"a,1,{KICKOFF},BAL,KC")
    import_feed(server, content, league="fuzz/2030")


@pytest.mark.parametrize("kind", VALID_CELLS)
@SEEDED
@given(data=st.data())
def test_arbitrary_cells_never_crash(server, kind, data):
    assert post_file(server, data.draw(generate_csv(kind)), kind) in {200, 422}


@SEEDED
@given(content=corrupt_bytes(build_csv(*map(",".join, ROWS))) | corrupt_bytes(build_workbook(ROWS)))
def test_corrupted_file_never_crashes(server, content):
    assert post_file(server, content, "games") in {200, 413, 422}
