import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from hashmark.reminders.scheduled import send_due_reminders
from tests.support.league import FIRST_KICKOFF, build_game, create_league
from tests.support.notifications import read_notifications, register_device, run_delivery
from tests.support.pools import create_pool

EARLY, FINAL = "earlyReminder", "finalReminder"


def run_reminders(server):
    server.client.portal.call(send_due_reminders, server.runtime)


def remind_before(league, team, **duration):
    """Run the job that long before the kickoff of `team` in week 1."""
    league.advance_to_kickoff(team, seconds=-timedelta(**duration).total_seconds())
    run_reminders(league.server)


def read_kinds(user):
    """Return the kinds of the user's reminders, oldest first."""
    return [kind for kind in reversed(read_notifications(user, "kind")) if kind in (EARLY, FINAL)]


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner)


def test_acceptance_11_member_with_an_open_pick_gets_a_push_naming_the_pool(server, pool, member):
    pool.join(member).pick_teams("GB", "PIT", "SF")
    register_device(member)

    remind_before(pool.league, "KC", hours=1)

    [push] = run_delivery(server)
    assert (push.title, push.data["poolId"], push.data["week"]) == ("Office Pool", pool.id, 1)
    assert push.body == "Week 1: 1 pick due. Next lock in 1 hour."


@pytest.mark.usefixtures("pool")
def test_each_reminder_goes_out_once_at_the_start_of_its_window(league, commissioner):
    reminder_counts = []
    for minutes in (24 * 60 + 1, 24 * 60, 11 * 60, 61, 60, 1):
        remind_before(league, "KC", minutes=minutes)
        reminder_counts.append(len(read_kinds(commissioner)))

    assert reminder_counts == [0, 1, 1, 1, 2, 2]


@pytest.mark.usefixtures("pool")
def test_member_inside_both_windows_gets_only_the_final_reminder(league, commissioner):
    remind_before(league, "KC", minutes=40)

    assert read_kinds(commissioner) == [FINAL]


@pytest.mark.usefixtures("pool")
def test_reminder_missed_during_an_outage_states_the_time_left(league, commissioner):
    remind_before(league, "KC", hours=30)
    remind_before(league, "KC", hours=5)

    assert read_notifications(commissioner) == ["Week 1: 4 picks due. Next lock in 5 hours."]


@pytest.mark.usefixtures("pool")
def test_no_reminder_is_sent_at_its_lock(server, commissioner):
    server.clock.time = FIRST_KICKOFF
    run_reminders(server)

    assert read_kinds(commissioner) == []


@pytest.mark.usefixtures("pool")
def test_unsent_push_expires_at_its_lock(server, league, commissioner):
    register_device(commissioner)
    remind_before(league, "KC", minutes=1)
    league.advance_to_kickoff("KC")

    assert run_delivery(server) == []


def test_only_the_active_entry_with_a_pick_due_is_reminded(server, league, commissioner, member):
    due_member = server.sign_in("Sol")
    pool = create_pool(league, commissioner, "survivor")
    pool.commissioner_entry.pick_teams("GB")
    pool.join(member).pick_teams("BAL")
    pool.join(due_member)
    league.advance_to_kickoff("KC", hours=3)
    league.finish_game("BAL", 17, 20)

    remind_before(league, "GB", hours=1)

    assert [read_kinds(user) for user in (commissioner, member, due_member)] == [[], [], [FINAL]]


def test_nine_open_games_give_one_reminder(server, commissioner):
    games = [build_game(1, f"Away {index}", f"Home {index}", FIRST_KICKOFF) for index in range(9)]
    create_pool(create_league(server, games), commissioner)
    server.clock.time = FIRST_KICKOFF - timedelta(hours=1)

    run_reminders(server)

    assert read_notifications(commissioner) == ["Week 1: 9 picks due. Next lock in 1 hour."]


def test_no_reminder_for_a_lock_whose_game_is_picked(pool, commissioner):
    pool.commissioner_entry.pick_teams("KC")

    remind_before(pool.league, "KC", hours=1)

    assert read_kinds(commissioner) == []


def test_member_with_two_entries_gets_one_reminder(league, commissioner):
    pool = create_pool(league, commissioner, maxEntries=2)
    commissioner.post(f"{pool.path}/entries", json={"name": "Second"}, expect=201)

    remind_before(league, "KC", hours=1)

    assert read_notifications(commissioner) == ["Week 1: 8 picks due. Next lock in 1 hour."]


