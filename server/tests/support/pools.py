"""Pools and entries, driven through the HTTP API."""

from dataclasses import dataclass

from tests.support.league import League
from tests.support.server import ApiUser


@dataclass
class ApiEntry:
    pool: "ApiPool"
    user: ApiUser
    id: str

    def put_picks(self, picks, week=1, expect=200, **fields):
        path = f"/entries/{self.id}/weeks/{week}/picks"
        return self.user.put(path, json={"picks": picks, **fields}, expect=expect)

    def pick_teams(self, *teams, week=1, expect=200):
        picks = [self.pool.league.build_pick(team, week) for team in teams]
        return self.put_picks(picks, week, expect)

    def read_pick_set(self, week=1):
        return self.user.read(f"/entries/{self.id}/weeks/{week}/picks")

    def read_teams(self, week=1):
        return sorted(pick["team"] for pick in self.read_pick_set(week)["picks"])

    def read_standing(self, **query):
        rows = self.pool.read_standings(**query)
        return next(row for row in rows if row["entryId"] == self.id)


@dataclass
class ApiPool:
    league: League | None
    commissioner: ApiUser
    body: dict

    @property
    def id(self):
        return self.body["id"]

    @property
    def path(self):
        return f"/pools/{self.id}"

    @property
    def commissioner_entry(self):
        return ApiEntry(self, self.commissioner, self.body["myEntries"][0]["id"])

    def join(self, user):
        body = user.post("/invites/accept", json={"code": self.body["inviteCode"]}, expect=200)
        return ApiEntry(self, user, body["myEntries"][0]["id"])

    def read_standings(self, **query):
        return self.commissioner.read(f"{self.path}/standings", **query)["items"]

    def put_result(self, team, week=1, expect=200, **result):
        path = f"{self.path}/results/{self.league.get_game_id(team, week)}"
        return self.commissioner.put(path, json={"status": "final", **result}, expect=expect)

    def put_spread(self, team, home_line, week=1, expect=200):
        path = f"{self.path}/spreads/{self.league.get_game_id(team, week)}"
        return self.commissioner.put(path, json={"homeLine": home_line}, expect=expect)

    def recalculate(self):
        self.commissioner.post(f"{self.path}/standings/recalculate", expect=204)


def create_pool(league, commissioner, format_key="pickem", **settings):
    """Create a pool on `league`, or on a private schedule when it is None."""
    request = {
        "name": "Office Pool",
        "format": format_key,
        "leagueId": league and league.schedule.league_id,
        "season": league and league.schedule.season,
        **settings,
    }
    return ApiPool(league, commissioner, commissioner.post("/pools", json=request, expect=201))
