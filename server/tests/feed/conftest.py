import pytest
from sqlmodel import select

from hashmark.leagues.models import Game, Player


@pytest.fixture
def load_games(server):
    async def select_games(session):
        return (await session.exec(select(Game).order_by(Game.kickoff, Game.home_team))).all()

    return lambda: server.run_in_transaction(select_games)


@pytest.fixture
def load_players(server):
    async def select_players(session):
        statement = select(Player.team, Player.name, Player.position).order_by(Player.name)
        return [tuple(row) for row in await session.exec(statement)]

    return lambda: server.run_in_transaction(select_players)
