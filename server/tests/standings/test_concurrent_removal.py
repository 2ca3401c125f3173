import asyncio

from hashmark.standings import history
from tests.support.administration import remove_entry
from tests.support.pools import create_pool


def test_entry_removed_while_it_is_read_is_not_found(league, commissioner, member, monkeypatch):
    entry = create_pool(league, commissioner).join(member)
    load_standing = history.load_standing

    async def remove_then_load(session, **arguments):
        await asyncio.to_thread(remove_entry, entry)
        return await load_standing(session, **arguments)

    monkeypatch.setattr(history, "load_standing", remove_then_load)

    assert member.get(f"/entries/{entry.id}/breakdown", expect=404)["code"] == "entry_not_found"