def test_member_who_joins_inside_a_window_is_reminded(server, pool, commissioner, member):
    remind_before(pool.league, "KC", minutes=50)
    pool.join(member)

    run_reminders(server)

    assert [read_kinds(user) for user in (commissioner, member)] == [[FINAL], [FINAL]]


def test_member_who_joins_as_another_leaves_is_reminded(server, pool, member):
    pool.join(member)
    remind_before(pool.league, "KC", minutes=50)
    member.post(f"{pool.path}/leave", expect=204)
    new_member = pool.join(server.sign_in("Sol")).user

    run_reminders(server)

    assert read_kinds(new_member) == [FINAL]


def test_member_who_is_handed_an_entry_inside_a_window_is_reminded(server, league, commissioner):
    pool = create_pool(league, commissioner, allowsProxyPicks=True, shouldCreateEntry=False)
    entry = commissioner.post(f"{pool.path}/managed-entries", json={"name": "Pop"}, expect=201)
    remind_before(league, "KC", minutes=50)
    commissioner.put(f"/entries/{entry['id']}/owner", json={"userId": commissioner.id}, expect=204)

    run_reminders(server)

    assert read_kinds(commissioner) == [FINAL]


def test_pools_past_the_entry_limit_of_a_batch_are_reminded(league, commissioner, monkeypatch):
    monkeypatch.setattr("hashmark.standings.batch_limit.MAX_BATCH_ENTRY_COUNT", 2)
    pool_ids = [create_pool(league, commissioner).id for _ in range(5)]

    remind_before(league, "KC", hours=1)

    assert sorted(read_notifications(commissioner, "poolId")) == sorted(pool_ids)


@pytest.mark.parametrize("day_offset", [-1, 2], ids=["Wednesday", "Saturday"])
def test_week_start_reminder_follows_the_first_game(server, commissioner, day_offset):
    league = create_league(server)
    league.update_game("KC", kickoff=FIRST_KICKOFF + timedelta(days=day_offset))
    pool = create_pool(league, commissioner, lockRule="weekStart")
    pool.commissioner_entry.pick_teams("KC")

    remind_before(league, "KC", hours=1 - 24 * day_offset)

    assert read_kinds(commissioner) == [FINAL]


@pytest.mark.usefixtures("pool")
def test_reminder_moves_with_the_kickoff(league, commissioner):
    remind_before(league, "KC", days=3)
    league.update_game("KC", kickoff=FIRST_KICKOFF - timedelta(hours=7, minutes=20))

    remind_before(league, "KC", hours=8, minutes=20)

    assert read_kinds(commissioner) == [FINAL]


def test_pool_reminder_times_apply(league, commissioner):
    create_pool(league, commissioner, earlyReminderHours=48, finalReminderHours=3)

    remind_before(league, "KC", hours=48)
    remind_before(league, "KC", hours=3)

    assert read_kinds(commissioner) == [EARLY, FINAL]


def test_box_pool_has_no_reminders(league, commissioner):
    create_pool(league, commissioner, "box", boxGameId=league.get_game_id("KC"))

    remind_before(league, "KC", hours=1)

    assert read_kinds(commissioner) == []


def test_two_workers_send_each_reminder_once(server, league, commissioner, monkeypatch):
    monkeypatch.setattr("hashmark.reminders.checks.BATCH_SIZE", 2)
    pool_ids = [create_pool(league, commissioner).id for _ in range(5)]
    league.advance_to_kickoff("KC", hours=-1)

    async def run_two_workers():
        await asyncio.gather(send_due_reminders(server.runtime), send_due_reminders(server.runtime))

    server.client.portal.call(run_two_workers)

    assert sorted(read_notifications(commissioner, "poolId")) == sorted(pool_ids)


@pytest.mark.usefixtures("pool")
def test_reminder_of_an_interrupted_run_is_sent_by_the_next(
    server, league, commissioner, monkeypatch
):
    with monkeypatch.context() as patch:
        failure = AsyncMock(side_effect=ConnectionError)
        patch.setattr("hashmark.notifications.outbox.publish_user_changes", failure)
        with pytest.raises(ConnectionError):
            remind_before(league, "KC", hours=1)

    run_reminders(server)

    assert read_kinds(commissioner) == [FINAL]


@pytest.mark.usefixtures("pool")
def test_picks_are_not_read_again_until_something_can_be_due(server, league, monkeypatch):
    remind_before(league, "GB", hours=20)
    league.finish_game("KC", 20, 17)
    list_due_members = AsyncMock()
    monkeypatch.setattr("hashmark.reminders.scheduled.list_due_members", list_due_members)

    remind_before(league, "GB", hours=10)

    list_due_members.assert_not_called()
