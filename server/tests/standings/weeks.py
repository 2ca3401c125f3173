from tests.support.league import MATCHUPS


def finish_week(league, week=1):
    """Every home team wins 20-10."""
    for _, home_team in MATCHUPS:
        league.finish_game(home_team, 20, 10, week=week)
