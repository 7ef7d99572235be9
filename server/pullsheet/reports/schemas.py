from enum import StrEnum
from functools import cache
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from pullsheet.reports.models import DocumentStatus
from pullsheet.schemas import RequestSchema, Schema
from pullsheet.templating import Language


class DocumentKind(StrEnum):
    PULL_LIST = "pull_list"
    RETURN_SHEET = "return_sheet"
    LOSS_REPORT = "loss_report"
    LABELS = "labels"


LabelStock = Literal["l7160", "5160"]
LABEL_COUNT_BY_STOCK: dict[LabelStock, int] = {"l7160": 21, "5160": 30}

_list_time_zones = cache(available_timezones)


def _check_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError("expected an IANA time zone name such as Europe/Paris")
    return name


class LocaleOptions(RequestSchema):
    language: Language = "en"
    region: str = Field(
        default="", pattern=r"^([A-Z]{2}|[0-9]{3})?$", description="Region code, such as GB."
    )
    time_zone: Annotated[str, AfterValidator(_check_time_zone)] = "UTC"


class DocumentRequest(LocaleOptions):
    """With no `warehouseId`, `decorId`, `actorId` or `propIds`, the scope is the production."""

    kind: DocumentKind
    warehouse_id: UUID | None = None
    decor_id: UUID | None = None
    actor_id: UUID | None = None
    prop_ids: list[UUID] | None = Field(default=None, max_length=5000)
    paper_size: Literal["a4", "letter"] = "a4"
    label_stock: LabelStock = "l7160"
    start_position: int = Field(
        default=1, ge=1, description="First label to print on the first sheet, counted by row."
    )

    @model_validator(mode="after")
    def check_single_scope(self) -> Self:
        scopes = [self.warehouse_id, self.decor_id, self.actor_id, self.prop_ids]
        if sum(scope is not None for scope in scopes) > 1:
            raise ValueError("expected at most one of warehouseId, decorId, actorId and propIds")
        return self

    @model_validator(mode="after")
    def check_start_position(self) -> Self:
        label_count = LABEL_COUNT_BY_STOCK[self.label_stock]
        if self.start_position > label_count:
            raise ValueError(f"startPosition must be at most {label_count} for this labelStock")
        return self


class DocumentJob(Schema):
    id: UUID
    status: DocumentStatus
    progress: int = Field(description="Percent.")
    prop_count: int
