import asyncio
import json
from uuid import UUID, uuid4

import pytest

from pullsheet.accounts.sessions import decode_session_id
from pullsheet.sync import reader
from pullsheet.sync.reader import Poll


@pytest.fixture
def run_poll_batch(client):
    """Handle `(session id, production, cursor)` polls in one iteration of the event loop.

    The result for each poll is its response or the `ApiError` that it raised.
    """

    async def handle_polls(polls):
        feed_reader = client.app.state.feed_reader
        coroutines = (
            feed_reader.handle_poll(Poll(session_id, UUID(production.id)), cursor, limit=1000)
            for session_id, production, cursor in polls
        )
        return await asyncio.gather(*coroutines, return_exceptions=True)

    return lambda *polls: client.portal.call(handle_polls, polls)


def get_session_id(user):
    return decode_session_id(user.token)


def test_each_poll_of_a_batch_is_authorized_separately(
    admin, outsider, production, other_production, run_poll_batch
):
    cursor = production.get_cursor()

    results = run_poll_batch(
        (uuid4(), production, cursor),
        (get_session_id(outsider), production, cursor),
        (get_session_id(admin), production, cursor),
        (get_session_id(admin), other_production, cursor),
    )

    assert [result.status_code for result in results] == [401, 403, 200, 403]


def test_concurrent_polls_after_a_write_share_their_queries(
    admin, member, production, run_poll_batch, executed_statements
):
    cursor = production.get_cursor()
    prop = production.create_prop()
    executed_statements.clear()

    results = run_poll_batch(
        *[(get_session_id(user), production, cursor) for user in (admin, member)]
    )

    assert [json.loads(result.body)["props"] for result in results] == [[prop], [prop]]
    assert sum("productions" in statement for statement in executed_statements) == 1
    assert sum("tombstones" in statement for statement in executed_statements) == 1


def test_write_between_the_two_queries_of_a_poll_gives_a_consistent_page(production, monkeypatch):
    cursor = production.get_cursor()
    production.create_prop()
    read_changes = reader.read_changes

    def create_prop_in_new_warehouse():
        production.create_prop(warehouseId=production.create_warehouse()["id"])

    async def write_then_read(*arguments):
        await asyncio.to_thread(create_prop_in_new_warehouse)
        return await read_changes(*arguments)

    monkeypatch.setattr(reader, "read_changes", write_then_read)

    page = production.read_page(cursor=cursor)

    assert page["props"][-1]["warehouseId"] == page["warehouses"][0]["id"]


def test_later_poll_from_the_same_cursor_receives_later_writes(production):
    cursor = production.get_cursor()
    first_prop = production.create_prop()
    production.read_page(cursor=cursor)
    second_prop = production.create_prop()

    page = production.read_page(cursor=cursor)

    assert page["props"] == [first_prop, second_prop]


def test_cached_page_is_refused_to_an_outsider(admin, outsider, production, run_poll_batch):
    cursor = production.get_cursor()
    production.create_prop()
    run_poll_batch((get_session_id(admin), production, cursor))

    [result] = run_poll_batch((get_session_id(outsider), production, cursor))

    assert result.status_code == 403
