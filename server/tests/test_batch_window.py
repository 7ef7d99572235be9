import asyncio
from uuid import uuid4

from pullsheet.sync.batch_window import PHONES_PER_MILLISECOND, BatchWindow


async def count_delayed_polls(session_ids):
    window = BatchWindow()
    polls = [asyncio.create_task(window.wait_for_end(session_id)) for session_id in session_ids]
    # Runs each poll up to its first suspension.
    await asyncio.sleep(0)
    delayed_count = sum(not poll.done() for poll in polls)
    await asyncio.gather(*polls)
    return delayed_count


def test_polls_of_few_phones_are_not_delayed():
    session_ids = [uuid4() for _ in range(10)] * PHONES_PER_MILLISECOND

    assert asyncio.run(count_delayed_polls(session_ids)) == 0


def test_polls_are_delayed_once_the_phone_count_reaches_the_threshold():
    undelayed_count, delayed_count = PHONES_PER_MILLISECOND - 1, 3
    session_ids = [uuid4() for _ in range(undelayed_count + delayed_count)]

    assert asyncio.run(count_delayed_polls(session_ids)) == delayed_count
