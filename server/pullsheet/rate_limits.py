"""Rate limits, shared by all API processes through Redis.

Each process also counts in memory, so the limits still hold per process while Redis is down.
"""

import hashlib
import ipaddress
import time
from collections.abc import Awaitable, Callable
from typing import Annotated

import structlog
from fastapi import Depends, Request
from limits import parse
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from limits.errors import StorageError

from pullsheet.errors import ApiError
from pullsheet.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_INTERVAL_SECONDS = 5
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._memory_limiter = MovingWindowRateLimiter(MemoryStorage())
        self._redis_limiter = MovingWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=f"{settings.redis_key_prefix}:limits",
                wrap_exceptions=True,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
            )
        )
        self._redis_retry_time = 0.0

    async def count_attempt(self, limit: str, key: str) -> None:
        """Count one attempt for `key`, and raise a 429 error if it exceeds `limit`."""
        await self._enforce(limit, lambda limiter: limiter.hit(parse(limit), _hash_key(key)))

    async def require_capacity(self, limit: str, key: str) -> None:
        """Raise a 429 error if `key` has reached `limit`, without counting an attempt."""
        await self._enforce(limit, lambda limiter: limiter.test(parse(limit), _hash_key(key)))

    async def _enforce(
        self, limit: str, is_allowed: Callable[[MovingWindowRateLimiter], Awaitable[bool]]
    ) -> None:
        is_within_limit = await is_allowed(self._memory_limiter)
        if is_within_limit and time.monotonic() >= self._redis_retry_time:
            try:
                is_within_limit = await is_allowed(self._redis_limiter)
            except StorageError as error:
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
                logger.warning("rate_limit_storage_unavailable", error=str(error.storage_error))
        if not is_within_limit:
            raise ApiError(429, "rate_limited", f"The limit of {limit} is exceeded.")


def _hash_key(key: str) -> str:
    """Keep email and network addresses out of Redis."""
    return hashlib.sha256(key.encode()).hexdigest()


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 network, since one subscriber owns a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ipaddress.AddressValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


AppRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddress = Annotated[str, Depends(get_client_address)]
