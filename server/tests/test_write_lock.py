"""A write is checked against what was committed while it waited for the production's lock."""

import asyncio

import pytest
from sqlalchemy import text

from pullsheet.sync.writes import increment_revision
from tests.helpers import read_error

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)
TIMEOUT_SECONDS = 10


@pytest.fixture
def send_during_write(production, run_in_transaction):
    """Run `statement` under the production's lock, and commit once `send_request` waits for it."""

    def send_blocked_request(statement, send_request):
        async def write_and_block_request(session):
            await increment_revision(session, production.id)
            await session.execute(text(statement))
            request = asyncio.create_task(asyncio.to_thread(send_request))
            async with asyncio.timeout(TIMEOUT_SECONDS):
                while not await session.scalar(COUNT_BLOCKED_SESSIONS):
                    pass
            await session.commit()
            return await request

        return run_in_transaction(write_and_block_request)

    return send_blocked_request


def test_demoted_manager_cannot_rename_a_warehouse(production, manager, send_during_write):
    warehouse = production.create_warehouse()

    response = send_during_write(
        f"UPDATE memberships SET role = 'member' WHERE user_id = '{manager.id}'",
        lambda: manager.patch(f"/warehouses/{warehouse['id']}", json={"name": "Stage C"}),
    )

    assert read_error(response) == (403, "forbidden")


def test_removed_member_cannot_add_a_photo(production, member, prop, send_during_write):
    response = send_during_write(
        f"DELETE FROM memberships WHERE user_id = '{member.id}'",
        lambda: member.upload_photo(prop),
    )

    assert read_error(response) == (403, "not_member")


def test_photo_of_a_deleted_prop_leaves_no_file(
    production, admin, prop, send_during_write, list_new_files
):
    response = send_during_write(
        f"DELETE FROM props WHERE id = '{prop['id']}'", lambda: admin.upload_photo(prop)
    )

    assert (read_error(response), list_new_files()) == ((404, "deleted"), set())
