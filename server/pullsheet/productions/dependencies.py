from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from pullsheet.accounts.dependencies import CurrentUser
from pullsheet.database import DatabaseSession
from pullsheet.productions.access import require_role


async def get_readable_production_id(
    production_id: Annotated[UUID, Query(alias="productionId")],
    session: DatabaseSession,
    user: CurrentUser,
) -> UUID:
    await require_role(session, production_id, user.id)
    return production_id


ReadableProductionId = Annotated[UUID, Depends(get_readable_production_id)]
