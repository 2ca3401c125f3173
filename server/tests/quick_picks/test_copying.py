import pytest

from tests.support.pools import create_pool


@pytest.fixture
def create_entries(league, commissioner):
    """Return a factory for one user's entries in two pools: a source and a target."""

    def create_source_and_target(format_key="pickem", **target_settings):
        target_settings = {"hasQuickPicks": True, **target_settings}
        return (
            create_pool(league, commissioner, format_key).commissioner_entry,
            create_pool(league, commissioner, format_key, **target_settings).commissioner_entry,
        )

    return create_source_and_target


def copy_picks(source, target, expect=200):
    path = f"/entries/{target.id}/weeks/1/picks/copy"
    return target.user.post(path, json={"sourceEntryId": source.id}, expect=expect)


def test_copy_replaces_the_same_games_and_keeps_the_others(create_entries):
    source, target = create_entries()
    source.pick_teams("KC", "PHI")
    target.pick_teams("BAL", "SF")
    copy_picks(source, target)
    assert target.read_teams() == ["KC", "PHI", "SF"]


def test_pick_on_a_locked_game_is_reported(league, create_entries):
    source, target = create_entries()
    source.pick_teams("KC", "PHI")
    league.advance_to_kickoff("KC")

    report = copy_picks(source, target)

    assert report["copiedCount"] == 1
    assert report["skippedPicks"] == [
        {"gameLabel": "BAL @ KC", "pickLabel": "KC", "reason": "Picks are locked"}
    ]


def test_used_survivor_team_is_reported_and_the_saved_pick_stays(create_entries):
    source, target = create_entries("survivor")
    source.pick_teams("KC")
    target.pick_teams("SF")
    target.pick_teams("KC", week=2)

    (skipped_pick,) = copy_picks(source, target)["skippedPicks"]

    assert skipped_pick["reason"] == "You already used KC in week 2"
    assert target.read_teams() == ["SF"]


def test_saved_pick_whose_weight_is_taken_gets_a_free_one(league, create_entries):
    source, target = create_entries("confidence")
    source.put_picks([league.build_pick("KC", confidence=4)])
    target.put_picks([league.build_pick("SF", confidence=4)])
    picks = copy_picks(source, target)["pickSet"]["picks"]
    assert {pick["team"]: pick["confidence"] for pick in picks} == {"KC": 4, "SF": 1}


def test_saved_pick_on_a_postponed_game_stays(league, create_entries):
    source, target = create_entries()
    source.pick_teams("KC")
    target.pick_teams("SF")
    league.update_game("SF", status="postponed")
    copy_picks(source, target)
    assert target.read_teams() == ["KC", "SF"]


def test_copy_needs_the_option(create_entries):
    assert copy_picks(*create_entries(hasQuickPicks=False), 409)["code"] == "option_disabled"


def test_copy_needs_the_same_format(league, commissioner, create_entries):
    source = create_pool(league, commissioner, "high5").commissioner_entry
    assert copy_picks(source, create_entries()[1], 409)["code"] == "pools_differ"


def test_another_members_picks_cannot_be_copied(create_entries, member):
    _, source = create_entries()
    assert copy_picks(source, source.pool.join(member), 403)["code"] == "not_your_entry"
