"""The Celery application and its schedule.

Job state is stored in PostgreSQL and Redis only carries triggers, so there is no result backend.
"""

import ssl
from typing import Any

import structlog
from celery import Celery, Task, signals
from kombu.exceptions import OperationalError

from pullsheet.operations.logs import configure_logging
from pullsheet.settings import get_settings

TASK_MODULES = ["pullsheet.accounts.tasks", "pullsheet.photos.tasks", "pullsheet.reports.tasks"]
PERIODIC_TASK_INTERVAL_SECONDS = {
    "accounts.send_password_reset_mails": 60,
    "photos.retry_file_deletions": 300,
    "reports.delete_expired_documents": 600,
    "accounts.delete_expired_credentials": 3600,
}
BROKER_TIMEOUT_SECONDS = 2
MAX_CHILD_MEMORY_KILOBYTES = 250_000

logger = structlog.get_logger()


def _build_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    is_tls = settings.redis_url.startswith("rediss:")
    return {
        "broker_url": settings.redis_url,
        # Celery verifies no certificate by default.
        "broker_use_ssl": {"ssl_cert_reqs": ssl.CERT_REQUIRED} if is_tls else None,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "broker_connection_max_retries": None,
        "task_ignore_result": True,
        "worker_prefetch_multiplier": 1,
        "worker_enable_remote_control": False,
        "worker_max_memory_per_child": MAX_CHILD_MEMORY_KILOBYTES,
        "beat_schedule": {
            # `expires` discards the triggers that accumulate while no worker runs.
            name: {"task": name, "schedule": interval, "options": {"expires": interval}}
            for name, interval in PERIODIC_TASK_INTERVAL_SECONDS.items()
        },
    }


celery_app = Celery("pullsheet", include=TASK_MODULES)
celery_app.add_defaults(_build_celery_configuration)


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(get_settings().log_level)


def enqueue_task(task: "Task[Any, Any]", *arguments: object) -> bool:
    """Send `task` to the broker and return whether it was accepted.

    This blocks, so call it from a thread or through `BackgroundTasks`.
    """
    try:
        task.apply_async(arguments, retry=False)
    except OperationalError as error:
        logger.warning("task_not_enqueued", task=task.name, error=str(error))
        return False
    return True
