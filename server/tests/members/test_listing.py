import pytest

from tests.support.administration import (
    add_entry,
    remove_entry,
    remove_member,
)
from tests.support.pools import create_pool
from tests.support.query_count import count_queries


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def read_members(pool, **query):
    return pool.commissioner.read(f"{pool.path}/members", **query)


def read_names(pool, **query):
    return [item["name"] for item in read_members(pool, **query)["items"]]


def test_commissioner_is_listed_first_then_members_by_name(server, pool):
    for name in ("Wen", "abe", "Bo"):
        pool.join(server.sign_in(name))

    assert read_names(pool) == ["Dana", "abe", "Bo", "Wen"]


def test_member_is_listed_with_their_entries(pool, member):
    pool.join(member)
    remove_entry(add_entry(pool, member, "Long Shot"))

    entries = read_members(pool, search="wen")["items"][0]["entries"]

    assert [(item["name"], item["isRemoved"]) for item in entries] == [
        ("Wen", False),
        ("Long Shot", True),
    ]


def test_list_holds_no_email_address(pool, member):
    pool.join(member)

    assert "example.com" not in pool.commissioner.get(f"{pool.path}/members").text


def test_search_does_not_match_email_addresses(pool):
    assert read_names(pool, search="example.com") == []


def test_search_matches_entry_names(pool, member):
    pool.join(member)
    add_entry(pool, member, "Long Shot")

    assert read_names(pool, search="SHOT") == ["Wen"]


@pytest.mark.parametrize("character", ["%", "_", "\\", "'"])
def test_search_treats_special_characters_as_text(pool, member, character):
    pool.join(member)
    add_entry(pool, member, f"Give 110{character}")

    assert read_names(pool, search=character) == ["Wen"]


def test_search_refuses_control_characters(pool):
    pool.commissioner.get(f"{pool.path}/members", params={"search": "a\x00"}, expect=422)


def test_page_reports_the_total_count(server, pool):
    for name in ("Abe", "Bo", "Cy"):
        pool.join(server.sign_in(name))

    page = read_members(pool, limit=2, offset=1)

    assert ([item["name"] for item in page["items"]], page["totalCount"]) == (["Abe", "Bo"], 4)


def test_removed_filter_lists_removed_members_and_owners_of_removed_entries(server, pool, member):
    pool.join(member)
    remove_member(pool, member)
    remove_entry(pool.join(server.sign_in("Abe")))

    assert read_names(pool) == ["Dana", "Abe"]
    assert read_names(pool, isRemoved=True) == ["Abe", "Wen"]


def test_entry_of_a_deleted_account_is_listed_on_its_own(league, pool, member):
    entry = pool.join(member)
    entry.pick_teams("KC")
    league.advance_to_kickoff("KC")
    member.delete("/me", expect=204)

    item = read_members(pool)["items"][1]

    assert (item["id"], item["hasAccount"], len(item["entries"])) == (entry.id, False, 1)


def test_query_count_does_not_grow_with_members(server, pool):
    expected_count = count_queries(server, lambda: read_members(pool))
    for index in range(5):
        pool.join(server.sign_in(f"Member {index}"))

    assert count_queries(server, lambda: read_members(pool)) == expected_count


def test_member_cannot_list_members(pool, member):
    pool.join(member)

    member.get(f"{pool.path}/members", expect=403)
