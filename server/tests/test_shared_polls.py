import asyncio
import json
from uuid import UUID, uuid4

import pytest

from pullsheet.accounts.sessions import decode_session_id
from pullsheet.sync import reader
from pullsheet.sync.reader import Poll


@pytest.fixture
def poll_together(client):
    """Answer `(session id, production, cursor)` polls that arrive in one turn of the event loop."""

    async def answer_polls(polls):
        answer_poll = client.app.state.feed_reader.answer_poll
        answers = (
            answer_poll(Poll(session_id, UUID(production.id)), cursor, 1000)
            for session_id, production, cursor in polls
        )
        return await asyncio.gather(*answers, return_exceptions=True)

    return lambda *polls: client.portal.call(answer_polls, polls)


def get_session_id(user):
    return decode_session_id(user.token)


def test_each_poll_of_a_batch_is_authorized_by_itself(
    admin, outsider, production, other_production, poll_together
):
    cursor = production.get_cursor()

    answers = poll_together(
        (uuid4(), production, cursor),
        (get_session_id(outsider), production, cursor),
        (get_session_id(admin), production, cursor),
        (get_session_id(admin), other_production, cursor),
    )

    assert [answer.status_code for answer in answers] == [401, 403, 200, 403]


def test_crew_that_polls_after_a_write_shares_its_queries(
    admin, member, production, poll_together, statements
):
    cursor = production.get_cursor()
    prop = production.create_prop()
    statements.clear()

    answers = poll_together(
        *[(get_session_id(user), production, cursor) for user in (admin, member)]
    )

    assert [json.loads(answer.body)["props"] for answer in answers] == [[prop], [prop]]
    assert len([statement for statement in statements if "productions" in statement]) == 1
    assert len([statement for statement in statements if "tombstones" in statement]) == 1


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


def test_page_that_a_member_has_just_read_is_refused_to_an_outsider(
    admin, outsider, production, poll_together
):
    cursor = production.get_cursor()
    production.create_prop()
    poll_together((get_session_id(admin), production, cursor))

    [answer] = poll_together((get_session_id(outsider), production, cursor))

    assert answer.status_code == 403
