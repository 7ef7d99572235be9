"""Makes edits idempotent: an `operationId` is stored in the transaction that applies it."""

from typing import Any
from uuid import UUID

from pullsheet.sync.models import AppliedOperation
from pullsheet.sync.writes import ProductionWrite


async def find_operation_result(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None
) -> dict[str, Any] | None:
    """Return the stored result if `operation_id` has already been applied to `target_id`."""
    if operation_id is None:
        return None
    key = (write.production_id, target_id, operation_id)
    operation = await write.session.get(AppliedOperation, key)
    return operation.result if operation else None


def record_operation(
    write: ProductionWrite, target_id: UUID, operation_id: UUID | None, result: dict[str, Any]
) -> None:
    if operation_id is not None:
        write.session.add(
            AppliedOperation(
                production_id=write.production_id,
                target_id=target_id,
                operation_id=operation_id,
                result=result,
            )
        )
