"""Makes edits idempotent: an `operationId` is stored in the transaction that applies it."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from pullsheet.sync.models import AppliedOperation
from pullsheet.sync.writes import ProductionWrite

SELECT_RESULT = select(AppliedOperation.result).filter_by(
    production_id=bindparam("production_id"),
    target_id=bindparam("target_id"),
    operation_id=bindparam("operation_id"),
)
INSERT_OPERATION = insert(AppliedOperation)


def build_key(write: ProductionWrite, target_id: UUID, operation_id: UUID) -> dict[str, UUID]:
    return {
        "production_id": write.production_id,
        "target_id": target_id,
        "operation_id": operation_id,
    }


async def find_operation_result(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None
) -> dict[str, Any] | None:
    """Return the stored result if `operation_id` has already been applied to `target_id`."""
    if operation_id is None:
        return None
    key = build_key(write, target_id, operation_id)
    return (await write.connection.execute(SELECT_RESULT, key)).scalar_one_or_none()


async def record_operation(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None, result: dict[str, Any]
) -> None:
    if operation_id is not None:
        key = build_key(write, target_id, operation_id)
        await write.connection.execute(INSERT_OPERATION, {**key, "result": result})
