import pytest

from hashmark.formats.types import FormatKey
from tests.support.pools import create_pool


def read_rules_text(pool):
    sections = pool.commissioner.read(f"{pool.path}/rules")["sections"]
    return " ".join(paragraph for section in sections for paragraph in section["paragraphs"])


@pytest.mark.parametrize(
    ("format_key", "settings", "expected_text"),
    [
        ("pickem", {"lockRule": "weekStart"}, "lock at that week's first kickoff"),
        ("pickem", {"visibility": "never"}, "never see your picks"),
        ("pickem", {}, "The commissioner can always see every pick."),
        ("pickem", {"againstSpread": True}, "0.5 for a push"),
        ("pickem", {"allowsProxyPicks": True}, "can enter picks for any entry"),
        ("high5", {"hasWeeklyTiebreak": True}, "the closest prediction wins the week"),
        ("confidence", {"autoPickWeekLimit": 2}, "gets them in 2 weeks at most"),
        ("pickem", {"hasProjections": True}, "if the scores hold"),
        ("pickem", {"hasQuickPicks": True}, "fill open games"),
        ("tdcalls", {"tdPicksPerWeek": 7}, "up to 7 players"),
        ("pickem", {}, "as if the game were cancelled"),
        ("survivor", {}, "rank by how long they last"),
        ("survivor", {"startWeek": 2}, "from Week 2 through Week 3"),
    ],
)
def test_rules_state_the_pools_settings(league, commissioner, format_key, settings, expected_text):
    pool = create_pool(league, commissioner, format_key, **settings)
    assert expected_text in read_rules_text(pool)


@pytest.mark.parametrize("format_key", list(FormatKey))
def test_rules_of_every_format_say_that_no_money_is_handled(commissioner, format_key):
    pool = create_pool(None, commissioner, format_key)
    assert "never handles money" in commissioner.read(f"{pool.path}/rules")["moneyStatement"]
