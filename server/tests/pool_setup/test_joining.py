import pytest

from tests.support.administration import create_box_pool
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def post_code(user, action, code, expect=200):
    return user.post(f"/invites/{action}", json={"code": code}, expect=expect)


def test_preview_describes_the_pool_without_joining(pool, member):
    preview = post_code(member, "preview", pool.body["inviteCode"])
    assert (preview["name"], preview["commissionerName"]) == ("Office Pool", "Dana")
    assert member.read("/pools")["items"] == []


def test_preview_of_a_box_pool_names_its_game(league, commissioner, member):
    code = create_box_pool(league, commissioner).body["inviteCode"]

    game = post_code(member, "preview", code)["boxGame"]

    assert (game["awayTeam"], game["homeTeam"]) == ("BAL", "KC")


def test_joining_creates_one_entry(pool, member):
    body = post_code(member, "accept", pool.body["inviteCode"])
    assert [entry["name"] for entry in body["myEntries"]] == ["Wen"]


def test_joining_twice_returns_the_same_entry(pool, member):
    assert pool.join(member).id == pool.join(member).id


def test_code_is_accepted_in_lower_case_with_separators(pool, member):
    code = pool.body["inviteCode"].lower()
    assert post_code(member, "accept", f" {code[:2]} {code[2:4]}-{code[4:]}")["id"] == pool.id


@pytest.mark.parametrize("action", ["preview", "accept"])
def test_unknown_code_is_not_found(member, action):
    error = post_code(member, action, "000000", expect=404)
    assert (error["code"], error["message"]) == ("code_not_found", "Code not found")


def test_twenty_unknown_codes_block_a_valid_one(pool, member):
    for _ in range(20):
        post_code(member, "preview", "000000", expect=404)
    assert post_code(member, "accept", pool.body["inviteCode"], 429)["code"] == "rate_limited"


def test_added_entry_is_numbered_by_default(pool, commissioner):
    assert commissioner.post(f"{pool.path}/entries", json={}, expect=201)["name"] == "Dana 2"


def test_entry_past_max_entries_is_refused(pool, commissioner):
    commissioner.post(f"{pool.path}/entries", json={"name": "Second"}, expect=201)
    error = commissioner.post(f"{pool.path}/entries", json={"name": "Third"}, expect=409)
    assert error["message"] == "This pool allows 2 entries per member"


def test_full_pool_is_refused(pool, member, monkeypatch):
    monkeypatch.setattr("hashmark.pools.roster.MAX_ENTRIES_PER_POOL", 1)
    assert post_code(member, "accept", pool.body["inviteCode"], 409)["code"] == "pool_full"
