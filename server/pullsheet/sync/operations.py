"""Makes edits idempotent: an `operationId` is stored in the transaction that applies it."""

from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from pullsheet.sync.models import AppliedOperation
from pullsheet.sync.writes import ProductionWrite

INSERT_OPERATION = insert(AppliedOperation).on_conflict_do_nothing()


def build_key(write: ProductionWrite, target_id: UUID, operation_id: UUID) -> dict[str, UUID]:
    return {
        "production_id": write.production_id,
        "target_id": target_id,
        "operation_id": operation_id,
    }


async def register_operation(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None
) -> dict[str, Any] | None:
    """Store a new operation with an empty result and return None, or return a repeat's result."""
    if operation_id is None:
        return None
    key = build_key(write, target_id, operation_id)
    insertion = await write.connection.execute(INSERT_OPERATION, {**key, "result": {}})
    if insertion.rowcount == 1:
        return None
    return (await write.session.get_one(AppliedOperation, key)).result


async def store_operation_result(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None, result: dict[str, Any]
) -> None:
    if operation_id is not None:
        key = build_key(write, target_id, operation_id)
        await write.connection.execute(
            update(AppliedOperation).filter_by(**key), {"result": result}
        )
