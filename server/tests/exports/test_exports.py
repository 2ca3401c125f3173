import csv
import io

import pytest

from hashmark.exports import csv_files
from tests.support.administration import claim_squares, create_box_pool, remove_entry
from tests.support.pools import create_pool
from tests.support.query_count import count_queries


@pytest.fixture
def pool(league, commissioner):
    return create_pool(league, commissioner, againstSpread=True)


def download_file(pool, kind, **query):
    response = pool.commissioner.get(f"{pool.path}/exports/{kind}", params=query)
    assert response.status_code == 200, response.text
    return response


def read_rows(pool, kind, **query):
    text = download_file(pool, kind, **query).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def rename_entry(entry, name):
    assert entry.user.patch(f"/entries/{entry.id}", json={"name": name}).is_success


def test_standings_are_in_rank_order(league, pool, member):
    pool.join(member).pick_teams("KC")
    league.finish_game("KC", 24, 21)
    assert download_file(pool, "standings").content.decode() == (
        "\ufeffRank,Entry,Member,Points,Wins,Losses,Ties,Tiebreak,Adjustments,"
        "Eliminated in week\r\n1,Wen,Wen,1,1,0,0,0,0,\r\n2,Dana,Dana,0,0,0,0,0,0,\r\n"
    )


def test_pick_has_its_teams_line_and_outcome(league, pool):
    pool.put_spread("KC", -3.5)
    pool.commissioner_entry.pick_teams("KC")
    league.finish_game("KC", 24, 21)
    (row,) = read_rows(pool, "picks")
    columns = ("Entry", "Week", "Away", "Home", "Pick", "Spread", "Outcome", "Points", "Made by")
    expected_cells = ["Dana", "1", "BAL", "KC", "KC", "-3.5", "loss", "0", "member"]
    assert [row[column] for column in columns] == expected_cells


@pytest.mark.parametrize(("query", "expected_teams"), [({}, ["KC", "GB"]), ({"week": 2}, ["GB"])])
def test_picks_cover_one_week_or_the_season(pool, query, expected_teams):
    pool.commissioner_entry.pick_teams("GB", week=2)
    pool.commissioner_entry.pick_teams("KC")
    assert [row["Pick"] for row in read_rows(pool, "picks", **query)] == expected_teams


def test_week_outside_the_pool_is_not_found(pool):
    pool.commissioner.get(f"{pool.path}/exports/picks", params={"week": 9}, expect=404)


def test_box_pool_exports_squares_with_their_digits(league, commissioner):
    pool = create_box_pool(league, commissioner)
    claim_squares(pool.commissioner_entry, 4)
    for action in ("lock", "draw"):
        assert commissioner.post(f"{pool.path}/box/{action}").is_success
    box = commissioner.read(f"{pool.path}/box")
    digits = [str(box["rowDigits"][0]), str(box["colDigits"][4])]
    assert [list(row.values()) for row in read_rows(pool, "picks")] == [
        ["Dana", "Dana", "1", "5", *digits]
    ]


@pytest.mark.parametrize("kind", ["standings", "picks"])
class TestEveryExport:
    @pytest.fixture
    def entry(self, pool, member):
        entry = pool.join(member)
        entry.pick_teams("KC")
        return entry

    @pytest.mark.parametrize(
        ("name", "expected_cell"),
        [
            ("=1+1", "'=1+1"),
            ("+1 Club", "'+1 Club"),
            ("-2+3", "'-2+3"),
            ("@home", "'@home"),
            ("a;=1+1", "a;'=1+1"),
            ('Zoë, "Z" 🏈', 'Zoë, "Z" 🏈'),
        ],
    )
    def test_name_stays_text(self, pool, entry, kind, name, expected_cell):
        rename_entry(entry, name)
        assert read_rows(pool, kind)[-1]["Entry"] == expected_cell

    def test_has_no_email_address(self, pool, entry, kind):
        assert "example.com" not in download_file(pool, kind).text

    def test_omits_a_removed_entry(self, pool, entry, kind):
        remove_entry(entry)
        assert "Wen" not in download_file(pool, kind).text

    def test_member_is_refused(self, pool, entry, kind):
        entry.user.get(f"{pool.path}/exports/{kind}", expect=403)

    def test_is_a_named_csv_attachment(self, league, commissioner, kind):
        headers = download_file(create_pool(league, commissioner, name="Zoë/Al"), kind).headers
        assert (headers["content-type"], headers["content-disposition"]) == (
            "text/csv; charset=utf-8",
            f"attachment; filename*=UTF-8''Zo%C3%AB-Al%20{kind}.csv",
        )

    def test_file_spooled_to_disk_is_identical(self, pool, entry, kind, monkeypatch):
        expected_content = download_file(pool, kind).content
        monkeypatch.setattr(csv_files, "MAX_MEMORY_SIZE", 16)
        monkeypatch.setattr(csv_files, "CHUNK_SIZE", 7)
        assert download_file(pool, kind).content == expected_content

    def test_query_count_does_not_grow_with_entries(self, server, pool, entry, kind):
        expected_count = count_queries(server, lambda: download_file(pool, kind))
        pool.join(server.sign_in("Priya")).pick_teams("BAL")
        assert count_queries(server, lambda: download_file(pool, kind)) == expected_count


def test_negative_points_stay_a_number(pool, commissioner):
    path = f"/entries/{pool.commissioner_entry.id}/adjustments"
    commissioner.post(path, json={"points": -2.5, "reason": "Late"}, expect=201)
    assert read_rows(pool, "standings")[0]["Points"] == "-2.5"


@pytest.mark.parametrize(("query", "expected_status"), [({}, 413), ({"week": 1}, 200)])
def test_season_past_the_limit_is_exported_by_week(pool, monkeypatch, query, expected_status):
    monkeypatch.setattr("hashmark.exports.rows.MAX_SEASON_PICKS", 11)
    response = pool.commissioner.get(f"{pool.path}/exports/picks", params=query)
    assert response.status_code == expected_status
