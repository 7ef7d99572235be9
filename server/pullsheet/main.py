"""The ASGI application factory."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from pullsheet.accounts.endpoints import router as accounts_router
from pullsheet.database import Database
from pullsheet.errors import describe_errors, register_error_handlers
from pullsheet.invite_page.endpoints import router as invite_page_router
from pullsheet.live.server import LiveUpdateServer
from pullsheet.operations.body_limit import BodyLimitResponseMiddleware
from pullsheet.operations.cache_control import NoStoreMiddleware
from pullsheet.operations.endpoints import router as operations_router
from pullsheet.operations.logs import RequestLogMiddleware, configure_logging
from pullsheet.photos.endpoints import router as photos_router
from pullsheet.productions.endpoints import router as productions_router
from pullsheet.props.endpoints import router as props_router
from pullsheet.rate_limits import RateLimiter
from pullsheet.reports.endpoints import router as reports_router
from pullsheet.settings import get_settings
from pullsheet.sync.endpoints import router as sync_router
from pullsheet.sync.reader import FeedReader
from pullsheet.tags.endpoints import router as tags_router
from pullsheet.warehouses.endpoints import router as warehouses_router

GC_ALLOCATION_THRESHOLD = 50_000

# Routes are matched in this order, so the polled ones come first.
ROUTERS = [
    operations_router,
    sync_router,
    photos_router,
    props_router,
    productions_router,
    warehouses_router,
    tags_router,
    reports_router,
    invite_page_router,
    accounts_router,
]


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging(settings.log_level)
    database = Database(settings.database_url)
    live_update_server = LiveUpdateServer(settings, database)
    database.revision_listeners.append(live_update_server.queue_notification)

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        app.state.feed_reader = FeedReader(database)
        settings.media_directory.mkdir(parents=True, exist_ok=True)
        notification_task = asyncio.create_task(live_update_server.send_notifications())
        # By default, collections rescan every imported module and every request in flight.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        yield
        notification_task.cancel()
        await database.dispose()

    app = FastAPI(
        title="Pullsheet",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(400, 413, 422, 503),
        # The interactive documentation loads scripts from a CDN.
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.database = database
    app.state.rate_limiter = RateLimiter(settings)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/socket.io", live_update_server.asgi_app)

    # The last middleware added is the outermost.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=settings.max_request_bytes)
    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        GZipMiddleware,
        # A smaller response fits in one packet anyway.
        minimum_size=1200,
        compresslevel=5,
        exclude_content_types=("image/jpeg", "application/pdf", "application/zip"),
    )
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    app.add_middleware(RequestLogMiddleware)
    return app
