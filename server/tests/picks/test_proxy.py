import pytest

from tests.support.pools import ApiEntry, create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, allowsProxyPicks=True, maxEntries=2)


@pytest.fixture
def proxy_entry(pool, commissioner, member):
    """The member's entry, as the commissioner plays it."""
    return ApiEntry(pool, commissioner, pool.join(member).id)


def add_managed_entry(pool, expect=201):
    path = f"{pool.path}/managed-entries"
    body = pool.commissioner.post(path, json={"name": "Grandpa"}, expect=expect)
    return ApiEntry(pool, pool.commissioner, body.get("id"))


def assign_entry(entry, user, expect=204):
    path = f"/entries/{entry.id}/owner"
    return entry.pool.commissioner.put(path, json={"userId": user.id}, expect=expect)


def test_proxy_pick_is_marked(proxy_entry):
    assert proxy_entry.pick_teams("KC")["picks"][0]["source"] == "commissioner"


def test_proxy_pick_obeys_the_lock(league, proxy_entry):
    league.advance_to_kickoff("KC")
    assert proxy_entry.pick_teams("KC", expect=409)["code"] == "picks_locked"


def test_member_cannot_pick_for_another_entry(pool, member):
    pool.join(member)
    ApiEntry(pool, member, pool.commissioner_entry.id).pick_teams("KC", expect=403)


def test_several_saves_are_logged_once(pool, proxy_entry, member):
    proxy_entry.pick_teams("KC")
    proxy_entry.pick_teams("KC", "SF")
    assert member.get(f"{pool.path}/activity").text.count("entered picks for Wen") == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(1, 1), (11, 2)])
def test_member_is_notified_once_per_interval(server, proxy_entry, member, minutes, expected_count):
    proxy_entry.pick_teams("KC")
    server.clock.advance(minutes=minutes)
    proxy_entry.pick_teams("BAL")
    assert member.read("/notifications")["totalCount"] == expected_count


def test_proxy_claim_is_marked(league, commissioner):
    game_id = league.get_game_id("KC")
    pool = create_pool(league, commissioner, "box", boxGameId=game_id, allowsProxyPicks=True)
    claim = {"entryId": add_managed_entry(pool).id}
    box = commissioner.put(f"{pool.path}/box/squares/0/0", json=claim, expect=200)
    assert box["squares"][0]["isProxyClaim"] is True


def test_managed_entry_needs_the_option(league, commissioner):
    add_managed_entry(create_pool(league, commissioner), expect=409)


def test_managed_entry_scores(league, pool):
    entry = add_managed_entry(pool)
    entry.pick_teams("KC")
    league.finish_game("KC", 20, 10)
    assert entry.read_standing()["points"] == 1


def test_handed_over_entry_keeps_its_picks(pool, member):
    pool.join(member)
    entry = add_managed_entry(pool)
    entry.pick_teams("KC")
    assign_entry(entry, member)
    assert ApiEntry(pool, member, entry.id).read_teams() == ["KC"]


def test_handover_respects_max_entries(pool, member):
    pool.join(member)
    assign_entry(add_managed_entry(pool), member)
    assert assign_entry(add_managed_entry(pool), member, 409)["code"] == "max_entries_reached"


def test_handover_needs_a_member(pool, member):
    assert assign_entry(add_managed_entry(pool), member, 404)["code"] == "member_not_found"


def test_members_entry_cannot_be_handed_over(proxy_entry, commissioner):
    assert assign_entry(proxy_entry, commissioner, 409)["code"] == "entry_not_managed"
