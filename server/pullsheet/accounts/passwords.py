"""Password hashing. A hash takes about 0.3 s of CPU, so it runs off the event loop."""

import asyncio
import os
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Plain bcrypt ignores every byte after the 72nd.
_context = CryptContext(schemes=["bcrypt_sha256"])
# A separate pool keeps a burst of sign-ins from occupying the threads that uploads need.
_executor = ThreadPoolExecutor(max_workers=os.cpu_count(), thread_name_prefix="password")


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _context.hash, _normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, Passlib verifies a dummy hash, which takes the same time."""
    return await asyncio.get_running_loop().run_in_executor(
        _executor, _context.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password)
