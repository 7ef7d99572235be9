"""A client's position in the change feed of one production."""

import re
from typing import NamedTuple
from uuid import UUID

from pullsheet.errors import ApiError

MAX_UUID = UUID(int=2**128 - 1)
CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9a-f]{32})?")


class Cursor(NamedTuple):
    """The client has every change up to and including `(revision, last_id)`."""

    epoch: UUID
    revision: int
    # One bulk write shares a revision, so a page can end inside it. MAX_UUID means all of it.
    last_id: UUID = MAX_UUID

    def encode(self) -> str:
        last_id = "" if self.last_id == MAX_UUID else self.last_id.hex
        return f"{self.epoch.hex}.{self.revision}.{last_id}"


def parse_cursor(text: str, head: Cursor) -> Cursor:
    """Parse `text`, or raise 410 unless it is a position in the feed that ends at `head`."""
    if not text:
        return Cursor(head.epoch, 0)
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None or match[1] != head.epoch.hex or int(match[2]) > head.revision:
        raise ApiError(410, "invalid_cursor", "cursor is not valid; restart without a cursor.")
    return Cursor(head.epoch, int(match[2]), UUID(match[3]) if match[3] else MAX_UUID)
