from uuid import UUID

from pydantic import MISSING

from pullsheet.productions.schemas import Member, Production
from pullsheet.props.schemas import Prop
from pullsheet.schemas import Schema, Timestamp
from pullsheet.tags.schemas import Actor, Decor
from pullsheet.warehouses.schemas import Warehouse


class ChangePage(Schema):
    """The last five fields are all present, if any of them has changed, or all absent."""

    cursor: str
    has_more: bool
    server_time: Timestamp
    props: list[Prop]
    deleted_prop_ids: list[UUID]
    production: Production | MISSING = MISSING
    members: list[Member] | MISSING = MISSING
    warehouses: list[Warehouse] | MISSING = MISSING
    actors: list[Actor] | MISSING = MISSING
    decors: list[Decor] | MISSING = MISSING
