"""Imports every model, so that `Base.metadata` is complete for migrations and the worker."""

from pullsheet.accounts.models import PasswordResetCode, User, UserSession
from pullsheet.database import Base
from pullsheet.photos.models import PendingFileDeletion, Photo
from pullsheet.productions.models import Membership, Production
from pullsheet.props.models import Prop, PropEvent
from pullsheet.reports.models import DocumentJob
from pullsheet.sync.models import AppliedOperation, Tombstone
from pullsheet.tags.models import Actor, Decor
from pullsheet.warehouses.models import Warehouse

__all__ = [
    "Actor",
    "AppliedOperation",
    "Base",
    "Decor",
    "DocumentJob",
    "Membership",
    "PasswordResetCode",
    "PendingFileDeletion",
    "Photo",
    "Production",
    "Prop",
    "PropEvent",
    "Tombstone",
    "User",
    "UserSession",
    "Warehouse",
]
