import pytest

from tests.support.imports import GAMES_HEADER, KICKOFF, build_csv, import_feed, upload_file

PATH = "/feed/nfl/2030/games"
CONTENT = build_csv(GAMES_HEADER, f"1,{KICKOFF},BAL,KC")


def test_users_token_is_refused(member):
    assert upload_file(member, PATH, CONTENT, expect=401)["code"] == "invalid_feed_token"


def test_token_is_checked_before_the_upload_is_parsed(server):
    headers = {"Content-Type": "multipart/form-data"}

    assert server.client.post(PATH, content=b"not multipart", headers=headers).status_code == 401


def test_feed_is_disabled_without_feed_token(server, monkeypatch):
    monkeypatch.setattr(server.runtime.settings, "feed_token", None)

    assert import_feed(server, CONTENT, expect=404)["code"] == "feed_disabled"


def test_file_past_the_size_limit_is_refused(server):
    error = import_feed(server, bytes(5 * 1024 * 1024 + 1), expect=413)

    assert error["code"] == "content_too_large"


@pytest.mark.parametrize("fields", [{"timezone": "Eastern"}, {"isDayFirst": "maybe"}])
def test_invalid_option_is_refused(server, fields):
    assert import_feed(server, CONTENT, expect=422, **fields)["code"] == "invalid_input"


def test_options_are_read_from_the_form(server):
    content = build_csv(GAMES_HEADER, "1,08/09/2030 13:00,BAL,KC")

    report = import_feed(server, content, timezone="America/New_York", isDayFirst="true")

    assert report["changes"][0]["kickoff"] == KICKOFF
