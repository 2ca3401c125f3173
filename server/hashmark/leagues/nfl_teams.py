from typing import NamedTuple

NFL_LEAGUE_ID = "nfl"


class NflTeam(NamedTuple):
    abbreviation: str
    location: str
    nickname: str
    primary_color: str
    """Has a contrast of at least 4.5 with white, so a few are darker than the club's own."""
    secondary_color: str

    @property
    def name(self) -> str:
        return f"{self.location} {self.nickname}"


NFL_TEAMS = [
    NflTeam("ARI", "Arizona", "Cardinals", "#97233f", "#ffb612"),
    NflTeam("ATL", "Atlanta", "Falcons", "#a71930", "#000000"),
    NflTeam("BAL", "Baltimore", "Ravens", "#241773", "#9e7c0c"),
    NflTeam("BUF", "Buffalo", "Bills", "#00338d", "#c60c30"),
    NflTeam("CAR", "Carolina", "Panthers", "#0076b6", "#101820"),
    NflTeam("CHI", "Chicago", "Bears", "#0b162a", "#c83803"),
    NflTeam("CIN", "Cincinnati", "Bengals", "#d13d0a", "#000000"),
    NflTeam("CLE", "Cleveland", "Browns", "#311d00", "#ff3c00"),
    NflTeam("DAL", "Dallas", "Cowboys", "#003594", "#869397"),
    NflTeam("DEN", "Denver", "Broncos", "#002244", "#fb4f14"),
    NflTeam("DET", "Detroit", "Lions", "#0076b6", "#b0b7bc"),
    NflTeam("GB", "Green Bay", "Packers", "#203731", "#ffb612"),
    NflTeam("HOU", "Houston", "Texans", "#03202f", "#a71930"),
    NflTeam("IND", "Indianapolis", "Colts", "#002c5f", "#a2aaad"),
    NflTeam("JAX", "Jacksonville", "Jaguars", "#006778", "#d7a22a"),
    NflTeam("KC", "Kansas City", "Chiefs", "#e31837", "#ffb81c"),
    NflTeam("LA", "Los Angeles", "Rams", "#003594", "#ffd100"),
    NflTeam("LAC", "Los Angeles", "Chargers", "#0073b3", "#ffc20e"),
    NflTeam("LV", "Las Vegas", "Raiders", "#000000", "#a5acaf"),
    NflTeam("MIA", "Miami", "Dolphins", "#007c85", "#fc4c02"),
    NflTeam("MIN", "Minnesota", "Vikings", "#4f2683", "#ffc62f"),
    NflTeam("NE", "New England", "Patriots", "#002244", "#c60c30"),
    NflTeam("NO", "New Orleans", "Saints", "#101820", "#d3bc8d"),
    NflTeam("NYG", "New York", "Giants", "#0b2265", "#a71930"),
    NflTeam("NYJ", "New York", "Jets", "#125740", "#ffffff"),
    NflTeam("PHI", "Philadelphia", "Eagles", "#004c54", "#a5acaf"),
    NflTeam("PIT", "Pittsburgh", "Steelers", "#101820", "#ffb612"),
    NflTeam("SEA", "Seattle", "Seahawks", "#002244", "#69be28"),
    NflTeam("SF", "San Francisco", "49ers", "#aa0000", "#b3995d"),
    NflTeam("TB", "Tampa Bay", "Buccaneers", "#d50a0a", "#34302b"),
    NflTeam("TEN", "Tennessee", "Titans", "#0c2340", "#4b92db"),
    NflTeam("WAS", "Washington", "Commanders", "#5a1414", "#ffb612"),
]

FORMER_NAMES = {
    "LA": ["St. Louis Rams"],
    "LAC": ["San Diego Chargers"],
    "LV": ["Oakland Raiders"],
    "WAS": ["Washington Football Team", "Washington Redskins"],
}

SHORT_ALIASES = {
    "ARI": ["ARZ"],
    "BAL": ["BLT"],
    "CLE": ["CLV"],
    "GB": ["GNB"],
    "HOU": ["HST"],
    "JAX": ["JAC", "Jags"],
    "KC": ["KAN"],
    "LA": ["LAR", "STL", "SL", "LA Rams"],
    "LAC": ["SD", "SDG", "LA Chargers"],
    "LV": ["OAK", "LVR"],
    "NE": ["NWE", "Pats"],
    "NO": ["NOR"],
    "NYG": ["NY Giants"],
    "NYJ": ["NY Jets"],
    "SF": ["SFO", "Niners"],
    "TB": ["TAM", "Bucs"],
    "WAS": ["WSH", "Redskins", "Football Team"],
}
