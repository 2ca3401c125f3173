import pytest

from tests.support.pools import create_pool


@pytest.mark.parametrize(
    ("format_key", "pick_fields", "expected_points"),
    [
        ("pickem", {}, 1),
        ("high5", {}, 1),
        ("bestbet", {}, 1),
        ("confidence", {"confidence": 4}, 4),
        ("margin", {"margin": 3}, 7),
        ("survivor", {}, 1),
        ("tdcalls", {"playerName": "dj moore"}, 1),
    ],
)
def test_feed_final_scores_a_winning_pick(
    league, commissioner, member, format_key, pick_fields, expected_points
):
    league.add_players("KC", "DJ Moore")
    entry = create_pool(league, commissioner, format_key).join(member)
    entry.put_picks([league.build_pick("KC", **pick_fields)])

    scorers = [{"team": "KC", "player_name": "D.J. Moore"}]
    league.finish_game("KC", 27, 20, touchdown_scorers=scorers)

    standing = entry.read_standing()
    assert (standing["rank"], standing["points"]) == (1, expected_points)


def test_draw_scores_a_quarter_that_ended_before_it(league, commissioner):
    pool = create_pool(
        league, commissioner, "box", boxGameId=league.get_game_id("KC"), boxSquaresPerMember=100
    )
    entry = pool.commissioner_entry
    for row in range(10):
        for col in range(10):
            path = f"{pool.path}/box/squares/{row}/{col}"
            commissioner.put(path, json={"entryId": entry.id}, expect=200)
    league.update_game(
        "KC", status="live", home_score=7, away_score=0, quarter_scores=[{"home": 7, "away": 0}]
    )

    commissioner.post(f"{pool.path}/box/draw", expect=200)

    assert entry.read_standing()["points"] == 1
