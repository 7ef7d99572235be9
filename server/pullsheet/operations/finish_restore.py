"""Run after restoring a database backup: `python -m pullsheet.operations.finish_restore`."""

import asyncio

from sqlalchemy import delete, func, update

from pullsheet.accounts.models import PasswordResetCode, UserSession
from pullsheet.database import open_unpooled_session
from pullsheet.productions.models import Production
from pullsheet.settings import get_settings


async def finish_restore() -> None:
    async with open_unpooled_session(get_settings().database_url) as database_session:
        # Revisions after the backup will be issued again, so older cursors must stop matching.
        await database_session.execute(update(Production).values(epoch=func.gen_random_uuid()))
        # The backup holds credentials that were revoked after it was taken.
        await database_session.execute(delete(UserSession))
        await database_session.execute(delete(PasswordResetCode))


if __name__ == "__main__":
    asyncio.run(finish_restore())
    print("Invalidated all cursors, sessions and reset codes.")
