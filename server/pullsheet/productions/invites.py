"""Invite codes."""

import re
import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pullsheet.errors import ApiError
from pullsheet.productions.models import Production

# No 0, O, 1, I or L, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
INVITE_CODE_PATTERN = re.compile(f"[{INVITE_CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")
INVITE_LINK_PATTERN = re.compile(r"/join/([\w-]+)", re.IGNORECASE)
# U+2010 to U+2015 are the dashes that keyboards substitute for a hyphen.
SEPARATOR_PATTERN = re.compile(r"[\s\-\u2010-\u2015]")


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str | None:
    """Extract the code from a typed code or a pasted link; None if `text` holds no valid one."""
    link = INVITE_LINK_PATTERN.search(text)
    code = SEPARATOR_PATTERN.sub("", link[1] if link else text).upper()
    return code if INVITE_CODE_PATTERN.fullmatch(code) else None


async def get_inviting_production(
    session: AsyncSession, text: str, *, for_update: bool = False
) -> Production:
    """With `for_update`, the code cannot be regenerated before the transaction ends."""
    query = select(Production).where(Production.invite_code == normalize_invite_code(text))
    production = await session.scalar(query.with_for_update() if for_update else query)
    if production is None:
        raise ApiError(404, "invalid_code", "No production has this invite code.")
    return production
