"""JSON logs on standard output, with one line and one id for each request."""

import logging
import re
import secrets
import sys
import time

import structlog
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import Processor

REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
# Phones and probes call these routes every few seconds, so only their failures are logged.
POLLED_ROUTES = frozenset({"/health", "/ready", "/productions/{id}/changes"})

logger = structlog.get_logger()


def configure_logging(level: str) -> None:
    """Send the records of structlog and of every standard library logger to one JSON handler."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Uvicorn's access log prints raw paths, which contain invite codes.
    logging.getLogger("uvicorn.access").handlers.clear()


class RequestLogMiddleware:
    """Logs the route template, never the path, query, headers or body, which hold secrets."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = _get_request_id(scope)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route = getattr(scope.get("route"), "path", None)
            if status_code >= 400 or route not in POLLED_ROUTES:
                logger.info(
                    "request",
                    method=scope["method"],
                    route=route,
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )


def _get_request_id(scope: Scope) -> str:
    proxy_request_id = Headers(scope=scope).get("x-request-id", "")
    if REQUEST_ID_PATTERN.fullmatch(proxy_request_id):
        return proxy_request_id
    return secrets.token_hex(8)
