import pytest

from tests.support.pools import create_pool
from tests.support.private_schedules import add_game, load_audit_events, pick_home_team


@pytest.fixture
def pool(commissioner):
    return create_pool(None, commissioner, "tdcalls")


def add_player(pool, name, team="Tigers", position=None, expect=201):
    player = {"name": name, "team": team, "position": position}
    return pool.commissioner.post(f"{pool.path}/players", json=player, expect=expect)


def edit_player(pool, player, expect=200, **fields):
    values = {"name": player["name"], "team": player["team"]["name"], **fields}
    return pool.commissioner.put(f"{pool.path}/players/{player['id']}", json=values, expect=expect)


def search_names(pool, search=""):
    page = pool.commissioner.read(f"{pool.path}/players", search=search)
    return [player["name"] for player in page["items"]]


def add_picked_player(pool):
    game, player = add_game(pool), add_player(pool, "DJ Moore")
    pick_home_team(pool, game, playerName="DJ Moore")
    return player


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("dj", ["D.J. Moore"]),
        ("jose", ["José Ruiz"]),
        ("wildcats", ["José Ruiz"]),
        ("tigers wr", ["D.J. Moore"]),
        ("%", []),
    ],
)
def test_search_matches_name_team_and_position(pool, search, expected):
    add_player(pool, "D.J. Moore", position="WR")
    add_player(pool, "José Ruiz", "Wildcats", "WR")

    assert search_names(pool, search) == expected


def test_same_name_on_one_team_is_refused(pool):
    add_player(pool, "D.J. Moore")

    assert add_player(pool, "dj moore", expect=409)["code"] == "duplicate_player"


def test_edit_is_audited(server, pool):
    edit_player(pool, add_player(pool, "Sam Lee", position="QB"), position="RB")

    event = load_audit_events(server)[-1]
    assert (event.old_value, event.new_value) == ("Sam Lee (TIG, QB)", "Sam Lee (TIG, RB)")


def test_player_is_deleted(pool, commissioner):
    player = add_player(pool, "Sam Lee")

    commissioner.delete(f"{pool.path}/players/{player['id']}", expect=204)

    assert search_names(pool) == []


def test_picked_player_cannot_be_deleted(pool, commissioner):
    player = add_picked_player(pool)

    commissioner.delete(f"{pool.path}/players/{player['id']}", expect=409)


def test_picked_player_cannot_be_renamed(pool):
    error = edit_player(pool, add_picked_player(pool), name="Sam Lee", expect=409)

    assert error["code"] == "player_has_picks"


def test_picked_players_punctuation_can_be_corrected(pool):
    edit_player(pool, add_picked_player(pool), name="D.J. Moore")

    assert search_names(pool) == ["D.J. Moore"]
