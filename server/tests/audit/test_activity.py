import pytest

from hashmark.audit.descriptions import CATEGORIES
from hashmark.audit.models import AuditAction
from tests.support.administration import (
    mark_entry,
    read_activity,
    read_last_change,
    read_last_summary,
    remove_member,
)
from tests.support.pools import create_pool


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def test_every_action_has_a_summary():
    assert set(CATEGORIES) == set(AuditAction)


def test_member_reads_who_changed_what_and_when(league, pool, member):
    pool.join(member)
    league.advance_to_kickoff("KC")
    pool.put_result("KC", homeScore=17, awayScore=14)

    event = member.read(f"{pool.path}/activity")["items"][0]

    assert event == {
        "id": event["id"],
        "action": "resultSet",
        "category": "results",
        "actorName": "Dana",
        "summary": "entered a result",
        "subject": "BAL @ KC, week 1",
        "oldValue": "Scheduled",
        "newValue": "Final · BAL 14, KC 17",
        "createdAt": "2030-09-06T00:20:00Z",
    }


def test_result_change_omits_unchanged_quarters(pool):
    quarters = [{"home": 7, "away": 0}]
    pool.put_result("KC", homeScore=17, awayScore=14, quarterScores=quarters)
    pool.put_result("KC", homeScore=20, awayScore=14, quarterScores=quarters)

    assert read_last_change(pool)[1:] == ("Final · BAL 14, KC 17", "Final · BAL 14, KC 20")


def test_result_change_lists_changed_quarters(pool):
    pool.put_result("KC", homeScore=17, awayScore=14, quarterScores=[{"home": 7, "away": 0}])
    pool.put_result("KC", homeScore=17, awayScore=14, quarterScores=[{"home": 3, "away": 0}])

    assert read_last_change(pool)[1:] == (
        "Final · BAL 14, KC 17 · Quarters 0–7",
        "Final · BAL 14, KC 17 · Quarters 0–3",
    )


def test_names_are_resolved_when_read(pool, commissioner, member):
    entry = pool.join(member)
    mark_entry(entry, "eliminated")

    commissioner.patch("/me", json={"displayName": "Dana K."}, expect=200)
    member.patch(f"/entries/{entry.id}", json={"name": "{member}"}, expect=200)

    event = read_activity(pool)[1]
    assert (event["actorName"], event["summary"]) == ("Dana K.", "marked {member} eliminated")


def test_deleted_account_is_anonymous(pool, member):
    pool.join(member)
    remove_member(pool, member)

    member.delete("/me", expect=204)

    assert read_last_summary(pool) == "Dana removed Former member from the pool"


def test_picks_entered_by_the_commissioner_are_logged_without_their_contents(
    league, commissioner, member
):
    pool = create_pool(league, commissioner, allowsProxyPicks=True)
    entry = pool.join(member)

    commissioner.put(
        f"/entries/{entry.id}/weeks/1/picks", json={"picks": [league.build_pick("KC")]}, expect=200
    )

    assert read_last_summary(pool) == "Dana entered picks for Wen"
    assert read_last_change(pool) == ("Week 1", None, None)


def test_category_filters_the_items_and_their_count(pool, commissioner):
    pool.recalculate()
    pool.recalculate()

    page = commissioner.read(f"{pool.path}/activity", category="standings", limit=1)

    assert (len(page["items"]), page["totalCount"]) == (1, 2)


def test_non_member_cannot_read_the_log(pool, member):
    member.get(f"{pool.path}/activity", expect=404)
