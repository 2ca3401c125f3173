import pytest

from hashmark.pools.schemas import PoolSettings
from tests.support.administration import (
    create_box_pool,
    read_activity,
    read_last_change,
    update_pool,
)
from tests.support.pools import create_pool
from tests.support.realtime import open_socket


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, maxEntries=2)


def test_omitted_settings_keep_their_values(pool):
    body = update_pool(pool, lockRule="weekStart")

    assert (body["lockRule"], body["maxEntries"], body["name"]) == ("weekStart", 2, "Office Pool")


@pytest.mark.parametrize(
    ("settings", "expected_change"),
    [
        ({"name": "Third Floor"}, ("Pool name", "Office Pool", "Third Floor")),
        ({"format": "high5"}, ("Format", "Pick'em", "High 5")),
        ({"visibility": "never"}, ("Pick visibility", "Once they lock", "Never")),
        ({"startWeek": 2}, ("First week", "Week 1", "Week 2")),
        ({"finalReminderHours": 2}, ("Final reminder", "1 hour before", "2 hours before")),
        ({"note": "Be nice"}, ("Commissioner's note", "None", "Be nice")),
    ],
)
def test_change_is_logged_in_members_words(pool, settings, expected_change):
    update_pool(pool, **settings)

    assert read_last_change(pool) == expected_change


def test_every_setting_is_logged_in_its_own_event(league, commissioner):
    pool = create_box_pool(league, commissioner)
    settings = {
        "lockRule": "weekStart",
        "visibility": "never",
        "maxEntries": 3,
        "startWeek": 2,
        "endWeek": 3,
        "againstSpread": True,
        "tdPicksPerWeek": 4,
        "boxSquaresPerMember": 5,
        "boxGameId": None,
        "boxIncludesOvertime": True,
        "note": "Be nice",
        "earlyReminderHours": 12,
        "finalReminderHours": 2,
        "allowsProxyPicks": True,
        "hasWeeklyTiebreak": True,
        "autoPickWeekLimit": 2,
        "hasProjections": True,
        "hasQuickPicks": True,
    }
    assert len(settings) == len(PoolSettings.model_fields)

    update_pool(pool, name="Third Floor", format="pickem", **settings)

    changes = [event for event in read_activity(pool) if event["action"] == "settingChanged"]
    assert len(changes) == len(settings) + 2


def test_change_reaches_members_apps(server, pool, member):
    pool.join(member)

    with open_socket(server, member) as socket:
        body = update_pool(pool, note="Be nice")

        assert socket.receive_json() == {"poolId": pool.id, "poolVersion": body["version"]}


@pytest.mark.parametrize(
    "settings",
    [
        {"maxEntries": 6},
        {"name": ""},
        {"name": None},
        {"visibility": None},
        {"startWeek": 3, "endWeek": 2},
        {"finalReminderHours": 24},
        {"format": "box"},
        {"format": "survivor", "hasWeeklyTiebreak": True},
    ],
)
def test_invalid_settings_change_nothing(pool, commissioner, settings):
    update_pool(pool, 422, note="Be nice", **settings)

    assert commissioner.read(pool.path) == pool.body


def test_format_change_turns_off_unsupported_options(league, commissioner):
    pool = create_pool(league, commissioner, hasWeeklyTiebreak=True, autoPickWeekLimit=2)

    body = update_pool(pool, format="survivor")

    assert (body["hasWeeklyTiebreak"], body["autoPickWeekLimit"]) == (False, 0)


def test_playoffs_stay_included_when_the_first_week_changes(league, pool):
    update_pool(pool, includesPlayoffs=True)
    assert read_last_change(pool) == (
        "Last week",
        "End of the regular season",
        "End of the playoffs",
    )

    body = update_pool(pool, startWeek=2)

    assert (body["includesPlayoffs"], body["isEndWeekOpen"]) == (True, True)


def test_box_pool_takes_the_default_weeks_of_its_new_format(league, commissioner):
    body = update_pool(create_box_pool(league, commissioner), format="pickem")

    assert (body["boxGameId"], body["startWeek"], body["endWeek"]) == (None, 1, 3)


def test_weeks_from_before_a_change_to_box_do_not_return(league, pool):
    update_pool(pool, startWeek=2, endWeek=2)
    update_pool(pool, format="box", boxGameId=league.get_game_id("KC"))

    body = update_pool(pool, format="pickem")

    assert (body["startWeek"], body["endWeek"]) == (1, 3)


@pytest.mark.parametrize(
    "settings",
    [{"name": "Third Floor"}, {"format": "high5"}, {"lockRule": "weekStart"}, {"endWeek": 2}],
)
def test_settings_freeze_at_the_first_lock(league, pool, settings):
    league.advance_to_kickoff("KC")

    assert update_pool(pool, 409, isConfirmed=True, **settings)["code"] == "settings_frozen"


def test_note_visibility_and_reminders_change_after_the_first_lock(league, pool):
    league.advance_to_kickoff("KC")
    settings = {
        "note": "Be nice",
        "visibility": "never",
        "earlyReminderHours": 9,
        "finalReminderHours": 2,
    }

    body = update_pool(pool, **settings)

    assert {name: body[name] for name in settings} == settings


def test_resending_the_pool_unchanged_after_the_first_lock_logs_nothing(league, pool):
    league.advance_to_kickoff("KC")

    update_pool(pool, **pool.body)

    assert [event["action"] for event in read_activity(pool)] == ["poolCreated"]


def test_member_cannot_change_settings(pool, member):
    pool.join(member)

    member.patch(pool.path, json={"note": "Mine now"}, expect=403)
