from uuid import uuid4

from hashmark.formats.survivor_replay import PickState, SurvivorEntry, SurvivorWeek, replay_weeks

PENDING, SURVIVED, FAILED = PickState
WEEKS = [SurvivorWeek(1, is_closed=True), SurvivorWeek(2, is_closed=True)]


def build_entry(*states, **marks):
    return SurvivorEntry(uuid4(), dict(enumerate(states, start=1)), **marks)


def list_eliminated_weeks(*entries):
    eliminated_weeks = replay_weeks(entries, WEEKS).eliminated_weeks
    return [eliminated_weeks.get(entry.id) for entry in entries]


def test_failed_entry_is_eliminated_while_another_is_pending():
    assert list_eliminated_weeks(build_entry(FAILED), build_entry(PENDING, PENDING)) == [1, None]


def test_loss_and_missed_week_together_revive_both_entries():
    entries = [build_entry(SURVIVED, FAILED), build_entry(SURVIVED)]

    assert list_eliminated_weeks(*entries) == [None, None]


def test_mark_active_does_not_forgive_a_later_week():
    forgiven_entry = build_entry(FAILED, FAILED, forgiven_through_week=1)

    assert list_eliminated_weeks(forgiven_entry, build_entry(SURVIVED, SURVIVED)) == [2, None]


def test_marked_elimination_holds_when_every_entry_fails():
    marked_entry = build_entry(SURVIVED, FAILED, marked_eliminated_week=2)

    assert list_eliminated_weeks(marked_entry, build_entry(SURVIVED, FAILED)) == [2, None]


def test_only_entry_of_a_pool_is_not_a_winner():
    assert replay_weeks([build_entry(SURVIVED, SURVIVED)], WEEKS).winner_id is None
